import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { PATTERN_COUNT } from '@/domain/pattern';
import { useRootSize } from '@/hooks/useRootSize';
import { useSheets } from '@/hooks/useSheets';
import { useDeviceStore } from '@/hooks/useStores';
import { formatPatternCount } from '@/services/device/describeFailure';
import { omitClearedPatterns, type BankSendPlan } from '@/services/device/sendBank';

import { SlotMap } from './SlotMap';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Notice } from '../ui/Notice';

export function SendBankSheet({ plan }: { readonly plan: BankSendPlan }): ReactElement {
  const { closeSheet } = useSheets();
  const { isShort, isWide } = useRootSize();
  const sendBank = useDeviceStore((state) => state.sendBank);
  const changedCount = plan.writes.length;
  const clearedCount = plan.clearedIndexes.length;
  const otherCount = changedCount - clearedCount;
  // A short view has no height for the warning above the map.
  const hasTwoColumns = isShort && isWide && clearedCount > 0;
  const columnStyle = hasTwoColumns && styles.column;

  function sendOtherPatterns(): void {
    closeSheet();
    void sendBank(omitClearedPatterns(plan));
  }

  return (
    <ConfirmSheet
      title={`Send “${plan.bankName}”?`}
      message={`${changedCount} of ${PATTERN_COUNT} patterns on the device will change. Its current patterns are saved on this phone first.`}
      confirmTitle={`Send ${formatPatternCount(changedCount)}`}
      isDestructive={otherCount === 0}
      size={hasTwoColumns ? 'large' : 'regular'}
      onConfirm={() => void sendBank(plan)}
    >
      <View style={[styles.details, hasTwoColumns && styles.twoColumns]}>
        {clearedCount > 0 && (
          <View style={columnStyle}>
            <Notice
              tone="warning"
              title={`${formatPatternCount(clearedCount)} will be cleared`}
              message="In this bank, the outlined slots are empty or hold only a row of C notes."
            >
              {otherCount > 0 && (
                <Button
                  title={`Send only the other ${otherCount === 1 ? 'one' : otherCount}`}
                  isCompact
                  style={styles.action}
                  onPress={sendOtherPatterns}
                />
              )}
            </Notice>
          </View>
        )}
        <View style={columnStyle}>
          <SlotMap
            changedIndexes={plan.writes.map(({ patternIndex }) => patternIndex)}
            clearedIndexes={plan.clearedIndexes}
          />
        </View>
      </View>
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.sm },
  twoColumns: { flexDirection: 'row' },
  column: { flex: 1 },
  action: { flexGrow: 1 },
});
