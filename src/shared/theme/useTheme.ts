import { createContext } from 'react';

import { useRequiredContext } from '../hooks/useRequiredContext';
import type { Theme } from './createTheme';

export const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext, 'ThemeContext');
}
