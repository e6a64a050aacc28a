/** Deletes each of `paths`, and logs each failure instead of throwing. Returns the paths that could not be deleted. */
export function deletePhotoFiles({ photoStorage, logError }, paths) {
  const failedPaths = [];
  for (const path of paths) {
    try {
      photoStorage.deleteFile(path);
    } catch (error) {
      logError(error);
      failedPaths.push(path);
    }
  }
  return failedPaths;
}
