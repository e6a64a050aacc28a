import { memoizeByIdentity } from '../domain/records';
import { cacheSearchText } from '../domain/search';
import { createTimeSlicer } from './timeSlicer';

const cacheRecords = memoizeByIdentity(async (records) => {
  const slicer = createTimeSlicer();
  for (const record of records) {
    cacheSearchText(record);
    if (slicer.isExpired()) await slicer.yieldToEventLoop();
  }
});

/** Normalizes every record's text in time slices, so that typing stays responsive. Concurrent calls share the work. */
export async function warmSearchCache({ shops, orders }) {
  await cacheRecords(shops);
  await cacheRecords(orders);
}
