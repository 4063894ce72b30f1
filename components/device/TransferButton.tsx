import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { useRootSize } from '@/hooks/useRootSize';
import { useDeviceStore } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** In a narrower column, three buttons cannot hold their full text on one line. */
const MIN_FULL_TEXT_WIDTH = 380;

interface TransferButtonProps {
  readonly icon: IconName;
  readonly title: string;
  readonly subtitle: string;
  readonly shortSubtitle?: string;
  readonly onPress: () => void;
}

/** A large button that is enabled while a device is connected and idle. */
export function TransferButton({
  icon,
  title,
  subtitle,
  shortSubtitle = subtitle,
  onPress,
}: TransferButtonProps): ReactElement {
  const { colors } = useTheme();
  const isConnected = useDeviceStore((state) => state.status === 'connected');
  const { width, isWide, isShort } = useRootSize();
  const isCompact = isShort || (isWide ? width / 2 : width) < MIN_FULL_TEXT_WIDTH;
  return (
    <Touchable
      label={title}
      accessibilityHint={subtitle}
      disabled={!isConnected}
      style={[
        styles.button,
        isCompact && styles.compactButton,
        { backgroundColor: colors.surface },
      ]}
      onPress={onPress}
    >
      <View style={[styles.icon, { backgroundColor: colors.control }]}>
        <Icon name={icon} size={18} color="tint" />
      </View>
      <AppText
        variant={isCompact ? 'caption' : 'label'}
        font="semibold"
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
  button: { flex: 1, padding: SPACING.md, paddingRight: SPACING.xs, borderRadius: RADIUS.lg },
  compactButton: { alignItems: 'center', paddingLeft: SPACING.xs },
  icon: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.round,
  },
});
