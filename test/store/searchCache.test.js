import { searchNotebook } from '../../src/domain/search';
import { warmSearchCache } from '../../src/store/searchCache';
import { buildOrder } from '../support/builders';

/** Orders that call `onRead` each time their text is read. */
function buildObservedNotebook(onRead) {
  const orders = Array.from({ length: 100 }, (_, index) =>
    Object.defineProperty(buildOrder({ id: `${index}` }), 'memo', {
      get() {
        onRead();
        return 'サンサン・デリ';
      },
    }),
  );
  return { shops: [], orders };
}

test.each(['さんさん', '・'])('after warming, a search for %j normalizes no record', async (query) => {
  const onRead = jest.fn();
  const notebook = buildObservedNotebook(onRead);
  await warmSearchCache(notebook, query);
  onRead.mockClear();

  expect(searchNotebook(notebook, query).orders).toHaveLength(100);
  expect(onRead).not.toHaveBeenCalled();
});

test('warming yields to the event loop after each time slice', async () => {
  const spendOneMillisecond = jest.fn(() => jest.setSystemTime(Date.now() + 1));

  warmSearchCache(buildObservedNotebook(spendOneMillisecond));
  await new Promise(process.nextTick);

  expect(spendOneMillisecond).toHaveBeenCalledTimes(10);
});
