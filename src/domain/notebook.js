export const SCHEMA_VERSION = 1;

/** In display order. */
export const ORDER_STATES = ['usual', 'next', 'tried'];

export const SORT_MODES = ['gojuon', 'added', 'manual'];

/** In code points. */
export const MAX_LENGTHS = { name: 60, reading: 60, content: 120, memo: 500 };

export function createEmptyNotebook() {
  return {
    shops: [],
    orders: [],
    photos: [],
    pendingFileDeletions: [],
    prefs: { sortMode: 'gojuon', schemaVersion: SCHEMA_VERSION },
  };
}

export function setSortMode(notebook, sortMode) {
  return { ...notebook, prefs: { ...notebook.prefs, sortMode } };
}
