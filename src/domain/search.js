import { memoizeByIdentity } from './records';
import { foldSearchText, parseQuery } from './searchText';
import { isWithinLength, normalizeText } from './text';

/** In code points; twice the longest memo. */
export const MAX_QUERY_LENGTH = 1000;

// Terms contain no whitespace, so a term never matches across two fields.
function joinSearchFields(record) {
  return `${record.name ?? record.content}\n${record.reading ?? ''}\n${record.memo}`;
}

const getFoldedText = memoizeByIdentity((record) => foldSearchText(joinSearchFields(record)));
const getLiteralText = memoizeByIdentity((record) => normalizeText(joinSearchFields(record)));

export function isQueryTooLong(query) {
  return !isWithinLength(query.trim(), MAX_QUERY_LENGTH);
}

function planSearch(query) {
  const { terms, isLiteral } = parseQuery(isQueryTooLong(query) ? '' : query);
  return { terms, getText: isLiteral && terms.length > 0 ? getLiteralText : getFoldedText };
}

/** The cached function that gives a record's text for `query`. Calling it in advance makes the search cheap. */
export function getSearchTextCache(query) {
  return planSearch(query).getText;
}

/** Returns the shops and orders that contain every term of `query`, in stored order. */
export function searchNotebook(notebook, query) {
  const { terms, getText } = planSearch(query);
  if (terms.length === 0) return { shops: [], orders: [] };

  const filterRecords = (records) =>
    terms.reduce((matches, term) => matches.filter((record) => getText(record).includes(term)), records);
  return { shops: filterRecords(notebook.shops), orders: filterRecords(notebook.orders) };
}
