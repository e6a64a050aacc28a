import { removeOwnedPhotos, replacePhotos, setOwnedPhoto } from './photos';
import { getNextPosition, moveWithinSection } from './positions';
import { findRecord, patchRecord } from './records';

const NEXT_STATES = { next: 'tried', tried: 'usual', usual: null };

/** The state that a right swipe leads to, or null. */
export function getNextState(state) {
  return NEXT_STATES[state];
}

/** The orders in `state`, sorted by position. `shopOrders` belong to one shop. */
export function getSectionOrders(shopOrders, state) {
  return shopOrders.filter((order) => order.state === state).sort((first, second) => first.position - second.position);
}

function findSection(notebook, shopId, state) {
  return getSectionOrders(
    notebook.orders.filter((order) => order.shopId === shopId),
    state,
  );
}

/** @param {{ id: string, content: string }[]} entries */
export function addOrders(notebook, { shopId, state, entries }, timestamp) {
  const firstPosition = getNextPosition(findSection(notebook, shopId, state), 'position');
  const newOrders = entries.map(({ id, content }, index) => ({
    id,
    shopId,
    content,
    state,
    memo: '',
    photoId: null,
    position: firstPosition + index,
    createdAt: timestamp,
    updatedAt: timestamp,
    stateChangedAt: timestamp,
  }));
  return { ...notebook, orders: notebook.orders.concat(newOrders) };
}

export function changeOrderState(notebook, orderId, state, timestamp) {
  const order = findRecord(notebook.orders, orderId);
  if (order.state === state) return notebook;
  const position = getNextPosition(findSection(notebook, order.shopId, state), 'position');
  const changes = { state, position, stateChangedAt: timestamp, updatedAt: timestamp };
  return { ...notebook, orders: patchRecord(notebook.orders, orderId, changes) };
}

export function updateOrder(notebook, orderId, { content, state, memo, photo }, timestamp) {
  const withPhoto = setOwnedPhoto(notebook, 'order', findRecord(notebook.orders, orderId), photo);
  const withState = changeOrderState(withPhoto, orderId, state, timestamp);
  const changes = { content, memo, photoId: photo?.id ?? null, updatedAt: timestamp };
  return { ...withState, orders: patchRecord(withState.orders, orderId, changes) };
}

export function deleteOrder(notebook, orderId) {
  return {
    ...removeOwnedPhotos(notebook, [findRecord(notebook.orders, orderId)]),
    orders: notebook.orders.filter((order) => order.id !== orderId),
  };
}

/** `toIndex` is an index within the order's section. */
export function moveOrder(notebook, orderId, toIndex) {
  const { shopId, state } = findRecord(notebook.orders, orderId);
  const section = findSection(notebook, shopId, state);
  return {
    ...notebook,
    orders: moveWithinSection(notebook.orders, section, { id: orderId, toIndex, field: 'position' }),
  };
}

/** Undoes an order change. No shop may have been added, edited or deleted since `previousNotebook`. */
export function revertOrders(notebook, previousNotebook) {
  return { ...replacePhotos(notebook, previousNotebook.photos), orders: previousNotebook.orders };
}
