/** Runs `operation` on a file handle and closes the handle, also after a failure. */
export async function withHandle<Handle extends { close(): Promise<void> }, Result>(
  pendingHandle: Promise<Handle>,
  operation: (handle: Handle) => Promise<Result>,
): Promise<Result> {
  const handle = await pendingHandle;
  try {
    return await operation(handle);
  } finally {
    await handle.close();
  }
}
