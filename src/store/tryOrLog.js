/** Runs a cleanup `task` whose failure must not fail its caller. The error is logged, and the result is undefined. */
export async function tryOrLog(task, logError) {
  try {
    return await task();
  } catch (error) {
    logError(error);
    return undefined;
  }
}
