import { Buffer } from 'node:buffer';
import { createHash } from 'node:crypto';
import { Platform } from 'react-native';
import { createSystem } from '../../src/adapters/system';
import { listPhotoPaths } from '../../src/domain/photos';
import { createNotebookStore } from '../../src/store/createNotebookStore';
import { createDisk } from '../fakes/disk';
import { createFakeJpeg, fakeImageCodec } from '../fakes/imageCodec';
import { createFakePhone } from '../fakes/phone';

let idCount = 0;

// Resolves in a microtask, unlike Node's Web Crypto, so that fake timers control every wait.
const subtleCrypto = {
  digest: async (_, bytes) => Uint8Array.from(createHash('sha256').update(bytes).digest()).buffer,
};

/** Stores `notebook` with a distinct file for each photo path. */
export function createDiskWith(notebook, disk = createDisk()) {
  disk.putDocument('notebook.json', JSON.stringify(notebook));
  for (const path of listPhotoPaths(notebook.photos)) disk.putDocument(path, createFakeJpeg({ pixels: path }));
  return disk;
}

/** A new app process on `disk`: the real adapters over fake Expo modules. */
export function createTestPhone(disk = createDisk()) {
  const loggedErrors = [];
  const logError = (error) => loggedErrors.push(error);
  const user = {
    chooseImage: async () => createFakeJpeg(),
    chooseFile: async () => null,
    receivedFiles: [],
    receiveFile: (name, bytes) => user.receivedFiles.push({ name, bytes }),
  };
  const { modules, fileServices } = createFakePhone({
    disk,
    user,
    subtleCrypto,
    platform: Platform.OS,
    imageCodec: fakeImageCodec,
  });
  const services = {
    ...fileServices,
    system: createSystem(logError),
    createId: () => `id-${(idCount += 1)}`,
    getTimestamp: () => new Date().toISOString(),
    logError,
  };
  return { disk, user, modules, services, loggedErrors, device: modules.imagePicker.device };
}

/** Launches the store without any screen, as App does. */
export async function launchStore(disk) {
  const phone = createTestPhone(disk);
  const store = createNotebookStore(phone.services);
  const { actions } = store.getState();
  await actions.loadNotebook();
  if (store.getState().status === 'ready') await actions.cleanUpFiles();
  return { ...phone, store, actions, getNotebook: () => store.getState().notebook };
}

export function readDocumentText(disk, path) {
  return Buffer.from(disk.getDocument(path)).toString();
}

export function readSavedNotebook(disk) {
  return JSON.parse(readDocumentText(disk, 'notebook.json'));
}

export function listPhotoFiles(disk) {
  return disk.listPaths(disk.documentUri).filter((path) => path.startsWith('photos/'));
}

/** Makes every `operation` on a uri that contains `uriPart` fail. */
export function failOperation(disk, operation, uriPart = '') {
  disk.onOperation = (currentOperation, uri) => {
    if (currentOperation === operation && uri.includes(uriPart)) throw new Error(`Injected ${operation} failure`);
  };
}

/** Lets `stepCount` changes to the disk succeed, and fails every later one, as if the process had been killed. */
export function interruptAfter(disk, stepCount) {
  const interruption = { hasOccurred: false };
  let remainingCount = stepCount;
  disk.onOperation = (operation) => {
    if (operation === 'read' || (remainingCount -= 1) >= 0) return;
    interruption.hasOccurred = true;
    throw new Error(`Injected interruption after ${stepCount} steps`);
  };
  return interruption;
}

export function clearFaults(disk) {
  disk.onOperation = () => {};
  disk.capacityBytes = Infinity;
}
