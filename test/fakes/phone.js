import { createFileServices } from '../../src/adapters/fileServices';
import { createFakeFileSystem } from './fileSystem';
import { createFakeImageManipulator } from './imageManipulator';
import { createFakeImagePicker } from './imagePicker';

/**
 * The real file adapters over fakes of the Expo modules.
 *
 * @param user Stands in for the system dialogs: chooseImage() and chooseFile() resolve to bytes or null, and
 *   receiveFile(name, bytes) takes a shared file.
 * @param subtleCrypto A Web Crypto SubtleCrypto.
 */
export function createFakePhone({ disk, platform, user, imageCodec, subtleCrypto }) {
  // iOS returns a temporary copy, and Android the user's own file.
  const pickedFileUri = platform === 'ios' ? `${disk.cacheUri}Inbox/picked` : 'content://documents/picked';

  const fileSystem = createFakeFileSystem(disk, async () => {
    const bytes = await user.chooseFile();
    if (bytes) disk.putFile(pickedFileUri, bytes);
    return bytes && pickedFileUri;
  });
  const modules = {
    fileSystem,
    imagePicker: createFakeImagePicker(fileSystem, () => user.chooseImage()),
    imageManipulator: createFakeImageManipulator(fileSystem, imageCodec),
    sharing: {
      shareAsync: async (uri) => user.receiveFile(uri.split('/').pop(), await new fileSystem.File(uri).bytes()),
    },
    crypto: {
      CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
      digest: (algorithm, bytes) => subtleCrypto.digest(algorithm, bytes),
    },
  };
  return { modules, fileServices: createFileServices({ ...modules, platform }) };
}
