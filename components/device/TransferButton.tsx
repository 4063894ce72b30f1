import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { useDeviceStore } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';

import { useIsNarrowColumn } from './useIsNarrowColumn';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface TransferButtonProps {
  readonly icon: IconName;
  readonly title: string;
  readonly subtitle: string;
  readonly shortSubtitle?: string;
  readonly onPress: () => void;
}

/** A large button that is enabled while a device is connected and idle, and else only outlined. */
export function TransferButton({
  icon,
  title,
  subtitle,
  shortSubtitle = subtitle,
  onPress,
}: TransferButtonProps): ReactElement {
  const { colors } = useTheme();
  const isConnected = useDeviceStore((state) => state.status === 'connected');
  const isCompact = useIsNarrowColumn();
  return (
    <Touchable
      label={title}
      accessibilityHint={subtitle}
      disabled={!isConnected}
      isDimmed={false}
      style={[
        styles.button,
        isCompact && styles.compactButton,
        isConnected ? { backgroundColor: colors.surface } : { borderColor: colors.border },
      ]}
      onPress={onPress}
    >
      <View style={[styles.icon, { backgroundColor: colors.control }]}>
        <Icon name={icon} size={18} color={isConnected ? 'tint' : 'textSecondary'} />
      </View>
      <AppText
        variant={isCompact ? 'caption' : 'label'}
        font="semibold"
        color={isConnected ? 'text' : 'textSecondary'}
        isFixedSize
        numberOfLines={2}
      >
        {title}
      </AppText>
      <AppText variant="caption" color="textSecondary" isFixedSize>
        {isCompact ? shortSubtitle : subtitle}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    padding: SPACING.md,
    paddingRight: 2,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  compactButton: { alignItems: 'center', paddingLeft: 2 },
  icon: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.round,
  },
});
