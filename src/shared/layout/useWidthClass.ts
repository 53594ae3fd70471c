import { useWindowDimensions } from 'react-native';

export const MIN_REGULAR_WIDTH = 360;
const MIN_WIDE_WIDTH = 640;

/** Classifies the window as a small phone, a phone or a tablet. */
export function useWidthClass(): 'narrow' | 'regular' | 'wide' {
  const { width } = useWindowDimensions();
  if (width < MIN_REGULAR_WIDTH) {
    return 'narrow';
  }
  return width < MIN_WIDE_WIDTH ? 'regular' : 'wide';
}
