import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING, TOUCH_SIZE } from '@/constants/layout';
import type { ScaleName } from '@/domain/generator';
import { useTheme } from '@/hooks/useTheme';

const SCALE_TITLES: readonly (readonly [ScaleName, string])[] = [
  ['minor', 'Minor'],
  ['phrygian', 'Phrygian'],
  ['dorian', 'Dorian'],
  ['minorPentatonic', 'Minor pentatonic'],
  ['chromatic', 'Chromatic'],
];

interface ScaleChipsProps {
  readonly scale: ScaleName;
  readonly onScaleChange: (scale: ScaleName) => void;
}

export function ScaleChips({ scale, onScaleChange }: ScaleChipsProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label="Scale" style={styles.chips}>
      {SCALE_TITLES.map(([name, title]) => (
        <Touchable
          key={name}
          role="radio"
          label={title}
          aria-checked={name === scale}
          style={styles.touchArea}
          onPress={() => onScaleChange(name)}
        >
          <View
            style={[
              styles.chip,
              { backgroundColor: name === scale ? colors.primary : colors.control },
              { borderColor: colors.border },
            ]}
          >
            <AppText variant="label" font="semibold" color={name === scale ? 'onPrimary' : 'text'}>
              {title}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  touchArea: { flexGrow: 1, minHeight: TOUCH_SIZE, paddingVertical: 3 },
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.round,
    borderWidth: 1,
  },
});
