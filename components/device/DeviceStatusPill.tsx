import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { RADIUS, SPACING, TOUCH_SIZE } from '@/constants/layout';
import { useDeviceStore } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import type { DeviceStatus } from '@/stores/deviceStore';

import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const PILL_HEIGHT = 34;

const APPEARANCES: Record<DeviceStatus, { text: string; color: ColorName; icon: IconName }> = {
  offline: { text: 'Offline', color: 'textSecondary', icon: 'zap-off' },
  connecting: { text: 'Connecting', color: 'warning', icon: 'loader' },
  connected: { text: 'Connected', color: 'success', icon: 'zap' },
  busy: { text: 'Busy', color: 'warning', icon: 'refresh-cw' },
  error: { text: 'Error', color: 'danger', icon: 'alert-circle' },
  accessDenied: { text: 'MIDI access off', color: 'danger', icon: 'lock' },
};

interface DeviceStatusPillProps {
  /** Not called while MIDI access is off: a press then opens the system settings. */
  readonly onPress?: () => void;
  /** Shows an icon instead of the text. */
  readonly isCompact?: boolean;
}

export function DeviceStatusPill({ onPress, isCompact }: DeviceStatusPillProps): ReactElement {
  const { colors } = useTheme();
  const status = useDeviceStore((state) => state.status);
  const { text, color, icon } = APPEARANCES[status];
  const label = `Device status: ${text}`;
  const isAccessDenied = status === 'accessDenied';
  const handlePress = isAccessDenied ? () => void Linking.openSettings() : onPress;

  const dotStyle =
    status === 'offline'
      ? { borderWidth: 1.5, borderColor: colors[color] }
      : { backgroundColor: colors[color], boxShadow: `0 0 6px ${colors[color]}` };
  const pill = (
    <View
      style={[
        styles.pill,
        !isCompact && styles.labelledPill,
        { backgroundColor: colors.control, borderColor: colors.border },
      ]}
    >
      {isCompact ? (
        <Icon name={icon} size={16} color={color} />
      ) : (
        <>
          <View style={[styles.dot, dotStyle]} />
          <AppText variant="label" font="semibold" isFixedSize>
            {text}
          </AppText>
        </>
      )}
    </View>
  );

  return handlePress ? (
    <Touchable
      testID="device-status"
      label={label}
      accessibilityHint={isAccessDenied ? 'Opens the system settings' : undefined}
      style={styles.touchArea}
      onPress={handlePress}
    >
      {pill}
    </Touchable>
  ) : (
    <View testID="device-status" accessible aria-label={label} style={styles.touchArea}>
      {pill}
    </View>
  );
}

const styles = StyleSheet.create({
  touchArea: {
    minWidth: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pill: {
    minWidth: PILL_HEIGHT,
    height: PILL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 1,
  },
  labelledPill: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
  dot: { width: 9, height: 9, borderRadius: RADIUS.round },
});
