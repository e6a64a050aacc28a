import set from 'lodash/set';
import { parseNotebook } from '../../src/domain/notebookValidation';
import { buildNotebook, buildOrder, buildShop } from '../support/builders';

function buildValidNotebook() {
  return buildNotebook({
    shops: [buildShop({ photoId: 'front' }), buildShop({ id: 'other' })],
    orders: [buildOrder({ photoId: 'dish' }), buildOrder({ id: 'second' })],
  });
}

function parseWith(path, value) {
  return parseNotebook(JSON.stringify(set(buildValidNotebook(), path, value)));
}

test('returns a valid notebook unchanged', () => {
  expect(parseNotebook(JSON.stringify(buildValidNotebook()))).toEqual(buildValidNotebook());
});

test.each([
  ['prefs.sortMode', 'random'],
  ['prefs.schemaVersion', '1'],
  ['shops', {}],
  ['shops[1].id', 'shop'],
  ['shops[0].name', ''],
  ['shops[0].name', 'a'.repeat(61)],
  ['shops[0].reading', 'latin'],
  ['shops[0].pinned', 1],
  ['shops[1].photoId', 'front'],
  ['shops[0].lastViewedAt', 'yesterday'],
  ['orders[1].id', 'order'],
  ['orders[1].shopId', 'missing'],
  ['orders[0].state', 'favourite'],
  ['orders[0].memo', null],
  ['orders[0].position', '0'],
  ['orders[0].updatedAt', 'x'.repeat(24)],
  ['photos[0].id', '../front'],
  ['photos[0].fileUri', '../notebook.json'],
  ['photos[0].thumbUri', 'photos/dish.thumb.jpg'],
  ['photos[0].height', 0],
  ['pendingFileDeletions', ['photos/../notebook.json']],
])('rejects %s = %j and names the field', (path, value) => {
  expect(() => parseWith(path, value)).toThrow(`Invalid value at notebook.${path}`);
});

test('rejects a photo that its owner does not reference', () => {
  expect(() => parseWith('shops[0].photoId', null)).toThrow('notebook.photos[0].ownerId');
});

test('reports a newer schemaVersion as such', () => {
  expect(() => parseWith('prefs.schemaVersion', 3)).toThrow('Unsupported schemaVersion 3; expected at most 1');
});
