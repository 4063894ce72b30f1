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
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';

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

  function confirmSend(confirmedPlan: BankSendPlan): void {
    closeSheet();
    void sendBank(confirmedPlan);
  }

  return (
    <Sheet
      title={`Send “${plan.bankName}”?`}
      size={hasTwoColumns ? 'large' : 'regular'}
      footer={
        <>
          <Button title="Cancel" onPress={closeSheet} />
          <Button
            title={`Send ${formatPatternCount(changedCount)}`}
            variant={otherCount === 0 ? 'danger' : 'primary'}
            style={styles.confirm}
            onPress={() => confirmSend(plan)}
          />
        </>
      }
    >
      <AppText color="textSecondary">
        {`${changedCount} of ${PATTERN_COUNT} patterns on the device will change. Its current patterns are saved on this phone first.`}
      </AppText>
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
                  onPress={() => confirmSend(omitClearedPatterns(plan))}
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
    </Sheet>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.sm },
  twoColumns: { flexDirection: 'row' },
  column: { flex: 1 },
  action: { flexGrow: 1 },
  confirm: { flex: 1 },
});
