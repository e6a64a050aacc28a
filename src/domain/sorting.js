import { compareTimestamps, memoizeByIdentity } from './records';
import { normalizeText, removeBracketsAndQuotes } from './text';

// Intl.Collator("ja") puts digits and Latin before kana, so scripts are ranked explicitly.
const SCRIPT_RANKS = { kana: 0, latin: 1, other: 2 };
const collator = new Intl.Collator('ja', { numeric: true });

const getGojuonKey = memoizeByIdentity((shop) => {
  const text = removeBracketsAndQuotes(normalizeText(shop.reading || shop.name));
  if (/^\p{Script=Hiragana}/u.test(text)) return { rank: SCRIPT_RANKS.kana, text: text.replace(/[\s・]/g, '') };
  return { rank: /^\p{Script=Latin}/u.test(text) ? SCRIPT_RANKS.latin : SCRIPT_RANKS.other, text };
});

function compareGojuon(first, second) {
  const firstKey = getGojuonKey(first);
  const secondKey = getGojuonKey(second);
  return firstKey.rank - secondKey.rank || collator.compare(firstKey.text, secondKey.text);
}

const COMPARATORS = {
  gojuon: compareGojuon,
  added: (first, second) => compareTimestamps(second.createdAt, first.createdAt),
  manual: (first, second) => first.manualOrder - second.manualOrder,
};

/** Returns a new array with pinned shops first. Ties are broken by createdAt, oldest first. */
export function sortShops(shops, sortMode) {
  const compare = COMPARATORS[sortMode];
  return [...shops].sort(
    (first, second) =>
      second.pinned - first.pinned || compare(first, second) || compareTimestamps(first.createdAt, second.createdAt),
  );
}

const SORT_FIELDS = ['id', 'name', 'reading', 'pinned', 'manualOrder', 'createdAt'];

/** True when sortShops orders both arrays identically in every mode, as it does after a view is recorded. */
export function hasSameSortFields(shops, otherShops) {
  return (
    shops.length === otherShops.length &&
    shops.every(
      (shop, index) =>
        shop === otherShops[index] || SORT_FIELDS.every((field) => shop[field] === otherShops[index][field]),
    )
  );
}
