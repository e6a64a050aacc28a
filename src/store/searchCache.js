import { memoizeByIdentity } from '../domain/records';
import { getSearchTextCache } from '../domain/search';
import { createTimeSlicer } from './timeSlicer';

async function fillCache(getText, records) {
  const slicer = createTimeSlicer();
  for (const record of records) {
    getText(record);
    if (slicer.isExpired()) await slicer.yieldToEventLoop();
  }
}

// One fill for each cache and array, which concurrent callers share.
const getCacheFiller = memoizeByIdentity((getText) => memoizeByIdentity((records) => fillCache(getText, records)));

/** Normalizes the text that a search for `query` needs, in time slices, so that typing stays responsive. */
export async function warmSearchCache({ shops, orders }, query = '') {
  const fillRecords = getCacheFiller(getSearchTextCache(query));
  await fillRecords(shops);
  await fillRecords(orders);
}
