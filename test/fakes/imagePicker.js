function createCodedError(code) {
  return Object.assign(new Error(code), { code });
}

/**
 * A fake of expo-image-picker. Its `device` object holds the state of the phone, which a test or scenario changes.
 *
 * @param chooseImage Resolves to the bytes of the image that the user picks, or to null.
 */
export function createFakeImagePicker({ File, Directory, Paths }, chooseImage) {
  const device = {
    /** 'undetermined', 'granted', 'limited' or 'denied'. */
    permissions: { camera: 'undetermined', library: 'undetermined' },
    /** What an undetermined permission becomes when the user is asked. */
    promptAnswer: 'granted',
    requestCount: 0,
    hasCamera: true,
    /** The bytes of a photo taken while Android had killed the app. */
    pendingImage: null,
  };
  let fileCount = 0;

  const getPermission = async (source) => ({ granted: ['granted', 'limited'].includes(device.permissions[source]) });

  function requestPermission(source) {
    device.requestCount += 1;
    if (device.permissions[source] === 'undetermined') device.permissions[source] = device.promptAnswer;
    return getPermission(source);
  }

  /** The picker leaves a copy of the original in the cache, and may report its dimensions as 0 × 0. */
  function createResult(bytes) {
    if (!bytes) return { canceled: true, assets: null };
    const directory = new Directory(Paths.cache, 'ImagePicker');
    directory.create({ idempotent: true });
    const file = new File(directory, `${(fileCount += 1)}.jpg`);
    file.write(bytes);
    return { canceled: false, assets: [{ uri: file.uri, width: 0, height: 0 }] };
  }

  return {
    device,
    getCameraPermissionsAsync: () => getPermission('camera'),
    getMediaLibraryPermissionsAsync: () => getPermission('library'),
    requestCameraPermissionsAsync: () => requestPermission('camera'),
    requestMediaLibraryPermissionsAsync: () => requestPermission('library'),
    launchImageLibraryAsync: async () => createResult(await chooseImage()),

    async launchCameraAsync() {
      if (!device.hasCamera) throw createCodedError('ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT');
      if (device.permissions.camera !== 'granted') throw createCodedError('ERR_MISSING_CAMERA_PERMISSION');
      return createResult(await chooseImage());
    },

    async getPendingResultAsync() {
      const { pendingImage } = device;
      device.pendingImage = null;
      return pendingImage && createResult(pendingImage);
    },
  };
}
