import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useRootSize } from '@/hooks/useRootSize';

import { PatternGrid } from './PatternGrid';

const PADDING = { horizontal: SPACING.lg, top: SPACING.xs, bottom: SPACING.lg } as const;

/** Fits a `PatternGrid` to the space that is left on a screen. */
export function ScrollingPatternGrid(
  gridProps: Omit<ComponentProps<typeof PatternGrid>, 'width' | 'height'>,
): ReactElement {
  const rootSize = useRootSize();
  const [measuredSize, handleLayout] = useMeasuredSize();
  // On a phone in portrait the root's width is exact, so the first frame needs no second render.
  const { width, height } = measuredSize ?? rootSize;
  return (
    <ScrollView contentContainerStyle={styles.content} onLayout={handleLayout}>
      <PatternGrid
        {...gridProps}
        width={width - 2 * PADDING.horizontal}
        height={height - PADDING.top - PADDING.bottom}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: PADDING.horizontal,
    paddingTop: PADDING.top,
    paddingBottom: PADDING.bottom,
  },
});
