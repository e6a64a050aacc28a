import { compareStrings, memoizeByIdentity } from './records';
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
  added: (first, second) => compareStrings(second.createdAt, first.createdAt),
  manual: (first, second) => first.manualOrder - second.manualOrder,
};

// The id comes last so that the order is total, and resortShops agrees with sortShops.
function createComparator(sortMode) {
  const compareInMode = COMPARATORS[sortMode];
  return (first, second) =>
    second.pinned - first.pinned ||
    compareInMode(first, second) ||
    compareStrings(first.createdAt, second.createdAt) ||
    compareStrings(first.id, second.id);
}

/** Returns a new array with pinned shops first. Ties are broken by createdAt, oldest first. */
export function sortShops(shops, sortMode) {
  return [...shops].sort(createComparator(sortMode));
}

function findInsertionIndex(sortedShops, shop, compare) {
  let low = 0;
  let high = sortedShops.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (compare(sortedShops[middle], shop) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Equals sortShops(shops, sortMode), but compares only the records that are not in its earlier result `lastSorted`. */
export function resortShops(lastSorted, shops, sortMode) {
  const changedShops = new Set(shops);
  const sortedShops = lastSorted.filter((shop) => changedShops.delete(shop));
  if (changedShops.size > sortedShops.length) return sortShops(shops, sortMode);

  const compare = createComparator(sortMode);
  for (const shop of changedShops) sortedShops.splice(findInsertionIndex(sortedShops, shop, compare), 0, shop);
  return sortedShops;
}
