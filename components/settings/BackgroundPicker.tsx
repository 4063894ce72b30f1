import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { GradientBackground } from '@/components/ui/GradientBackground';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { BACKGROUND_NAMES, type BackgroundName } from '@/constants/backgrounds';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { playSelectionHaptic } from '@/services/haptics';

const RING_WIDTH = 2;
const RING_GAP = 1;

interface BackgroundPickerProps {
  readonly value: BackgroundName;
  readonly onValueChange: (value: BackgroundName) => void;
}

export function BackgroundPicker({ value, onValueChange }: BackgroundPickerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label="Editor background" style={styles.grid}>
      {BACKGROUND_NAMES.map((name) => {
        const isSelected = name === value;
        return (
          <Touchable
            key={name}
            role="radio"
            label={name}
            aria-checked={isSelected}
            style={[styles.ring, { borderColor: isSelected ? colors.tint : 'transparent' }]}
            onPress={() => {
              playSelectionHaptic();
              onValueChange(name);
            }}
          >
            <GradientBackground background={name} style={styles.swatch}>
              <View style={styles.checkArea}>
                {isSelected && <Icon name="check" color="tint" />}
              </View>
              <AppText
                variant="caption"
                font="semibold"
                isFixedSize
                adjustsFontSizeToFit
                style={styles.name}
              >
                {name}
              </AppText>
            </GradientBackground>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -(RING_WIDTH + RING_GAP) },
  ring: {
    width: '25%',
    padding: RING_GAP,
    borderWidth: RING_WIDTH,
    borderRadius: RADIUS.md + RING_WIDTH + RING_GAP,
  },
  swatch: {
    aspectRatio: 1,
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
  },
  checkArea: { flex: 1, justifyContent: 'center' },
  name: { fontSize: 11 },
});
