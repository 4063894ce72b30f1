import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { RADIUS } from '@/constants/layout';
import { MONO_CHARACTER_WIDTH_RATIO } from '@/constants/typography';
import { clamp } from '@/domain/clamp';
import { useTheme } from '@/hooks/useTheme';

import { getCenter, getColumnBox, type RollGeometry } from './geometry';
import type { TouchStore } from './touch/touchSession';

const HEIGHT = 32;
const FONT_SIZE = 14;
/** Clears the tip of a thumb. */
const FINGER_CLEARANCE = 30;
/** Every layout has a toolbar of at least this height above the roll. */
const MIN_TOP = -44;

interface PreviewBubbleProps {
  readonly geometry: RollGeometry;
  readonly touchStore: TouchStore;
}

/** Names the cell that the finger hides. */
export function PreviewBubble({ geometry, touchStore }: PreviewBubbleProps): ReactElement | null {
  const { colors } = useTheme();
  const preview = useStore(touchStore, (state) => state.cellPreview);
  if (!preview) return null;

  const width = preview.text.length * FONT_SIZE * MONO_CHARACTER_WIDTH_RATIO + 24;
  const centerX = getCenter(getColumnBox(geometry, preview.stepIndex)).x;
  const left = clamp(centerX - width / 2, 0, geometry.width - width);
  const top = Math.max(preview.fingerY - FINGER_CLEARANCE - HEIGHT, MIN_TOP);
  const backgroundColor = preview.outcome === 'refusal' ? colors.danger : colors.selected;
  return (
    <View style={[styles.bubble, { left, top, width, backgroundColor }]}>
      <AppText font="monoBold" color="onSelected" allowFontScaling={false} style={styles.text}>
        {preview.text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    position: 'absolute',
    height: HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.5)',
    pointerEvents: 'none',
  },
  text: { fontSize: FONT_SIZE },
});
