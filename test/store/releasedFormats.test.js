import fs from 'node:fs';
import path from 'node:path';
import { listPhotoPaths } from '../../src/domain/photos';
import { createDisk } from '../fakes/disk';
import { restoreBackup } from '../support/backups';
import { launchStore, listPhotoFiles } from '../support/testPhone';

// The app wrote these files. Never regenerate them: every later release must open them as they are.
function readFixture(name) {
  return Uint8Array.from(fs.readFileSync(path.join(__dirname, '../fixtures', name)));
}

const { shops, orders, photos } = JSON.parse(new TextDecoder().decode(readFixture('v1/notebook.json')));
const EXPECTED_NOTEBOOK = { shops, orders, photos, prefs: { sortMode: 'manual' } };

async function restoreFixture() {
  const phone = await launchStore(createDisk());
  await restoreBackup(phone, readFixture('v1/backup.tar'));
  return phone;
}

test('a version 1 document opens whole', async () => {
  const disk = createDisk();
  disk.putDocument('notebook.json', readFixture('v1/notebook.json'));

  expect((await launchStore(disk)).getNotebook()).toMatchObject(EXPECTED_NOTEBOOK);
});

test('a version 1 backup restores every record', async () => {
  expect((await restoreFixture()).getNotebook()).toMatchObject(EXPECTED_NOTEBOOK);
});

test('a version 1 backup restores every photo file', async () => {
  expect(listPhotoFiles((await restoreFixture()).disk)).toEqual(listPhotoPaths(photos).sort());
});
