import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { DARK_COLORS, ROLL_COLORS } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { formatPatternAddress, getPatternIndex, type Pattern } from '@/domain/pattern';

import { describePattern, getPatternBadge, isUnusedPattern } from './describePattern';
import { MiniRoll } from './MiniRoll';

const BORDER_WIDTH = 2;
const PADDING = 5;
const HEADER_HEIGHT = 18;
/** From this width a tile has room for thicker notes. */
const LARGE_TILE_WIDTH = 110;

interface PatternTileProps {
  readonly pattern: Pattern;
  readonly width: number;
  readonly height: number;
  readonly isSelected: boolean;
  readonly differsFromDevice: boolean;
  readonly disabled: boolean;
  readonly onPress: (patternIndex: number) => void;
}

/** One slot of the bank overview. It stays dark in the light theme, like the piano roll. */
export const PatternTile = memo(function PatternTile({
  pattern,
  width,
  height,
  isSelected,
  differsFromDevice,
  disabled,
  onPress,
}: PatternTileProps): ReactElement {
  const patternIndex = getPatternIndex(pattern);
  const badge = getPatternBadge(pattern);
  const inset = 2 * (BORDER_WIDTH + PADDING);
  const differenceText = differsFromDevice ? ', differs from the device' : '';
  return (
    <Touchable
      label={`Pattern ${formatPatternAddress(patternIndex)}, ${describePattern(pattern)}${differenceText}`}
      aria-selected={isSelected}
      disabled={disabled}
      style={[styles.tile, isSelected && styles.selectedTile, { width, height }]}
      onPress={() => onPress(patternIndex)}
    >
      <AppText
        variant="caption"
        font="monoBold"
        isFixedSize
        style={[
          styles.slot,
          isUnusedPattern(pattern) && styles.unusedSlot,
          isSelected && styles.selectedSlot,
        ]}
      >
        {pattern.slot}
      </AppText>
      {differsFromDevice && <View style={[differenceDotStyle, styles.differenceDot]} />}
      {badge && (
        <AppText variant="caption" isFixedSize style={styles.badge}>
          {badge}
        </AppText>
      )}
      <MiniRoll
        pattern={pattern}
        width={width - inset}
        height={height - inset - HEADER_HEIGHT + PADDING}
        noteHeight={width < LARGE_TILE_WIDTH ? 2.5 : 4}
      />
    </Touchable>
  );
});

/** Marks a difference from the device, on a tile and beside the text that explains it. */
export const differenceDotStyle = {
  width: 6,
  height: 6,
  borderRadius: 3,
  backgroundColor: ROLL_COLORS.slide,
} as const;

const styles = StyleSheet.create({
  tile: {
    justifyContent: 'flex-end',
    padding: PADDING,
    borderRadius: RADIUS.md,
    borderWidth: BORDER_WIDTH,
    borderColor: DARK_COLORS.surface,
    backgroundColor: DARK_COLORS.surface,
  },
  selectedTile: { borderColor: ROLL_COLORS.note },
  slot: { position: 'absolute', top: 0, left: PADDING, color: ROLL_COLORS.brightLabel },
  unusedSlot: { color: ROLL_COLORS.label },
  selectedSlot: { color: ROLL_COLORS.note },
  differenceDot: { position: 'absolute', top: 5, left: 15 },
  badge: { position: 'absolute', top: 0, right: PADDING, fontSize: 10, color: ROLL_COLORS.label },
});
