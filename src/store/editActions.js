import { setSortMode } from '../domain/notebook';
import { addOrders, changeOrderState, deleteOrder, moveOrder, revertOrders, updateOrder } from '../domain/orders';
import { addShop, deleteShop, moveShop, recordShopView, setShopPinned, updateShop } from '../domain/shops';

// Longer than the screen transition that a view starts.
const VIEW_SAVE_DELAY_MS = 1500;

/** Each action changes the notebook in memory at once, and schedules a save. */
export function createEditActions(store, saveQueue, { createId, getTimestamp }) {
  const getNotebook = () => store.getState().notebook;

  /** Any change ends the previous Undo. */
  function commitChange(notebook, undo = null) {
    store.setState({ notebook, undo });
    saveQueue.scheduleSave();
  }

  /** `change` describes the change for the toast. */
  function commitUndoableChange(notebook, change) {
    if (notebook !== getNotebook()) commitChange(notebook, { change, previousNotebook: getNotebook() });
  }

  function appendOrders(notebook, shopId, { contents, state }) {
    const entries = contents.map((content) => ({ id: createId(), content }));
    return addOrders(notebook, { shopId, state, entries }, getTimestamp());
  }

  return {
    /** Returns the new shop's id. */
    addShop(values) {
      const id = createId();
      commitChange(appendOrders(addShop(getNotebook(), { ...values, id }, getTimestamp()), id, values));
      return id;
    },
    updateShop: (shopId, values) => commitChange(updateShop(getNotebook(), shopId, values, getTimestamp())),
    deleteShop: (shopId) => commitChange(deleteShop(getNotebook(), shopId)),
    setShopPinned: (shopId, pinned) => commitChange(setShopPinned(getNotebook(), shopId, pinned, getTimestamp())),
    moveShop: (shopId, toIndex) => commitChange(moveShop(getNotebook(), shopId, toIndex)),
    setSortMode: (sortMode) => commitChange(setSortMode(getNotebook(), sortMode)),

    recordShopView(shopId) {
      store.setState({ notebook: recordShopView(getNotebook(), shopId, getTimestamp()) });
      saveQueue.scheduleSave(VIEW_SAVE_DELAY_MS);
    },

    addOrders(shopId, values) {
      commitUndoableChange(appendOrders(getNotebook(), shopId, values), {
        type: 'added',
        count: values.contents.length,
      });
    },
    updateOrder(orderId, values) {
      commitUndoableChange(updateOrder(getNotebook(), orderId, values, getTimestamp()), { type: 'updated' });
    },
    changeOrderState(orderId, state) {
      commitUndoableChange(changeOrderState(getNotebook(), orderId, state, getTimestamp()), { type: 'moved', state });
    },
    deleteOrder: (orderId) => commitUndoableChange(deleteOrder(getNotebook(), orderId), { type: 'deleted' }),
    moveOrder: (orderId, toIndex) => commitChange(moveOrder(getNotebook(), orderId, toIndex)),

    undoLastChange() {
      const { undo } = store.getState();
      if (undo) commitChange(revertOrders(getNotebook(), undo.previousNotebook));
    },

    /** The save that this schedules deletes the files that only Undo referenced. */
    expireUndo() {
      if (store.getState().undo) commitChange(getNotebook());
    },
  };
}
