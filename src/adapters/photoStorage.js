import { isPhotoPath, PHOTO_DIRECTORY } from '../domain/photos';
import { createDirectory, createWriteError, deleteIfExists } from './files';

// expo-image-picker and expo-image-manipulator write their output to these cache subdirectories.
const CACHE_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];
const INCOMING_FILE_NAME = 'incoming-photo.jpg';

/**
 * The photo files. Every `path` is relative to the documents directory. Files arrive by a move, so none is partial.
 *
 * @param fileSystem The expo-file-system module.
 */
export function createPhotoStorage({ File, Directory, Paths }) {
  const documentUri = Paths.document.uri;
  const getDirectory = () => new Directory(Paths.document, PHOTO_DIRECTORY);
  const getIncomingFile = () => new File(Paths.cache, INCOMING_FILE_NAME);

  function getFile(path) {
    if (!isPhotoPath(path)) throw new Error(`Invalid photo path "${path}"; expected a JPEG in ${PHOTO_DIRECTORY}/`);
    return new File(Paths.document, path);
  }

  function moveIntoDirectory(sourceUri, path) {
    createDirectory(getDirectory());
    new File(sourceUri).moveSync(getFile(path));
  }

  return {
    resolveUri: (path) => documentUri + path,
    hasFile: (path) => getFile(path).exists,
    readFile: (path) => getFile(path).bytes(),
    deleteFile: (path) => deleteIfExists(getFile(path)),
    moveIntoDirectory,

    writeFile(path, bytes) {
      try {
        getIncomingFile().write(bytes);
        moveIntoDirectory(getIncomingFile().uri, path);
      } catch (error) {
        throw createWriteError(Paths, error);
      }
    },

    /** info() returns the names in one native call; list() would create a native object for each file. */
    listPaths() {
      const names = getDirectory().exists ? getDirectory().info().files : [];
      return names.map((name) => `${PHOTO_DIRECTORY}/${name}`).filter(isPhotoPath);
    },

    clearCache() {
      deleteIfExists(getIncomingFile());
      CACHE_DIRECTORY_NAMES.forEach((name) => deleteIfExists(new Directory(Paths.cache, name)));
    },

    erase() {
      deleteIfExists(getDirectory());
    },
  };
}
