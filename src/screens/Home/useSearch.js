import { useEffect, useState } from 'react';
import { searchNotebook } from '../../domain/search';
import { warmSearchCache } from '../../store/searchCache';
import { useNotebookStore } from '../../store/StoreContext';

/** The latest finished search as { query, shops, orders }, or null while the cache warms for the first one. */
export function useSearch(query) {
  const shops = useNotebookStore((state) => state.notebook.shops);
  const orders = useNotebookStore((state) => state.notebook.orders);
  const [results, setResults] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    warmSearchCache({ shops, orders }, query).then(() => {
      if (isCurrent) setResults({ query, ...searchNotebook({ shops, orders }, query) });
    });
    return () => {
      isCurrent = false;
    };
  }, [shops, orders, query]);

  return results;
}
