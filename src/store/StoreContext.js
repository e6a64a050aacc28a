import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const StoreContext = createContext(null);

export function useNotebookStore(selector) {
  return useStore(useContext(StoreContext), selector);
}

export function useActions() {
  return useContext(StoreContext).getState().actions;
}

/** For event handlers and initial values: reads the state without subscribing to it. */
export function useGetState() {
  return useContext(StoreContext).getState;
}
