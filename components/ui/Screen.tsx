import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, TOUCH_SIZE } from '@/constants/layout';
import { useRootSize } from '@/hooks/useRootSize';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';

/** A longer title, such as a bank's name, is set smaller so that it fits two lines. */
const LONG_TITLE_LENGTH = 18;

interface ScreenProps {
  readonly title: string;
  /** A control at the end of the title row. */
  readonly headerAction?: ReactNode;
  /** Fills the rest, and brings its own scrolling and `SPACING.lg` of horizontal padding. */
  readonly children: ReactNode;
}

/** A tab's background and title, clear of the status bar, the notch and the home indicator. */
export function Screen({ title, headerAction, children }: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const { isShort } = useRootSize();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        { backgroundColor: colors.background },
        { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
      ]}
    >
      <View style={[styles.header, isShort && styles.shortHeader]}>
        <AppText
          role="heading"
          variant={isShort || title.length > LONG_TITLE_LENGTH ? 'heading' : 'title'}
          isFixedSize
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </AppText>
        {headerAction}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    minHeight: TOUCH_SIZE + 2 * SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  shortHeader: { minHeight: TOUCH_SIZE + 2 * SPACING.xs, paddingVertical: SPACING.xs },
  title: { flex: 1 },
});
