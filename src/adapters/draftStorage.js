import { deleteIfExists } from './files';

/**
 * Holds a form's unsaved values while the camera or the photo library is open, since Android may kill the app then.
 *
 * @param fileSystem The expo-file-system module.
 */
export function createDraftStorage({ File, Paths }) {
  const getFile = () => new File(Paths.document, 'draft.json');

  return {
    async load() {
      return getFile().exists ? JSON.parse(await getFile().text()) : null;
    },

    save(draft) {
      getFile().write(JSON.stringify(draft));
    },

    erase() {
      deleteIfExists(getFile());
    },
  };
}
