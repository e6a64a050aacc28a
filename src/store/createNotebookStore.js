import { createStore } from 'zustand/vanilla';
import { createEmptyNotebook } from '../domain/notebook';
import { createBackupActions } from './backupActions';
import { createEditActions } from './editActions';
import { createLifecycleActions } from './lifecycleActions';
import { createPhotoActions } from './photoActions';
import { createSaveQueue } from './saveQueue';

export function createNotebookStore(services) {
  const store = createStore(() => ({
    /** 'loading', 'ready' or 'failed'. Nothing is saved unless it is 'ready'. */
    status: 'loading',
    notebook: createEmptyNotebook(),
    /** { errorCode, previousNotebook } while status is 'failed'. */
    recovery: null,
    /** { change, previousNotebook } while the latest order change can be undone. */
    undo: null,
    /** Set while the notebook in memory could not be saved. */
    saveErrorCode: null,
    /** The form that was open when the app was killed during a photo pick. */
    draft: null,
  }));

  const saveQueue = createSaveQueue(store, services);
  store.setState({
    actions: {
      ...createLifecycleActions(store, saveQueue, services),
      ...createEditActions(store, saveQueue, services),
      ...createPhotoActions(store, saveQueue, services),
      ...createBackupActions(store, saveQueue, services),
    },
  });
  return store;
}
