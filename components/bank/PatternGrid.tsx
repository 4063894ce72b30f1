import { memo, type ReactElement, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SPACING } from '@/constants/layout';
import { GROUP_NAMES, type Pattern, SLOTS_PER_SECTION } from '@/domain/pattern';

import { getGridLayout, GROUP_GAP, ROW_LABEL_WIDTH, SECTION_COUNT, TILE_GAP } from './gridLayout';
import { PatternTile } from './PatternTile';

const SECTION_START_INDEXES = Array.from(
  { length: SECTION_COUNT },
  (_, sectionIndex) => sectionIndex * SLOTS_PER_SECTION,
);

/** With four tiles in a row, at most this many fit on the screen. */
const FIRST_SCREEN_PATTERN_COUNT = 32;
const NO_PATTERNS: readonly Pattern[] = [];

interface PatternGridProps {
  readonly patterns: readonly Pattern[];
  readonly width: number;
  /** The visible height. The grid is taller where its tiles would become too small. */
  readonly height: number;
  readonly selectedIndex: number | null;
  readonly copySourceIndex?: number;
  readonly differingIndexes?: readonly number[] | null;
  /** Keep it stable, or all 64 tiles render again. */
  readonly onPatternPress: (patternIndex: number) => void;
}

/** The 64 patterns of a bank, by group and section. */
export const PatternGrid = memo(function PatternGrid({
  patterns,
  width,
  height,
  selectedIndex,
  copySourceIndex,
  differingIndexes,
  onPatternPress,
}: PatternGridProps): ReactElement {
  const { hasOneRowPerSection, tileWidth, tileHeight } = getGridLayout({ width, height });
  // Tiles beyond the first screen render after the first frame.
  const deferredPatterns = useDeferredValue(patterns, NO_PATTERNS);

  function renderTiles(startIndex: number): ReactElement[] {
    const isDeferred = !hasOneRowPerSection && startIndex >= FIRST_SCREEN_PATTERN_COUNT;
    const source = isDeferred ? deferredPatterns : patterns;
    return source.slice(startIndex, startIndex + SLOTS_PER_SECTION).map((pattern, offset) => {
      const patternIndex = startIndex + offset;
      return (
        <PatternTile
          key={patternIndex}
          pattern={pattern}
          width={tileWidth}
          height={tileHeight}
          isSelected={patternIndex === selectedIndex}
          differsFromDevice={differingIndexes?.includes(patternIndex) ?? false}
          isCopySource={patternIndex === copySourceIndex}
          onPress={onPatternPress}
        />
      );
    });
  }

  function renderSection(startIndex: number): ReactElement {
    const { group, section } = patterns[startIndex];
    const groupName = GROUP_NAMES[group - 1];
    if (!hasOneRowPerSection) {
      return (
        <View key={startIndex} style={styles.block}>
          <SectionLabel>{`Group ${groupName} · ${section}`}</SectionLabel>
          <View style={[styles.tiles, styles.wrappingTiles]}>{renderTiles(startIndex)}</View>
        </View>
      );
    }
    const startsLaterGroup = group > 1 && section === 'A';
    return (
      <View key={startIndex} style={[styles.row, startsLaterGroup && styles.groupStart]}>
        <AppText
          role="heading"
          aria-label={`Group ${groupName}, section ${section}`}
          variant="caption"
          font="bold"
          color="textSecondary"
          isFixedSize
          style={styles.rowLabel}
        >
          {`${groupName} · ${section}`}
        </AppText>
        <View style={styles.tiles}>{renderTiles(startIndex)}</View>
      </View>
    );
  }

  return (
    <View style={{ gap: hasOneRowPerSection ? TILE_GAP : SPACING.lg }}>
      {SECTION_START_INDEXES.map(renderSection)}
    </View>
  );
});

const styles = StyleSheet.create({
  block: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  groupStart: { marginTop: GROUP_GAP },
  rowLabel: { width: ROW_LABEL_WIDTH, letterSpacing: 0.6 },
  tiles: { flexGrow: 1, flexDirection: 'row', justifyContent: 'space-between', gap: TILE_GAP },
  wrappingTiles: { flexWrap: 'wrap' },
});
