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

/** The native modules have no out-of-space error code, so the free space (null if unknown) explains a failure. */
export function isDiskFull(availableBytes, requiredBytes = 0) {
  return availableBytes !== null && availableBytes < requiredBytes + LOW_SPACE_BYTES;
}

export function createWriteError(Paths, cause, requiredBytes) {
  const availableBytes = Paths.availableDiskSpace;
  const message = `Write failed with ${availableBytes} bytes available: ${cause.message}`;
  return new AppError(isDiskFull(availableBytes, requiredBytes) ? 'noSpace' : 'writeFailed', message, cause);
}
