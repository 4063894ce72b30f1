import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { RADIUS, SPACING } from '@/constants/layout';
import { useDeviceStore, useSettingsStore } from '@/hooks/useStores';

import { ConnectionHelp } from './ConnectionHelp';
import { describeConnection } from './describeConnection';
import { selectNoticeFailure } from './FailureNotice';
import { AppText } from '../ui/AppText';
import { GradientBackground } from '../ui/GradientBackground';

/** The connected model, or why there is none. */
export function DeviceCard(): ReactElement {
  const background = useSettingsStore((state) => state.settings.background);
  const { title, message } = useDeviceStore(useShallow(describeConnection));
  const isReconnectInNotice = useDeviceStore(
    (state) => state.status === 'error' && selectNoticeFailure(state) !== null,
  );
  return (
    <GradientBackground background={background} style={styles.card}>
      <View accessible aria-live="polite">
        <AppText variant="display" isFixedSize adjustsFontSizeToFit>
          {title}
        </AppText>
        <AppText variant="label" color="textSecondary">
          {message}
        </AppText>
      </View>
      {!isReconnectInNotice && <ConnectionHelp />}
    </GradientBackground>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: SPACING.lg, borderRadius: RADIUS.xl },
});
