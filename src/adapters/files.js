import { AppError } from '../domain/errors';

// Headroom for the temporary files of one photo or one save.
const LOW_SPACE_BYTES = 20 * 1024 * 1024;

/** `delete` throws on a missing file or directory. */
export function deleteIfExists(entry) {
  if (entry.exists) entry.delete();
}

export function createDirectory(directory) {
  directory.create({ idempotent: true, intermediates: true });
}

/** The native modules have no out-of-space error code, so the free space (null if unknown) selects the code. */
export function createWriteError(Paths, cause, requiredBytes = 0) {
  const availableBytes = Paths.availableDiskSpace;
  const isDiskFull = availableBytes !== null && availableBytes < requiredBytes + LOW_SPACE_BYTES;
  const message = `Write failed with ${availableBytes} bytes available: ${cause.message}`;
  return new AppError(isDiskFull ? 'noSpace' : 'writeFailed', message, cause);
}
