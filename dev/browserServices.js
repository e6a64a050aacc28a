import memoize from 'lodash/memoize';
import { createDisk } from '../test/fakes/disk';
import { createFakePhone } from '../test/fakes/phone';
import { browserSystem } from './browserSystem';
import { browserUser } from './browserUser';
import { canvasCodec } from './canvasCodec';
import { persistDisk } from './persistDisk';
import { SCENARIOS } from './scenarios';

/** Without a `scenario` parameter the disk persists across reloads. A scenario's disk lives in memory only. */
export async function createBrowserServices(urlParams) {
  const disk = createDisk();
  const user = { ...browserUser };
  const { modules, fileServices } = createFakePhone({
    disk,
    user,
    platform: 'ios',
    imageCodec: canvasCodec,
    subtleCrypto: crypto.subtle,
  });

  const createObjectUrl = memoize((bytes) => URL.createObjectURL(new Blob([bytes ?? []], { type: 'image/jpeg' })));
  const services = {
    ...fileServices,
    photoStorage: { ...fileServices.photoStorage, resolveUri: (path) => createObjectUrl(disk.getDocument(path)) },
    system: browserSystem,
    createId: () => crypto.randomUUID(),
    getTimestamp: () => new Date().toISOString(),
    logError: (error) => console.info(error),
  };

  const scenarioName = urlParams.get('scenario');
  if (scenarioName === null) {
    await persistDisk(disk);
  } else if (Object.hasOwn(SCENARIOS, scenarioName)) {
    await SCENARIOS[scenarioName]({ disk, user, services, urlParams, device: modules.imagePicker.device });
  } else {
    throw new Error(`Unknown scenario "${scenarioName}"; expected one of ${Object.keys(SCENARIOS).join(', ')}`);
  }
  return services;
}
