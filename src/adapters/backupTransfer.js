import { checkBackupLimit } from '../domain/backupFormat';
import { createDirectory, createWriteError, deleteIfExists } from './files';

/**
 * Moves backup files between the app's cache and the system's share and file dialogs.
 *
 * @param fileSystem The expo-file-system module.
 * @param sharing The expo-sharing module.
 * @param {'ios' | 'android'} platform
 */
export function createBackupTransfer({ File, Directory, Paths }, sharing, platform) {
  const getOutgoingDirectory = () => new Directory(Paths.cache, 'backup-outgoing');
  const getIncomingDirectory = () => new Directory(Paths.cache, 'backup-incoming');
  const clearOutgoing = () => deleteIfExists(getOutgoingDirectory());
  const clearIncoming = () => deleteIfExists(getIncomingDirectory());

  async function importPickedFile(pickedFile) {
    const destination = new File(getIncomingDirectory(), 'backup.tar');
    const byteCount = pickedFile.size ?? 0;
    try {
      clearIncoming();
      createDirectory(getIncomingDirectory());
      // iOS returns a temporary copy. Android returns the user's own file, as a content:// uri.
      await (platform === 'ios' ? pickedFile.move(destination) : pickedFile.copy(destination));
      return destination.uri;
    } catch (error) {
      throw createWriteError(Paths, error, byteCount);
    }
  }

  return {
    clearOutgoing,
    clearIncoming,

    getOutgoingUri: (fileName) => new File(getOutgoingDirectory(), fileName).uri,

    /** Resolves when the share dialog closes. The system does not report whether the file was saved. */
    async share(uri, dialogTitle) {
      await sharing.shareAsync(uri, { mimeType: 'application/x-tar', UTI: 'public.tar-archive', dialogTitle });
      // On Android the receiving app may read the file later, so it stays until the next backup or launch.
      if (platform === 'ios') clearOutgoing();
    },

    /** Resolves to the uri of the picked file's copy in the cache, or to null on cancel. */
    async pick() {
      // Cloud providers label tar files inconsistently, so no MIME type is filtered out.
      const { canceled, result } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
      if (canceled) return null;
      const pickedUri = result.uri;
      try {
        checkBackupLimit('archiveBytes', result.size);
        return await importPickedFile(result);
      } catch (error) {
        if (platform === 'ios') deleteIfExists(new File(pickedUri));
        throw error;
      }
    },
  };
}
