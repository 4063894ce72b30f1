import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/constants/layout';
import type { Bank } from '@/domain/bank';
import { formatPatternAddress, isUnusedPattern } from '@/domain/pattern';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useSheets } from '@/hooks/useSheets';

import { PatternGrid } from './PatternGrid';

/** The grid's width until it is measured. It fits the narrowest phone. */
const INITIAL_GRID_WIDTH = 288;

interface DuplicateSheetProps {
  readonly bank: Bank;
  readonly sourceIndex: number;
  readonly isWorkingBank: boolean;
  readonly onConfirm: (targetIndex: number) => void;
}

function getConfirmTitle(bank: Bank, targetIndex: number | null): string {
  if (targetIndex === null) return 'Choose a slot';
  const verb = isUnusedPattern(bank.patterns[targetIndex]) ? 'Copy to' : 'Replace';
  return `${verb} ${formatPatternAddress(targetIndex)}`;
}

/** Asks for the slot that receives the copy. */
export function DuplicateSheet({
  bank,
  sourceIndex,
  isWorkingBank,
  onConfirm,
}: DuplicateSheetProps): ReactElement {
  const { closeSheet } = useSheets();
  const [targetIndex, setTargetIndex] = useState<number | null>(null);
  const [gridSize, handleGridLayout] = useMeasuredSize();

  const confirm = (): void => {
    if (targetIndex === null) return;
    closeSheet();
    onConfirm(targetIndex);
  };

  return (
    <Sheet
      title={`Duplicate ${formatPatternAddress(sourceIndex)}`}
      size="large"
      footer={
        <>
          <Button title="Cancel" onPress={closeSheet} />
          <Button
            title={getConfirmTitle(bank, targetIndex)}
            variant="primary"
            disabled={targetIndex === null}
            style={styles.confirm}
            onPress={confirm}
          />
        </>
      }
    >
      <AppText variant="label" color="textSecondary">
        Tap the slot for the copy. You can undo it.
        {!isWorkingBank && ` “${bank.name}” becomes your working bank.`}
      </AppText>
      <View style={styles.grid} onLayout={handleGridLayout}>
        <PatternGrid
          patterns={bank.patterns}
          width={gridSize?.width ?? INITIAL_GRID_WIDTH}
          height={0}
          selectedIndex={targetIndex}
          copySourceIndex={sourceIndex}
          onPatternPress={setTargetIndex}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ grid: { marginTop: SPACING.xs }, confirm: { flex: 1 } });
