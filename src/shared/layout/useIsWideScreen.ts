import { useWidthClass } from './useWidthClass';

export function useIsWideScreen(): boolean {
  return useWidthClass() === 'wide';
}
