import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useRootSize } from '@/hooks/useRootSize';

import { PatternGrid } from './PatternGrid';

const PADDING = { horizontal: SPACING.lg, top: SPACING.xs, bottom: SPACING.lg } as const;

interface ScrollingPatternGridProps extends Omit<
  ComponentProps<typeof PatternGrid>,
  'width' | 'height'
> {
  /** Scrolls with the grid, above it. */
  readonly header?: ReactNode;
}

/** Fits a `PatternGrid` to the space that is left on a screen. */
export function ScrollingPatternGrid({
  header,
  ...gridProps
}: ScrollingPatternGridProps): ReactElement {
  const rootSize = useRootSize();
  const [measuredSize, handleLayout] = useMeasuredSize();
  // On a phone in portrait the root's width is exact, so the first frame needs no second render.
  const { width, height } = measuredSize ?? rootSize;
  const [headerSize, handleHeaderLayout] = useMeasuredSize();
  const headerHeight = header && headerSize ? headerSize.height + SPACING.lg : 0;
  return (
    <ScrollView contentContainerStyle={styles.content} onLayout={handleLayout}>
      {header && <View onLayout={handleHeaderLayout}>{header}</View>}
      <PatternGrid
        {...gridProps}
        width={width - 2 * PADDING.horizontal}
        height={height - headerHeight - PADDING.top - PADDING.bottom}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.lg,
    paddingHorizontal: PADDING.horizontal,
    paddingTop: PADDING.top,
    paddingBottom: PADDING.bottom,
  },
});
