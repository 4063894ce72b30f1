import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PATTERN_COUNT } from '@/domain/pattern';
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
  const sendBank = useDeviceStore((state) => state.sendBank);
  const changedCount = plan.writes.length;
  const clearedCount = plan.clearedIndexes.length;
  const otherCount = changedCount - clearedCount;

  return (
    <ConfirmSheet
      title={`Send “${plan.bankName}”?`}
      message={`${changedCount} of ${PATTERN_COUNT} patterns on the device will change. Its current patterns are saved on this phone first.`}
      confirmTitle={`Send ${formatPatternCount(changedCount)}`}
      isDestructive={otherCount === 0}
      onConfirm={() => void sendBank(plan)}
    >
      {clearedCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatPatternCount(clearedCount)} will be cleared`}
          message="In this bank, the outlined slots are empty or hold only a row of C notes."
        >
          {otherCount > 0 && (
            <Button
              title={`Send only the other ${otherCount === 1 ? 'one' : otherCount}`}
              style={styles.action}
              onPress={() => {
                closeSheet();
                void sendBank(omitClearedPatterns(plan));
              }}
            />
          )}
        </Notice>
      )}
      <SlotMap
        changedIndexes={plan.writes.map(({ patternIndex }) => patternIndex)}
        clearedIndexes={plan.clearedIndexes}
      />
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
