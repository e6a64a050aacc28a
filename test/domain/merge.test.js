import { mergeNotebooks } from '../../src/domain/merge';
import { getSectionOrders } from '../../src/domain/orders';
import { buildNotebook, buildOrder, buildShop, getTimestampAfter } from '../support/builders';

const NEWER = { updatedAt: getTimestampAfter(5) };

function mergeRecords(localRecords, backupRecords) {
  return mergeNotebooks(buildNotebook(localRecords), buildNotebook(backupRecords), () => 'new-id');
}

function getPositions(notebook, state) {
  return getSectionOrders(notebook.orders, state).map(({ id, position }) => [id, position]);
}

test('a newer backup record wins', () => {
  const { notebook } = mergeRecords({}, { shops: [buildShop({ name: 'Backup', ...NEWER })] });

  expect(notebook.shops).toMatchObject([{ name: 'Backup' }]);
});

test.each([
  ['newer', NEWER],
  ['equally old', {}],
])('a %s local record is kept', (_, fields) => {
  const { notebook } = mergeRecords({ shops: [buildShop({ name: 'Local', ...fields })] }, {});

  expect(notebook.shops).toMatchObject([{ name: 'Local' }]);
});

test('keeps the records that the backup lacks', () => {
  const { notebook } = mergeRecords({ orders: [buildOrder()] }, { shops: [buildShop({ id: 'other' })] });

  expect(notebook).toMatchObject({ shops: [{ id: 'shop' }, { id: 'other' }], orders: [{ id: 'order' }] });
});

test('counts added and updated records', () => {
  const { counts } = mergeRecords(
    { orders: [buildOrder()] },
    { orders: [buildOrder(NEWER), buildOrder({ id: 'egg', photoId: 'photo' })] },
  );

  expect(counts).toEqual({ addedShops: 0, updatedShops: 0, addedOrders: 1, updatedOrders: 1, addedPhotos: 1 });
});

test('a deleted order returns to its old position while that is free', () => {
  const orders = ['a', 'b', 'c'].map((id, position) => buildOrder({ id, position }));

  const { notebook } = mergeRecords({ orders: [orders[0], orders[2]] }, { orders });

  expect(getPositions(notebook, 'usual').map(([id]) => id)).toEqual(['a', 'b', 'c']);
});

test('orders whose positions are taken go to the end, in their own order', () => {
  const backupOrders = [buildOrder({ id: 'second', position: 1 }), buildOrder({ id: 'first' })];

  const { notebook } = mergeRecords({ orders: [buildOrder({ id: 'local' })] }, { orders: backupOrders });

  expect(getPositions(notebook, 'usual')).toEqual([
    ['local', 0],
    ['first', 1],
    ['second', 2],
  ]);
});

test('an updated order keeps its local position', () => {
  const { notebook } = mergeRecords({ orders: [buildOrder({ position: 4 })] }, { orders: [buildOrder(NEWER)] });

  expect(getPositions(notebook, 'usual')).toEqual([['order', 4]]);
});

test('an updated shop keeps the later view', () => {
  const lastViewedAt = getTimestampAfter(9);

  const { notebook } = mergeRecords({ shops: [buildShop({ lastViewedAt })] }, { shops: [buildShop(NEWER)] });

  expect(notebook.shops[0].lastViewedAt).toBe(lastViewedAt);
});

test('a newer record imports its photo, and the replaced files are queued', () => {
  const { notebook } = mergeRecords(
    { shops: [buildShop({ photoId: 'local' })] },
    { shops: [buildShop({ photoId: 'backup', ...NEWER })] },
  );

  expect(notebook).toMatchObject({
    photos: [{ id: 'backup', ownerId: 'shop' }],
    pendingFileDeletions: ['photos/local.jpg', 'photos/local.thumb.jpg'],
  });
});

test('the photo of an older record is not imported', () => {
  const { importPaths } = mergeRecords({ shops: [buildShop(NEWER)] }, { shops: [buildShop({ photoId: 'backup' })] });

  expect(importPaths.size).toBe(0);
});

test("a photo whose id belongs to another owner's photo gets a new id", () => {
  const { notebook, importPaths } = mergeRecords(
    { shops: [buildShop({ photoId: 'same' })] },
    { shops: [buildShop({ id: 'other', photoId: 'same' })] },
  );

  expect(notebook.shops.map((shop) => shop.photoId)).toEqual(['same', 'new-id']);
  expect(importPaths.get('photos/same.jpg')).toBe('photos/new-id.jpg');
});
