const MAX_BUSY_MILLISECONDS = 20;

/**
 * Returns a function to await between the steps of long work. It lets the event loop handle input
 * and rendering once the work has run for `MAX_BUSY_MILLISECONDS`.
 */
export function createYielder(getTime: () => number): () => Promise<void> {
  let lastYieldTime = getTime();
  return async () => {
    if (getTime() - lastYieldTime >= MAX_BUSY_MILLISECONDS) {
      await new Promise<void>((resolve) => setTimeout(resolve, 0));
      lastYieldTime = getTime();
    }
  };
}
