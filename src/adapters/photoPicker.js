import { AppError } from '../domain/errors';
import { isDiskFull } from './files';

// Compression happens once, in photoProcessor.
const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 1, exif: false };

const ERROR_CODES_BY_NATIVE_CODE = {
  ERR_USER_REJECTED_PERMISSIONS: 'photoAccessDenied',
  ERR_MISSING_CAMERA_PERMISSION: 'photoAccessDenied',
  ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT: 'cameraUnavailable',
};

/**
 * @param imagePicker The expo-image-picker module.
 * @param fileSystem The expo-file-system module.
 */
export function createPhotoPicker(imagePicker, { Paths }) {
  const sources = {
    camera: {
      getPermission: () => imagePicker.getCameraPermissionsAsync(),
      requestPermission: () => imagePicker.requestCameraPermissionsAsync(),
      launch: () => imagePicker.launchCameraAsync(PICKER_OPTIONS),
    },
    library: {
      getPermission: () => imagePicker.getMediaLibraryPermissionsAsync(),
      requestPermission: () => imagePicker.requestMediaLibraryPermissionsAsync(),
      launch: () => imagePicker.launchImageLibraryAsync(PICKER_OPTIONS),
    },
  };

  function convertNativeError(error) {
    const defaultCode = isDiskFull(Paths.availableDiskSpace) ? 'noSpace' : 'imageUnreadable';
    const code = ERROR_CODES_BY_NATIVE_CODE[error.code] ?? defaultCode;
    return new AppError(code, `Image picker failed with ${error.code}: ${error.message}`, error);
  }

  async function getResultUri(resultPromise) {
    try {
      return (await resultPromise)?.assets?.[0].uri ?? null;
    } catch (error) {
      throw convertNativeError(error);
    }
  }

  return {
    /** Resolves to the cache uri of an image from `source` ('camera' or 'library'), or to null on cancel. */
    async pick(source) {
      const { getPermission, requestPermission, launch } = sources[source];
      // iOS reports limited library access as granted, so it is never requested again.
      const isGranted = (await getPermission()).granted || (await requestPermission()).granted;
      if (!isGranted) throw new AppError('photoAccessDenied', `Permission denied for source "${source}"`);
      return getResultUri(launch());
    },

    /** Resolves once to the uri of an image that was picked while Android had killed the app, otherwise to null. */
    takePendingImage: () => getResultUri(imagePicker.getPendingResultAsync()),
  };
}
