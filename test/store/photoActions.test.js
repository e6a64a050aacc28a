import { createDisk } from '../fakes/disk';
import { createFakeJpeg, describeFakeJpeg } from '../fakes/imageCodec';
import { failOperation, launchStore, listPhotoFiles } from '../support/testPhone';

const DRAFT = { routeName: 'ShopForm', params: {}, values: {} };

async function launchWithImage(imageBytes = createFakeJpeg()) {
  const phone = await launchStore(createDisk());
  phone.user.chooseImage = async () => imageBytes;
  return { ...phone, pickPhoto: (source = 'library') => phone.actions.pickPhoto(source, DRAFT) };
}

function describeFile(disk, path) {
  return describeFakeJpeg(disk.getDocument(path));
}

test.each([
  ['landscape', [4000, 3000], [1600, 1200], [240, 180]],
  ['portrait', [3000, 4000], [1200, 1600], [180, 240]],
  ['small', [800, 600], [800, 600], [240, 180]],
  ['tiny', [100, 50], [100, 50], [100, 50]],
])('resizes a %s image of %j to %j, with a thumbnail of %j', async (_, [width, height], imageSize, thumbnailSize) => {
  const { pickPhoto, disk } = await launchWithImage(createFakeJpeg({ width, height }));

  const photo = await pickPhoto();

  const sizes = [photo, describeFile(disk, photo.fileUri), describeFile(disk, photo.thumbUri)];
  expect(sizes.map((size) => [size.width, size.height])).toEqual([imageSize, imageSize, thumbnailSize]);
});

test('re-encodes even a small image at quality 0.8, without its metadata', async () => {
  const { pickPhoto, disk } = await launchWithImage(createFakeJpeg({ width: 80, height: 60, gps: '35.6N 139.7E' }));

  const photo = await pickPhoto();

  expect(describeFile(disk, photo.fileUri)).toEqual({ width: 80, height: 60, pixels: 'ramen', quality: 0.8 });
});

test('leaves only the two photo files: no cache copy and no draft', async () => {
  const { pickPhoto, disk } = await launchWithImage();

  const photo = await pickPhoto('camera');

  expect([...disk.files.keys()]).toEqual([disk.documentUri + photo.fileUri, disk.documentUri + photo.thumbUri]);
});

test('releases every native image and context', async () => {
  const { pickPhoto, modules } = await launchWithImage();

  await pickPhoto();

  expect(modules.imageManipulator.unreleased.size).toBe(0);
});

test('resolves to null on cancel', async () => {
  const { pickPhoto } = await launchWithImage(null);

  expect(await pickPhoto()).toBeNull();
});

test('asks for no permission before a pick', async () => {
  expect((await launchWithImage()).device.requestCount).toBe(0);
});

test('uses limited library access without asking again', async () => {
  const { pickPhoto, device } = await launchWithImage();
  device.permissions.library = 'limited';

  expect(await pickPhoto()).not.toBeNull();
  expect(device.requestCount).toBe(0);
});

test.each(['camera', 'library'])('reports denied %s access', async (source) => {
  const { pickPhoto, device } = await launchWithImage();
  device.promptAnswer = 'denied';

  await expect(pickPhoto(source)).rejects.toMatchObject({ code: 'photoAccessDenied' });
});

test('reports a device without a camera', async () => {
  const { pickPhoto, device } = await launchWithImage();
  device.hasCamera = false;

  await expect(pickPhoto('camera')).rejects.toMatchObject({ code: 'cameraUnavailable' });
});

test('reports an undecodable image and leaves no file', async () => {
  const { pickPhoto, disk } = await launchWithImage(Uint8Array.of(1, 2, 3, 4, 5));

  await expect(pickPhoto()).rejects.toMatchObject({ code: 'imageUnreadable' });
  expect(disk.files.size).toBe(0);
});

test.each([
  ["the picker's copy", 1000],
  ['the image', 3000],
  ['the thumbnail', 5000],
])('reports no space for %s and leaves no file', async (_, freeBytes) => {
  const { pickPhoto, disk } = await launchWithImage();
  disk.limitFreeSpace(freeBytes);

  await expect(pickPhoto()).rejects.toMatchObject({ code: 'noSpace' });
  expect(disk.files.size).toBe(0);
});

test('removes the image when its thumbnail cannot be moved', async () => {
  const { pickPhoto, disk } = await launchWithImage();
  failOperation(disk, 'move', 'ImageManipulator/2.jpg');

  await expect(pickPhoto()).rejects.toThrow('Injected move failure');
  expect(listPhotoFiles(disk)).toEqual([]);
});
