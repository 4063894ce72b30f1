import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { type Tone, TONES } from './tones';

interface NoticeProps {
  readonly tone: Tone;
  readonly title: string;
  readonly message?: string;
  /** Buttons for the next action. They wrap onto further lines. */
  readonly children?: ReactNode;
}

/** A message that stays on the screen. */
export function Notice({ tone, title, message, children }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { icon, color } = TONES[tone];
  const borderColor = tone === 'info' ? colors.border : colors[color];
  return (
    <View style={[styles.notice, { backgroundColor: colors.surface, borderColor }]}>
      <View style={styles.content} aria-live="polite">
        <Icon name={icon} color={color} />
        <View style={styles.text}>
          <AppText font="semibold">{title}</AppText>
          {message && (
            <AppText variant="label" color="textSecondary">
              {message}
            </AppText>
          )}
        </View>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.lg, borderWidth: 1 },
  content: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
