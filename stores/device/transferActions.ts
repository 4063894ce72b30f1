import type { Bank } from '@/domain/bank';
import { formatPatternAddress, PATTERN_COUNT } from '@/domain/pattern';
import { encodePatternBlock } from '@/formats/patternBlock';
import { backUpDevice, readBankContent } from '@/services/device/backup';
import { formatPatternCount } from '@/services/device/describeFailure';
import { executeBankSend, planBankSend, type BankSendPlan } from '@/services/device/sendBank';
import { writeBlocksSafely } from '@/services/device/writeBlocks';

import type { DeviceContext } from './DeviceContext';
import type { TransferActions } from './deviceState';
import type { SendRecovery } from './SendRecovery';
import type { TransferRunner } from './TransferRunner';

export function createTransferActions(
  { editorStore, setData, showToast }: DeviceContext,
  runner: TransferRunner,
  recovery: SendRecovery,
): TransferActions {
  function backUpBank(name: string): Promise<void> {
    return runner.runReportedTransfer({
      kind: 'backup',
      task: (transfer) => backUpDevice(transfer, name),
      retry: () => void backUpBank(name),
      onSuccess: (bank) =>
        showToast({
          tone: 'success',
          message: `Saved “${bank.name}”`,
          detail: `All ${PATTERN_COUNT} patterns are on this phone.`,
        }),
    });
  }

  function sendPattern(bank: Bank, patternIndex: number): Promise<void> {
    const block = encodePatternBlock(bank.patterns[patternIndex]);
    const address = formatPatternAddress(patternIndex);
    return runner.runReportedTransfer({
      kind: 'sendPattern',
      task: async (transfer) => {
        await writeBlocksSafely(transfer, [{ patternIndex, block }]);
        return transfer;
      },
      retry: () => {
        // The failure notice outlives a change of working bank.
        const workingBank = editorStore.getState().bank;
        void sendPattern(workingBank.id === bank.id ? workingBank : bank, patternIndex);
      },
      onSuccess: ({ writeLog, safetyBackup }) => {
        const backupText = safetyBackup ? ` ${describeBackup(safetyBackup)}` : '';
        showToast({
          tone: 'success',
          message: writeLog.hasStarted ? `Sent to ${address}` : `${address} is up to date`,
          detail: `Select ${address} on the TD-3 to play it.${backupText}`,
        });
        recovery.handlePatternWrite();
      },
    });
  }

  function prepareBankSend(bank: Bank, onPrepared: (plan: BankSendPlan) => void): Promise<void> {
    return runner.runReportedTransfer({
      kind: 'read',
      task: (transfer) => planBankSend(transfer, bank),
      onSuccess: (plan) => {
        if (plan.writes.length > 0) return onPrepared(plan);
        showToast({
          tone: 'success',
          message: `The device already holds “${bank.name}”`,
          detail: 'There is nothing to send.',
        });
      },
    });
  }

  function sendBank(plan: BankSendPlan): Promise<void> {
    return runner.runReportedTransfer({
      kind: 'sendBank',
      session: plan.session,
      task: async (transfer) => {
        const backup = await executeBankSend(transfer, plan, (send) => recovery.publishOffer(send));
        return { backup, laterBackup: transfer.safetyBackup };
      },
      onSuccess: ({ backup, laterBackup }) => {
        // A slot that changed after the plan's read is in a second backup only.
        const laterText =
          laterBackup && laterBackup !== backup
            ? ` Changes made on the device since are saved as “${laterBackup.name}”.`
            : '';
        showToast({
          tone: 'success',
          message: `Sent ${formatPatternCount(plan.writes.length)} to the device`,
          detail: describeBackup(backup) + laterText,
        });
      },
    });
  }

  return {
    backUpBank,
    readDeviceBank: () => runner.runTransfer({ kind: 'read', task: readBankContent }),
    sendPattern: () =>
      sendPattern(editorStore.getState().bank, editorStore.getState().patternIndex),
    prepareBankSend,
    sendBank,
    cancelTransfer: () => runner.cancelTransfer(),
    dismissFailure: () => setData({ failure: null }),
  };
}

export function describeBackup(backup: Bank): string {
  return `The earlier patterns are saved as “${backup.name}”.`;
}
