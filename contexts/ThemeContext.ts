import { createContext } from 'react';

import { DARK_COLORS, GRADIENT_COLORS, LIGHT_COLORS, type ThemeColors } from '@/constants/colors';

export interface Theme {
  readonly colors: ThemeColors;
  readonly isDark: boolean;
}

export const DARK_THEME: Theme = { colors: DARK_COLORS, isDark: true };
export const LIGHT_THEME: Theme = { colors: LIGHT_COLORS, isDark: false };
export const GRADIENT_THEME: Theme = { colors: GRADIENT_COLORS, isDark: true };

export const ThemeContext = createContext<Theme>(DARK_THEME);
