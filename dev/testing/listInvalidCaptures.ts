import * as Reanimated from 'react-native-reanimated';

/** Lists what a worklet captures but cannot use on the UI thread. Callbacks are named `on…`. */
export function listInvalidCaptures(name: string, value: unknown): string[] {
  const isLibraryFunction = name in Reanimated || name === 'scheduleOnRN';
  if (typeof value !== 'function' || isLibraryFunction || /^on[A-Z]/.test(name)) {
    return value === undefined ? [name] : [];
  }
  if (!('__closure' in value)) {
    return [name];
  }
  const captures = Object.entries(value.__closure ?? {});
  return captures.flatMap(([captureName, capture]) => listInvalidCaptures(captureName, capture));
}
