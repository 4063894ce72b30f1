import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, Ellipse, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';

import { ROLL_COLORS } from '@/constants/colors';
import { useTransportStore } from '@/hooks/useStores';

import {
  getBottom,
  getCenter,
  getColumnBox,
  getCornerRadius,
  getStepBox,
  insetBox,
  type RollGeometry,
} from './geometry';
import { RollLayer } from './RollLayer';
import { RollText } from './RollText';

const GLOW_RADIUS = 12;

interface PlayheadProps {
  readonly geometry: RollGeometry;
}

/** Drawn over step 1 and moved by a transform, so that a step change redraws only its number. */
export const Playhead = memo(function Playhead({ geometry }: PlayheadProps): ReactElement | null {
  const stepIndex = useTransportStore((state) => state.stepIndex);
  if (stepIndex === null) return null;
  const headerCell = getStepBox(geometry, geometry.header, 0);
  return (
    <View
      testID={`playhead-step-${stepIndex + 1}`}
      style={[styles.playhead, { transform: [{ translateX: stepIndex * geometry.columnWidth }] }]}
    >
      <PlayheadColumn geometry={geometry} />
      <RollLayer box={headerCell}>
        <RollText
          {...getCenter(headerCell)}
          size={geometry.fontSize}
          fill={ROLL_COLORS.panel}
          isBold
        >
          {String(stepIndex + 1)}
        </RollText>
      </RollLayer>
    </View>
  );
});

const PlayheadColumn = memo(function PlayheadColumn({ geometry }: PlayheadProps): ReactElement {
  const { header, grid } = geometry;
  const column = getColumnBox(geometry, 0);
  const cell = insetBox(getStepBox(geometry, header, 0), 0.5, header.height * 0.14);
  const center = getCenter(cell);
  return (
    <RollLayer box={insetBox(column, -GLOW_RADIUS, 0)}>
      <Defs>
        <RadialGradient id="playheadGlow">
          <Stop offset="0.3" stopColor={ROLL_COLORS.playhead} stopOpacity={0.75} />
          <Stop offset="1" stopColor={ROLL_COLORS.playhead} stopOpacity={0} />
        </RadialGradient>
        <LinearGradient id="playheadColumn" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={ROLL_COLORS.playhead} stopOpacity={0.4} />
          <Stop offset="1" stopColor={ROLL_COLORS.playhead} stopOpacity={0.14} />
        </LinearGradient>
      </Defs>
      <Rect
        {...column}
        y={grid.y}
        height={getBottom(column) - grid.y}
        fill="url(#playheadColumn)"
      />
      <Rect x={column.x} y={grid.y} width={1.5} height={grid.height} fill={ROLL_COLORS.playhead} />
      <Ellipse
        cx={center.x}
        cy={center.y}
        rx={cell.width / 2 + GLOW_RADIUS}
        ry={cell.height / 2 + GLOW_RADIUS}
        fill="url(#playheadGlow)"
      />
      <Rect {...cell} rx={getCornerRadius(cell)} fill={ROLL_COLORS.playhead} />
    </RollLayer>
  );
});

const styles = StyleSheet.create({
  playhead: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
