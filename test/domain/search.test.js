import * as fc from 'fast-check';
import { findMatchExcerpt, joinSegments } from '../../src/domain/highlight';
import { searchNotebook } from '../../src/domain/search';
import { parseQuery } from '../../src/domain/searchText';
import { buildNotebook, buildOrder, buildShop } from '../support/builders';

function isFound(query, name) {
  return searchNotebook(buildNotebook({ shops: [buildShop({ name })] }), query).shops.length === 1;
}

/** The excerpt, with each match in square brackets. */
function markMatches(text, query) {
  const segments = findMatchExcerpt(text, parseQuery(query));
  return segments.map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text)).join('');
}

test.each([
  ['kana type', 'がすと', 'ガスト'],
  ['kana width', 'がすと', 'ｶﾞｽﾄ'],
  ['case and width', 'ＯＮＩＯＮＳ', 'no onions'],
  ['Latin accents', 'cafe', 'Café Lune'],
  ['Latin accents', 'smorrebrod', 'Smørrebrød'],
  ['Latin accents', 'phở', 'Pho Saigon'],
  ['an omitted apostrophe', 'joes', "Joe's Diner"],
  ['a curly apostrophe', 'Joe’s', "Joe's Diner"],
  ['an acute accent as an apostrophe', 'joes', 'Joe´s Diner'],
  ['a wave dash', 'らーめん', 'ら〜めん'],
  ['a full-width tilde', 'らーめん', 'ら～めん'],
  ['a middle dot', 'さんさんでり', 'サンサン・デリ'],
  ['a hyphen', 'さんさんでり', 'サンサン-デリ'],
  ['a space in Japanese', 'さんさんでり', 'サンサン　デリ'],
  ['variant kanji', '吉田屋', '𠮷田屋'],
  ['variant kanji', '高崎麺', '髙﨑麵'],
  ['variant kanji', '髙橋', '高橋'],
  ['a variation selector', '葛飾', '葛\u{E0100}飾'],
  ['terms in any order', '大盛り　味噌', '味噌ラーメン 大盛り'],
  ['emoji', '🍜', '🍜太郎'],
  ['literal punctuation', '(*\\', 'a(*\\b'],
  ['ignored punctuation on its own', '・', 'サンサン・デリ'],
])('%s: %j finds %j', (_, query, name) => {
  expect(isFound(query, name)).toBe(true);
});

test.each([
  ['かき', 'かぎ'],
  ['か', 'ｶﾞｽﾄ'],
  ['ビル', 'ビール'],
  ['tea', 'White americano'],
  ['.*', 'Aoi'],
  ['', 'Aoi'],
  [' 　', 'Aoi Tei'],
  ["・ - '", 'Aoi'],
  ['aoi ramen', 'Aoi'],
])('%j does not find %j', (query, name) => {
  expect(isFound(query, name)).toBe(false);
});

test.each(['name', 'reading', 'memo'])('searches the shop %s', (field) => {
  const shop = buildShop({ [field]: 'まつや' });

  expect(searchNotebook(buildNotebook({ shops: [shop] }), 'まつ')).toEqual({ shops: [shop], orders: [] });
});

test('matches terms across the fields of one record', () => {
  const orders = [
    buildOrder({ id: 'both', content: '味噌ラーメン', memo: '大盛り' }),
    buildOrder({ id: 'one', content: '味噌汁' }),
  ];

  expect(searchNotebook(buildNotebook({ orders }), '大盛り 味噌').orders).toEqual([orders[0]]);
});

test('does not match one term across two fields', () => {
  const orders = [buildOrder({ content: '味噌', memo: '大盛り' })];

  expect(searchNotebook(buildNotebook({ orders }), '味噌大盛り').orders).toEqual([]);
});

describe('any substring, in any width, case or kana type', () => {
  const characters = Array.from("aZéＱßİΣ '’´-・〜ー～かがカガｶﾞﾊﾟヴ゛髙高𠮷🍜❤️　(*\\①㍻");
  const substringCase = fc
    .tuple(fc.array(fc.constantFrom(...characters), { minLength: 1, maxLength: 8 }), fc.nat(8), fc.nat(8))
    .map(([nameCharacters, start, length]) => {
      const name = nameCharacters.join('');
      const query = Array.from(name.normalize('NFKC')).splice(start, length + 1);
      return { name, query: query.join('') };
    })
    .filter(({ query }) => query.trim() !== '');

  test('is found', () => {
    fc.assert(
      fc.property(substringCase, ({ name, query }) => isFound(query, name)),
      { numRuns: 3000 },
    );
  });

  test('leaves the text unchanged when highlighted', () => {
    fc.assert(
      fc.property(substringCase, ({ name, query }) => {
        const segments = findMatchExcerpt(name, parseQuery(query));
        return segments === null || joinSegments(segments) === name;
      }),
    );
  });
});

test.each([
  ['no onions, extra lime', 'ONION', 'no [onion]s, extra lime'],
  ['ｶﾞｽﾄ 本店', 'が', '[ｶﾞ]ｽﾄ 本店'],
  ["Joe's Diner", 'joes', "[Joe's] Diner"],
  ['𠮷田屋', '吉田', '[𠮷田]屋'],
  ['Café Lune', 'cafe', '[Café] Lune'],
  ['味噌ラーメン 大盛り', '大盛り 味噌', '[味噌]ラーメン [大盛り]'],
  ['めんや こはく', 'やこ', 'めん[や こ]はく'],
  ['first line\nsecond onion line', 'onion', 'second [onion] line'],
  ['A very long line that goes on before the onion', 'onion', '…before the [onion]'],
])('highlights %j for %j as %j', (text, query, expectedText) => {
  expect(markMatches(text, query)).toBe(expectedText);
});
