/** load() and save(doc) in memory. Each save stays pending until the test calls `finishSave`. */
export function createMemoryNotebookStorage(notebook) {
  const storage = {
    notebook,
    pendingSaves: [],
    load: async () => storage.notebook,
    save: (newNotebook) => new Promise((resolve) => storage.pendingSaves.push({ newNotebook, resolve })),

    finishSave() {
      const { newNotebook, resolve } = storage.pendingSaves.shift();
      storage.notebook = newNotebook;
      resolve();
    },
  };
  return storage;
}
