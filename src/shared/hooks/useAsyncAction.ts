import { useRef, useState } from 'react';

export interface AsyncAction<Arguments extends unknown[] = []> {
  /** Does nothing while an earlier call is pending, so a double tap runs the action once. */
  run: (...actionArguments: Arguments) => Promise<void>;
  isPending: boolean;
}

export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
): AsyncAction<Arguments> {
  const [isPending, setIsPending] = useState(false);
  // The second tap can arrive before React commits `isPending`.
  const isRunningRef = useRef(false);

  async function run(...actionArguments: Arguments): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsPending(true);
    await action(...actionArguments).finally(() => {
      isRunningRef.current = false;
      setIsPending(false);
    });
  }

  return { run, isPending };
}
