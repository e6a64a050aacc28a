import * as fc from 'fast-check';
import { resortShops, sortShops } from '../../src/domain/sorting';
import { buildShop, getTimestampAfter } from '../support/builders';

/** Each entry is "name" or "name:reading". Later entries are newer. */
function sortNames(entries, sortMode = 'gojuon') {
  const shops = entries.map((entry, index) => {
    const [name, reading = null] = entry.split(':');
    return buildShop({ id: name, reading, createdAt: getTimestampAfter(index) });
  });
  return sortShops(shops, sortMode).map((shop) => shop.name);
}

test('sorts by reading where there is one', () => {
  expect(sortNames(['松屋:まつや', '大戸屋:おおとや', 'すき家', 'Subway'])).toEqual([
    '大戸屋',
    'すき家',
    '松屋',
    'Subway',
  ]);
});

test('ranks kana, then Latin, then digits and kanji', () => {
  expect(sortNames(['松屋', '7 Cafe', 'Ｚoo', 'apple', 'わたみ'])).toEqual([
    'わたみ',
    'apple',
    'Ｚoo',
    '7 Cafe',
    '松屋',
  ]);
});

test('interleaves hiragana, katakana and half-width kana', () => {
  expect(sortNames(['くら', 'ｶﾞｽﾄ', 'キリン', 'かつや'])).toEqual(['ｶﾞｽﾄ', 'かつや', 'キリン', 'くら']);
});

test('sorts the long vowel mark as its vowel', () => {
  expect(sortNames(['かいてん', 'カーサ'])).toEqual(['カーサ', 'かいてん']);
});

test('compares numbers by value', () => {
  expect(sortNames(['Bar 10', 'Bar 2'])).toEqual(['Bar 2', 'Bar 10']);
});

test('ignores a leading bracket or quote', () => {
  expect(sortNames(['"Zed"', '「さくら」', 'Moe', '【あおい】', 'かつや'])).toEqual([
    '【あおい】',
    'かつや',
    '「さくら」',
    'Moe',
    '"Zed"',
  ]);
});

test('ignores spaces in a reading', () => {
  expect(sortNames(['B:めん わ', 'A:めんあ'])).toEqual(['A', 'B']);
});

test('breaks a tie by createdAt', () => {
  const shops = [2, 1].map((day) => buildShop({ id: `day${day}`, name: 'あおい', createdAt: getTimestampAfter(day) }));

  expect(sortShops(shops, 'gojuon').map((shop) => shop.id)).toEqual(['day1', 'day2']);
});

test('Added puts the newest first', () => {
  expect(sortNames(['old', 'new'], 'added')).toEqual(['new', 'old']);
});

test.each(['gojuon', 'added', 'manual'])('%s puts pinned shops first', (sortMode) => {
  const shops = [
    buildShop({ id: 'あ', createdAt: getTimestampAfter(1) }),
    buildShop({ id: 'ん', pinned: true, manualOrder: 1 }),
  ];

  expect(sortShops(shops, sortMode).map((shop) => shop.id)).toEqual(['ん', 'あ']);
});

test('leaves its input unchanged', () => {
  const shops = [buildShop({ id: 'b' }), buildShop({ id: 'a' })];

  sortShops(shops, 'gojuon');

  expect(shops.map((shop) => shop.id)).toEqual(['b', 'a']);
});

test.each(['gojuon', 'added', 'manual'])('re-sorting by %s after any changes equals sorting afresh', (sortMode) => {
  const fieldsArbitrary = fc.record({
    name: fc.constantFrom('あおい', 'アオイ', 'さくら', 'Bar 2', '松屋'),
    pinned: fc.boolean(),
    manualOrder: fc.nat(3),
    createdAt: fc.nat(2).map(getTimestampAfter),
  });
  const changeArbitrary = fc.constantFrom('kept', 'kept', 'kept', 'edited', 'added', 'deleted');
  const property = fc.property(fc.array(fc.tuple(changeArbitrary, fieldsArbitrary, fieldsArbitrary)), (entries) => {
    const oldShops = [];
    const newShops = [];
    entries.forEach(([change, fields, editedFields], index) => {
      const shop = buildShop({ id: `${index}`, ...fields });
      if (change !== 'added') oldShops.push(shop);
      if (change !== 'deleted') newShops.push(change === 'edited' ? { ...shop, ...editedFields } : shop);
    });

    expect(resortShops(sortShops(oldShops, sortMode), newShops, sortMode)).toEqual(sortShops(newShops, sortMode));
  });
  fc.assert(property);
});
