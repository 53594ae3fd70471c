import { useWindowDimensions } from 'react-native';

const MIN_TABLET_WIDTH = 640;

export function useIsWideScreen(): boolean {
  return useWindowDimensions().width >= MIN_TABLET_WIDTH;
}
