import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from '../ui/AppText';

const STEPS = [
  'Switch the TD-3 on.',
  'Connect its USB port to this phone, with an adapter if needed. A 5-pin MIDI cable carries notes, but no patterns.',
];

const KNOB_POSITIONS = [152, 170, 188, 206, 224, 242];
const KEY_POSITIONS = [146, 159.5, 173, 186.5, 200, 213.5, 227, 240.5];

/** How to connect a TD-3, as a drawing and numbered steps. */
export function CableGuide(): ReactElement {
  return (
    <View style={styles.guide}>
      <CableDrawing />
      {STEPS.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <AppText variant="label" font="monoBold" color="tint">
            {index + 1}
          </AppText>
          <AppText variant="label" style={styles.stepText}>
            {step}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function CableDrawing(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg
      width="100%"
      height={64}
      viewBox="0 0 260 64"
      preserveAspectRatio="xMinYMid"
      style={styles.drawing}
      aria-hidden
    >
      <G fill="none" stroke={colors.text} strokeWidth={1.5} strokeLinecap="round">
        <Rect x={1} y={16} width={62} height={32} rx={7} />
        <Path d="M7 27v10" />
        <Rect x={135} y={2} width={124} height={60} rx={7} />
        <Path d="M135 29h124" />
        {KNOB_POSITIONS.map((x) => (
          <G key={x}>
            <Circle cx={x} cy={16} r={5.5} />
            <Path d={`M${x} 16l3 -4`} />
          </G>
        ))}
        {KEY_POSITIONS.map((x) => (
          <Rect key={x} x={x} y={38} width={7.5} height={15} rx={2} />
        ))}
      </G>
      <Path d="M72 32c32 0 22 -16 54 -16" fill="none" stroke={colors.tint} strokeWidth={2} />
      <Rect x={64} y={28.5} width={10} height={7} rx={2} fill={colors.tint} />
      <Rect x={123} y={11} width={11} height={10} rx={2} fill={colors.tint} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  guide: { gap: SPACING.sm },
  drawing: { marginBottom: SPACING.xs },
  step: { flexDirection: 'row', gap: SPACING.md },
  stepText: { flex: 1 },
});
