import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { type BackgroundName, BACKGROUNDS } from '@/constants/backgrounds';
import { GRADIENT_THEME, ThemeContext } from '@/contexts/ThemeContext';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

interface GradientBackgroundProps {
  readonly background: BackgroundName;
  readonly style?: StyleProp<ViewStyle>;
  readonly children?: ReactNode;
}

/** A diagonal gradient. Its children get light text and translucent controls in every theme. */
export function GradientBackground({
  background,
  style,
  children,
}: GradientBackgroundProps): ReactElement {
  return (
    <LinearGradient
      colors={BACKGROUNDS[background]}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      style={style}
    >
      <ThemeContext value={GRADIENT_THEME}>{children}</ThemeContext>
    </LinearGradient>
  );
}
