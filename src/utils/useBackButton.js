import { useEffect, useEffectEvent } from 'react';
import { useServices } from './ServicesContext';

/** While `isEnabled`, Android's Back calls `onBack` instead of navigating. */
export function useBackButton(onBack, isEnabled = true) {
  const { system } = useServices();
  const callOnBack = useEffectEvent(onBack);
  useEffect(() => (isEnabled ? system.subscribeToBackButton(() => callOnBack()) : undefined), [system, isEnabled]);
}
