/** As the native module does: one dimension keeps the aspect ratio, two distort, and either may upscale. */
function getResizedDimensions(image, { width, height }) {
  const aspectRatio = image.width / image.height;
  return { width: width ?? Math.trunc(height * aspectRatio), height: height ?? Math.trunc(width / aspectRatio) };
}

/**
 * A fake of expo-image-manipulator. `unreleased` holds the native objects that have not been released.
 *
 * @param codec `decode(bytes)` resolves to upright { width, height, pixels }; `encode(image, quality)` to JPEG bytes.
 */
export function createFakeImageManipulator({ File, Directory, Paths }, codec) {
  const unreleased = new Set();
  let fileCount = 0;

  function createNativeObject(members) {
    const nativeObject = { ...members, release: () => unreleased.delete(nativeObject) };
    unreleased.add(nativeObject);
    return nativeObject;
  }

  async function saveImage(image, { compress }) {
    const directory = new Directory(Paths.cache, 'ImageManipulator');
    directory.create({ idempotent: true });
    const file = new File(directory, `${(fileCount += 1)}.jpg`);
    const bytes = await codec.encode(image, compress);
    // Android resolves even if the disk fills up during the write.
    file.write(bytes.subarray(0, Paths.availableDiskSpace));
    return { uri: file.uri, width: image.width, height: image.height };
  }

  function manipulate(source) {
    let size = null;
    return createNativeObject({
      resize(newSize) {
        size = newSize;
      },
      async renderAsync() {
        if (typeof source !== 'string' && !unreleased.has(source)) throw new Error('Source image was released');
        const decoded = typeof source === 'string' ? await codec.decode(await new File(source).bytes()) : source;
        const { width, height } = size ? getResizedDimensions(decoded, size) : decoded;
        const image = { width, height, pixels: decoded.pixels };
        return createNativeObject({ ...image, saveAsync: (options) => saveImage(image, options) });
      },
    });
  }

  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' }, unreleased };
}
