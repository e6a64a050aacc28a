// The reference model: what the user expects the notebook to hold, with no ids for photos, positions or timestamps.
// Shops are in manual order, and each section is an array in display order. A photo is the label of its pixels.

export function createEmptyModel() {
  return { sortMode: 'gojuon', shops: [] };
}

export function createModelShop(fields) {
  return { pinned: false, isViewed: false, usual: [], next: [], tried: [], ...fields };
}

export function listModelOrders(model) {
  return model.shops.flatMap((shop) =>
    ['usual', 'next', 'tried'].flatMap((state) => shop[state].map((order) => ({ shop, state, order }))),
  );
}

export function removeItem(items, item) {
  items.splice(items.indexOf(item), 1);
}

/** Moves `item` to `toIndex` among the items that satisfy `isInSection`. Every other item keeps its index. */
export function moveItem(items, item, toIndex, isInSection = () => true) {
  const section = items.filter((other) => other !== item && isInSection(other));
  section.splice(toIndex, 0, item);
  items.forEach((other, index) => {
    if (isInSection(other)) items[index] = section.shift();
  });
}

/** Projects a real notebook onto the model's shape. `readPixels` takes a photo id. */
export function projectNotebook({ shops, orders, prefs }, readPixels) {
  const getPhoto = ({ photoId }) => photoId && readPixels(photoId);
  const getSection = (shop, state) =>
    orders
      .filter((order) => order.shopId === shop.id && order.state === state)
      .sort((first, second) => first.position - second.position)
      .map((order) => ({ id: order.id, content: order.content, photo: getPhoto(order) }));

  return {
    sortMode: prefs.sortMode,
    shops: [...shops]
      .sort((first, second) => first.manualOrder - second.manualOrder)
      .map((shop) => ({
        id: shop.id,
        name: shop.name,
        pinned: shop.pinned,
        isViewed: shop.lastViewedAt !== null,
        photo: getPhoto(shop),
        usual: getSection(shop, 'usual'),
        next: getSection(shop, 'next'),
        tried: getSection(shop, 'tried'),
      })),
  };
}
