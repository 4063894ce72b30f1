import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { DARK_COLORS, ROLL_COLORS } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import {
  formatPatternAddress,
  getPatternIndex,
  isUnusedPattern,
  type Pattern,
} from '@/domain/pattern';

import { describePattern, getPatternBadge } from './describePattern';
import { DifferenceDot } from './DifferenceDot';
import { MiniRoll } from './MiniRoll';

const BORDER_WIDTH = 2;
const PADDING = 5;
const HEADER_HEIGHT = 18;
/** From this height a tile has room for thicker notes. */
const LARGE_TILE_HEIGHT = 80;

interface PatternTileProps {
  readonly pattern: Pattern;
  readonly width: number;
  readonly height: number;
  readonly isSelected: boolean;
  readonly differsFromDevice: boolean;
  /** The pattern that is being duplicated. It cannot be the target. */
  readonly isCopySource: boolean;
  readonly onPress: (patternIndex: number) => void;
}

/** One slot of the bank overview. It stays dark in the light theme, like the piano roll. */
export const PatternTile = memo(function PatternTile({
  pattern,
  width,
  height,
  isSelected,
  differsFromDevice,
  isCopySource,
  onPress,
}: PatternTileProps): ReactElement {
  const patternIndex = getPatternIndex(pattern);
  const badge = isCopySource ? 'original' : getPatternBadge(pattern);
  const inset = 2 * (BORDER_WIDTH + PADDING);
  const differenceText = differsFromDevice ? ', differs from the device' : '';
  return (
    <Touchable
      label={`Pattern ${formatPatternAddress(patternIndex)}, ${describePattern(pattern)}${differenceText}`}
      aria-selected={isSelected}
      disabled={isCopySource}
      isDimmed={false}
      style={[
        styles.tile,
        isCopySource && styles.copySourceTile,
        isSelected && styles.selectedTile,
        { width, height },
      ]}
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
      {differsFromDevice && <DifferenceDot style={styles.differenceDot} />}
      {badge && (
        <AppText variant="caption" isFixedSize style={styles.badge}>
          {badge}
        </AppText>
      )}
      <MiniRoll
        pattern={pattern}
        width={width - inset}
        height={height - inset - HEADER_HEIGHT + PADDING}
        noteHeight={height < LARGE_TILE_HEIGHT ? 2.5 : 3.5}
      />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: {
    justifyContent: 'flex-end',
    padding: PADDING,
    borderRadius: RADIUS.md,
    borderWidth: BORDER_WIDTH,
    borderColor: DARK_COLORS.surface,
    backgroundColor: DARK_COLORS.surface,
  },
  copySourceTile: { borderStyle: 'dashed', borderColor: ROLL_COLORS.label },
  selectedTile: { borderColor: ROLL_COLORS.note },
  slot: {
    position: 'absolute',
    top: 0,
    left: 0,
    paddingHorizontal: PADDING,
    color: ROLL_COLORS.brightLabel,
  },
  unusedSlot: { color: ROLL_COLORS.label },
  selectedSlot: {
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.sm,
    borderBottomRightRadius: RADIUS.sm,
    backgroundColor: ROLL_COLORS.note,
    color: ROLL_COLORS.onNote,
  },
  differenceDot: { position: 'absolute', top: -4, right: -4 },
  badge: { position: 'absolute', top: 0, right: PADDING, fontSize: 10, color: ROLL_COLORS.label },
});
