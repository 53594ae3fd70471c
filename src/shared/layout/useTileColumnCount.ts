import { useIsLargeText } from './useIsLargeText';
import { useIsWideScreen } from './useIsWideScreen';

/** Returns how many tiles that are labelled with an entry type fit in one row. */
export function useTileColumnCount(): number {
  const columnCount = useIsWideScreen() ? 3 : 2;
  return useIsLargeText() ? columnCount - 1 : columnCount;
}
