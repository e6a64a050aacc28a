import { generateNotebook } from './generateNotebook';
import { renderSampleImage } from './sampleImages';
import { createLongestNotebook, createSampleNotebook } from './sampleNotebooks';

async function installNotebook(disk, notebook) {
  for (const photo of notebook.photos) {
    const image = await renderSampleImage(photo.id, photo.width);
    const thumbnail = await renderSampleImage(photo.id, 240);
    disk.putDocument(photo.fileUri, image);
    disk.putDocument(photo.thumbUri, thumbnail);
    photo.bytes = image.length + thumbnail.length;
  }
  disk.putDocument('notebook.json', JSON.stringify(notebook));
}

/** A scenario that starts from the sample notebook, and then applies `injectFault`. */
function extendSample(injectFault) {
  return async (phone) => {
    await installNotebook(phone.disk, createSampleNotebook());
    await injectFault(phone);
  };
}

function failOperation(disk, failingOperation) {
  disk.onOperation = (operation, uri) => {
    if (operation === failingOperation) throw new Error(`EIO: ${operation} failed for ${uri}`);
  };
}

function delayBy(delayMs, operation) {
  return async (...args) => {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    return operation(...args);
  };
}

/** Each is selected by `?scenario=<name>`, and sets up the fake phone before the app starts. */
export const SCENARIOS = {
  empty() {},
  sample: ({ disk }) => installNotebook(disk, createSampleNotebook()),
  unviewed({ disk }) {
    const notebook = createSampleNotebook();
    return installNotebook(disk, {
      ...notebook,
      shops: notebook.shops.map((shop) => ({ ...shop, lastViewedAt: null })),
    });
  },
  longest: ({ disk }) => installNotebook(disk, createLongestNotebook()),

  async generated({ disk, urlParams }) {
    await installNotebook(
      disk,
      generateNotebook(Number(urlParams.get('shops') ?? 2000), Number(urlParams.get('seed'))),
    );
    performance.mark('notebook-installed');
  },

  'photo-denied': extendSample(({ device }) => {
    device.promptAnswer = 'denied';
  }),
  'no-camera': extendSample(({ device }) => {
    device.hasCamera = false;
  }),
  'missing-photos': extendSample(({ disk }) => {
    disk.listPaths(`${disk.documentUri}photos/`).forEach((name) => disk.deleteDocument(`photos/${name}`));
  }),
  'camera-restart': extendSample(async ({ disk, device }) => {
    const values = { name: 'らーめん 一番星', ordersText: '醤油ラーメン\nチャーシュー丼' };
    disk.putDocument('draft.json', JSON.stringify({ routeName: 'ShopForm', params: {}, values }));
    device.pendingImage = await renderSampleImage('ramen', 2000);
  }),
  'slow-storage': extendSample(({ services: { photoProcessor, photoStorage } }) => {
    photoProcessor.process = delayBy(3000, photoProcessor.process);
    photoStorage.readFile = delayBy(600, photoStorage.readFile);
  }),

  // Room for text, but not for a photo or a backup.
  'low-space': extendSample(({ disk }) => disk.limitFreeSpace(40_000)),
  'no-space': extendSample(({ disk }) => disk.limitFreeSpace(0)),
  'save-failure': extendSample(({ disk }) => failOperation(disk, 'write')),
  'delete-failure': extendSample(({ disk }) => failOperation(disk, 'delete')),

  unreadable: extendSample(({ disk }) => failOperation(disk, 'read')),
  damaged: extendSample(({ disk }) => {
    disk.putDocument('notebook.previous.json', disk.getDocument('notebook.json'));
    disk.putDocument('notebook.json', '{"shops":[{"id":');
  }),
  'newer-version': ({ disk }) => disk.putDocument('notebook.json', '{"prefs":{"schemaVersion":99}}'),

  // Rendering a thumbnail throws until the error boundary has logged it, so Retry recovers.
  'render-error': extendSample(({ services }) => {
    const { resolveUri } = services.photoStorage;
    services.photoStorage.resolveUri = () => {
      throw new Error('Injected render error');
    };
    services.logError = () => {
      services.photoStorage.resolveUri = resolveUri;
    };
  }),
};
