import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createDisk } from '../fakes/disk';
import { createFakeJpeg } from '../fakes/imageCodec';
import {
  advanceTime,
  getButton,
  killApp,
  launchApp,
  openRow,
  pickPhoto,
  pressButton,
  typeText,
  waitForSave,
} from '../support/app';
import { buildNotebook, buildOrder, buildShop } from '../support/builders';
import { createDiskWith, listPhotoFiles, readSavedNotebook } from '../support/testPhone';

const OLD_FILES = ['photos/old.jpg', 'photos/old.thumb.jpg'];
const SHOP_PHOTO_NOTEBOOK = buildNotebook({ shops: [buildShop({ photoId: 'old' })] });

async function openOrderWithPhoto() {
  const phone = await launchApp({ notebook: buildNotebook({ orders: [buildOrder({ photoId: 'old' })] }) });
  await openRow('shop');
  await openRow('order');
  return phone;
}

async function waitForUndoToExpire() {
  await advanceTime(4000);
  await waitForSave();
}

/** Keeps the picker open until the returned function is called with the image. */
function deferPick({ user }) {
  let resolvePick;
  user.chooseImage = () => new Promise((resolve) => (resolvePick = resolve));
  return (imageBytes) => resolvePick(imageBytes);
}

test('a replaced photo leaves only the new files', async () => {
  const { disk } = await openOrderWithPhoto();

  await pickPhoto('Replace photo', 'Take a photo');
  await pressButton('Save');
  await waitForUndoToExpire();

  const [photo] = readSavedNotebook(disk).photos;
  expect(photo.id).not.toBe('old');
  expect(listPhotoFiles(disk)).toEqual([photo.fileUri, photo.thumbUri]);
});

test('a removed photo leaves no file', async () => {
  const { disk } = await openOrderWithPhoto();

  await pressButton('Remove photo');
  await pressButton('Save');
  await waitForUndoToExpire();

  expect(listPhotoFiles(disk)).toEqual([]);
});

test('cancelling the form keeps the old photo and removes each new one', async () => {
  const { disk } = await openOrderWithPhoto();
  await pickPhoto('Replace photo');
  await pickPhoto('Replace photo');

  await pressButton('Cancel');
  await pressButton('Discard');

  expect(listPhotoFiles(disk)).toEqual(OLD_FILES);
});

test('undoing a deletion from the form keeps the photo files', async () => {
  const { disk } = await openOrderWithPhoto();
  await pressButton('Delete');
  await pressButton('Delete');
  await waitForSave();

  await pressButton('Undo');
  await waitForUndoToExpire();

  expect(listPhotoFiles(disk)).toEqual(OLD_FILES);
});

test('Save waits while a photo is being prepared', async () => {
  deferPick(await openOrderWithPhoto());

  await pickPhoto('Replace photo');

  expect(screen.getByText('Preparing photo…')).toBeOnTheScreen();
  expect(getButton('Save')).toBeDisabled();
});

test('a photo that arrives after the form has closed is removed', async () => {
  const phone = await openOrderWithPhoto();
  const finishPick = deferPick(phone);
  await pickPhoto('Replace photo');
  await pressButton('Cancel');

  finishPick(createFakeJpeg());
  await advanceTime(50);

  expect(listPhotoFiles(phone.disk)).toEqual(OLD_FILES);
});

test('with no space for a photo, the text saves and the earlier photo stays', async () => {
  const { disk } = await openOrderWithPhoto();
  await waitForSave();
  disk.limitFreeSpace(3000);
  await typeText('Memo', 'Less rice');

  await pickPhoto('Replace photo');
  expect(screen.getByText('Not enough space')).toBeOnTheScreen();
  await pressButton('OK');
  await pressButton('Save');
  await waitForSave();

  expect(readSavedNotebook(disk).orders).toMatchObject([{ memo: 'Less rice', photoId: 'old' }]);
  expect(listPhotoFiles(disk)).toEqual(OLD_FILES);
});

test('a thumbnail resolves against the current documents directory', async () => {
  await launchApp({ disk: createDiskWith(SHOP_PHOTO_NOTEBOOK, createDisk('file:///updated-container/')) });

  expect(screen.getByTestId('photo')).toHaveProp('source', {
    uri: 'file:///updated-container/documents/photos/old.thumb.jpg',
  });
});

test('a photo that fails to load shows the placeholder', async () => {
  await openOrderWithPhoto();

  fireEvent(screen.getByTestId('photo'), 'error');

  expect(screen.getByTestId('photo-placeholder')).toBeOnTheScreen();
});

describe('when the app is killed while the camera is open', () => {
  async function killAndRelaunch(pendingImage) {
    const phone = await openOrderWithPhoto();
    await typeText('Memo', 'Less rice');
    await pickPhoto('Replace photo');
    deferPick(phone);
    await pickPhoto('Replace photo', 'Take a photo');
    return launchApp({ disk: killApp(phone), preparePhone: ({ device }) => (device.pendingImage = pendingImage) });
  }

  test('the next launch reopens the form with what was typed', async () => {
    await killAndRelaunch(null);

    expect(screen.getByLabelText('Memo')).toHaveDisplayValue('Less rice');
  });

  test.each([
    ['the photo that was taken', createFakeJpeg({ width: 640, height: 480 }), 640],
    ['the photo picked earlier, if none was taken', null, 1600],
  ])('the form saves %s', async (_, pendingImage, expectedWidth) => {
    const { disk } = await killAndRelaunch(pendingImage);

    await pressButton('Save');
    await waitForUndoToExpire();

    const [photo] = readSavedNotebook(disk).photos;
    expect(photo.width).toBe(expectedWidth);
    expect(listPhotoFiles(disk)).toEqual([photo.fileUri, photo.thumbUri]);
  });

  test('the launch after that opens Home', async () => {
    await launchApp({ disk: killApp(await killAndRelaunch(null)) });

    expect(getButton('Settings')).toBeOnTheScreen();
  });
});

test('a malformed draft is ignored', async () => {
  const disk = createDiskWith(buildNotebook());
  disk.putDocument('draft.json', '{"routeName":"ShopF');

  await launchApp({ disk });

  expect(getButton('Settings')).toBeOnTheScreen();
});

describe('the viewer', () => {
  async function openViewer() {
    await launchApp({ notebook: SHOP_PHOTO_NOTEBOOK });
    await openRow('shop');
    await pressButton('View photo');
  }

  async function fireGesture(testId, events) {
    act(() =>
      fireGestureHandler(getByGestureTestId(testId), [
        { state: State.BEGAN },
        { state: State.ACTIVE, scale: 1, translationX: 0 },
        ...events,
      ]),
    );
    await advanceTime(50);
  }

  function getTransform() {
    return Object.assign({}, ...screen.getByTestId('zoomed-photo').props.jestAnimatedStyle.value.transform);
  }

  test('closes on a tap', async () => {
    await openViewer();

    await fireGesture('photo-tap', []);

    expect(getButton('Shop menu')).toBeOnTheScreen();
  });

  test('zooms on a pinch', async () => {
    await openViewer();

    await fireGesture('photo-pinch', [{ scale: 3 }]);

    expect(getTransform().scale).toBe(3);
  });

  test('pans only while zoomed', async () => {
    await openViewer();

    await fireGesture('photo-pan', [{ translationX: -50 }]);
    expect(getTransform().translateX).toBeCloseTo(0);

    await fireGesture('photo-pinch', [{ scale: 3 }]);
    const zoomedX = getTransform().translateX;
    await fireGesture('photo-pan', [{ translationX: -50 }]);
    expect(getTransform().translateX).toBeLessThan(zoomedX);
  });
});
