import { AppError } from '../domain/errors';
import { createWriteError } from './files';

const IMAGE_EDGE_PX = 1600;
const THUMBNAIL_EDGE_PX = 240;
const JPEG_QUALITY = 0.8;

/**
 * Re-encoding applies the EXIF orientation and drops all metadata, GPS included.
 *
 * @param imageManipulator The expo-image-manipulator module.
 * @param fileSystem The expo-file-system module.
 */
export function createPhotoProcessor({ ImageManipulator, SaveFormat }, { File, Paths }) {
  async function renderImage(source, size) {
    const context = ImageManipulator.manipulate(source);
    try {
      if (size) context.resize(size);
      return await context.renderAsync();
    } finally {
      context.release();
    }
  }

  /** The manipulator would upscale a small image, and would distort one if given both dimensions. */
  function renderWithinEdge(image, maxEdge) {
    if (Math.max(image.width, image.height) <= maxEdge) return renderImage(image);
    return renderImage(image, image.width >= image.height ? { width: maxEdge } : { height: maxEdge });
  }

  async function saveJpeg(image) {
    try {
      const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
      // Android does not report an incomplete write, so check for the end-of-image marker.
      const bytes = await new File(uri).bytes();
      if (bytes[bytes.length - 2] !== 0xff || bytes[bytes.length - 1] !== 0xd9) {
        throw new Error(`JPEG of ${bytes.length} bytes has no end-of-image marker`);
      }
      return { uri, byteCount: bytes.length };
    } catch (error) {
      throw createWriteError(Paths, error);
    }
  }

  return {
    /** Writes the resized image and its thumbnail to the cache. `bytes` is the size of both files. */
    async process(sourceUri) {
      let original, image, thumbnail;
      try {
        // The picker may report 0 × 0, so the dimensions come from the decoded image.
        original = await renderImage(sourceUri);
        image = await renderWithinEdge(original, IMAGE_EDGE_PX);
        thumbnail = await renderWithinEdge(image, THUMBNAIL_EDGE_PX);
        const imageFile = await saveJpeg(image);
        const thumbnailFile = await saveJpeg(thumbnail);
        return {
          imageUri: imageFile.uri,
          thumbnailUri: thumbnailFile.uri,
          width: image.width,
          height: image.height,
          bytes: imageFile.byteCount + thumbnailFile.byteCount,
        };
      } catch (error) {
        if (error instanceof AppError) throw error;
        throw new AppError('imageUnreadable', `Cannot decode the picked image: ${error.message}`, error);
      } finally {
        [original, image, thumbnail].forEach((nativeImage) => nativeImage?.release());
      }
    },
  };
}
