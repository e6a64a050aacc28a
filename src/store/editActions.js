import { setSortMode } from '../domain/notebook';
import { addOrders, changeOrderState, deleteOrder, moveOrder, revertOrders, updateOrder } from '../domain/orders';
import { addShop, deleteShop, moveShop, recordShopView, setShopPinned, updateShop } from '../domain/shops';

// Longer than the screen transition that a view starts.
const VIEW_SAVE_DELAY_MS = 1500;

/** Each action changes the notebook in memory at once, and schedules a save. */
export function createEditActions(store, saveQueue, { createId, getTimestamp }) {
  const getNotebook = () => store.getState().notebook;

  /** Any change ends the previous Undo. */
  function commit(notebook, undo = null) {
    store.setState({ notebook, undo });
    saveQueue.scheduleSave();
  }

  /** `change` describes the change for the toast. */
  function commitUndoable(notebook, change) {
    if (notebook !== getNotebook()) commit(notebook, { change, previousNotebook: getNotebook() });
  }

  function appendOrders(notebook, shopId, { contents, state }) {
    const entries = contents.map((content) => ({ id: createId(), content }));
    return addOrders(notebook, { shopId, state, entries }, getTimestamp());
  }

  return {
    /** Returns the new shop's id. */
    addShop(values) {
      const id = createId();
      commit(appendOrders(addShop(getNotebook(), { ...values, id }, getTimestamp()), id, values));
      return id;
    },
    updateShop: (shopId, values) => commit(updateShop(getNotebook(), shopId, values, getTimestamp())),
    deleteShop: (shopId) => commit(deleteShop(getNotebook(), shopId)),
    setShopPinned: (shopId, pinned) => commit(setShopPinned(getNotebook(), shopId, pinned, getTimestamp())),
    moveShop: (shopId, toIndex) => commit(moveShop(getNotebook(), shopId, toIndex)),
    setSortMode: (sortMode) => commit(setSortMode(getNotebook(), sortMode)),

    recordShopView(shopId) {
      store.setState({ notebook: recordShopView(getNotebook(), shopId, getTimestamp()) });
      saveQueue.scheduleSave(VIEW_SAVE_DELAY_MS);
    },

    addOrders(shopId, values) {
      commitUndoable(appendOrders(getNotebook(), shopId, values), { type: 'added', count: values.contents.length });
    },
    updateOrder(orderId, values) {
      commitUndoable(updateOrder(getNotebook(), orderId, values, getTimestamp()), { type: 'updated' });
    },
    changeOrderState(orderId, state) {
      commitUndoable(changeOrderState(getNotebook(), orderId, state, getTimestamp()), { type: 'moved', state });
    },
    deleteOrder: (orderId) => commitUndoable(deleteOrder(getNotebook(), orderId), { type: 'deleted' }),
    moveOrder: (orderId, toIndex) => commit(moveOrder(getNotebook(), orderId, toIndex)),

    undoLastChange() {
      const { undo } = store.getState();
      if (undo) commit(revertOrders(getNotebook(), undo.previousNotebook));
    },

    /** The save that this schedules deletes the files that Undo was holding. */
    expireUndo() {
      if (store.getState().undo) commit(getNotebook());
    },
  };
}
