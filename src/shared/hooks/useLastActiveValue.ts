import { useState } from 'react';

/** Returns `value` while `isActive`, and otherwise the last value that it returned. */
export function useLastActiveValue<Value>(value: Value, isActive: boolean): Value {
  const [lastValue, setLastValue] = useState(value);
  if (isActive && lastValue !== value) {
    setLastValue(value);
  }
  return lastValue;
}
