import { createBackupArchive } from './backupArchive';
import { createBackupTransfer } from './backupTransfer';
import { createDraftStorage } from './draftStorage';
import { createNotebookStorage } from './notebookStorage';
import { createPhotoPicker } from './photoPicker';
import { createPhotoProcessor } from './photoProcessor';
import { createPhotoStorage } from './photoStorage';

/** Builds the services that read or write files. The Expo modules are parameters, so fakes can replace them. */
export function createFileServices({ fileSystem, imagePicker, imageManipulator, sharing, crypto, platform }) {
  return {
    notebookStorage: createNotebookStorage(fileSystem),
    draftStorage: createDraftStorage(fileSystem),
    photoStorage: createPhotoStorage(fileSystem),
    photoPicker: createPhotoPicker(imagePicker, fileSystem),
    photoProcessor: createPhotoProcessor(imageManipulator, fileSystem),
    backupArchive: createBackupArchive(fileSystem, crypto),
    backupTransfer: createBackupTransfer(fileSystem, sharing, platform),
  };
}
