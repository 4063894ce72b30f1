import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import { formatPatternAddress } from '@/domain/pattern';
import { useEditorStore } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';

import { toolStyles } from './ToolButton';

function usePatternTitle(): { address: string; bankName: string } {
  return {
    address: useEditorStore((state) => formatPatternAddress(state.patternIndex)),
    bankName: useEditorStore((state) => state.bank.name),
  };
}

export function PatternTitle(): ReactElement {
  const { address, bankName } = usePatternTitle();
  return (
    <View style={styles.title}>
      <AppText role="heading" variant="title" font="monoBold" isFixedSize style={styles.address}>
        {address}
      </AppText>
      <AppText variant="label" color="textSecondary" isFixedSize style={styles.bankName}>
        {bankName}
      </AppText>
    </View>
  );
}

/** The title and the three selectors, folded into one button on short views. */
export function PatternButton({ onPress }: { readonly onPress: () => void }): ReactElement {
  const { colors } = useTheme();
  const { address, bankName } = usePatternTitle();
  const isLocked = useEditorStore((state) => state.isLocked);
  return (
    <Touchable
      label={`Pattern ${address} of ${bankName}`}
      accessibilityHint="Chooses another pattern"
      disabled={isLocked}
      style={[
        toolStyles.card,
        styles.button,
        { backgroundColor: colors.control, borderColor: colors.border },
      ]}
      onPress={onPress}
    >
      <View style={styles.buttonText}>
        <AppText font="monoBold" isFixedSize adjustsFontSizeToFit style={styles.buttonAddress}>
          {address}
        </AppText>
        <AppText color="textSecondary" isFixedSize style={styles.buttonBankName}>
          {bankName}
        </AppText>
      </View>
      <Icon name="chevron-down" size={14} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: SPACING.xs,
  },
  address: { flexShrink: 0, fontSize: 26, letterSpacing: -1 },
  bankName: { flex: 1, marginTop: 2 },
  button: { flexDirection: 'row', paddingLeft: SPACING.sm, paddingRight: SPACING.xs },
  buttonText: { flex: 1 },
  buttonAddress: { fontSize: 16, lineHeight: 20, letterSpacing: -0.8 },
  buttonBankName: { fontSize: 10.5, lineHeight: 13 },
});
