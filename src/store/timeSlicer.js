const SLICE_MS = 10;

/**
 * For long loops on the JavaScript thread: `if (slicer.isExpired()) await slicer.yieldToEventLoop()` lets input and
 * rendering run. Yielding at every iteration would cost a frame each time.
 */
export function createTimeSlicer() {
  let deadline = Date.now() + SLICE_MS;
  return {
    isExpired: () => Date.now() >= deadline,
    async yieldToEventLoop() {
      await new Promise((resolve) => setTimeout(resolve, 0));
      deadline = Date.now() + SLICE_MS;
    },
  };
}
