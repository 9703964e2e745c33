import { createContext, use } from 'react';

import { darkTheme, type Theme } from './theme';

export const ThemeContext = createContext<Theme>(darkTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}
