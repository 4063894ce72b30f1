import { readAllBlocks } from '@/services/device/backup';
import { describeFailure } from '@/services/device/describeFailure';
import { DeviceChangedError } from '@/services/device/errors';
import {
  canRecoverSend,
  loadInterruptedSend,
  recoverSend,
  type InterruptedSend,
  type RecoveryKind,
} from '@/services/device/interruptedSend';
import { Transfer } from '@/services/device/Transfer';

import type { DeviceContext } from './DeviceContext';
import type { TransferRunner } from './TransferRunner';

/** Keeps the Resume and Restore offers true, and carries them out. */
export class SendRecovery {
  constructor(
    private readonly context: DeviceContext,
    private readonly runner: TransferRunner,
  ) {}

  publishOffer(send: InterruptedSend | null, canRecover = true): void {
    this.context.setData({
      interruptedSend: send && { bankName: send.bankName, backupName: send.backupName, canRecover },
    });
  }

  /** Publishes the stored send record. If storage fails, the next connection loads it again. */
  async refreshOffer(): Promise<void> {
    await loadInterruptedSend(this.context.storage.bankRepository).then(
      (send) => this.publishOffer(send),
      () => undefined,
    );
  }

  /** Compares the device with the send record, in the background. */
  verifyOffer(): void {
    const { connection, storage } = this.context;
    const { session } = connection.state;
    session
      ?.enqueueTask(async () => {
        const send = await loadInterruptedSend(storage.bankRepository);
        if (send === null) return this.publishOffer(null);
        const blocks = await readAllBlocks(new Transfer(session, storage));
        // Reloaded, because the user can dismiss the offer while the device is read.
        const currentSend = await loadInterruptedSend(storage.bankRepository);
        this.publishOffer(currentSend, canRecoverSend(send, blocks));
      })
      // An unverified offer is safe: `recoverSend` repeats the comparison before it writes.
      .catch(() => undefined);
  }

  /** Call after a single pattern was written, which can invalidate the offer. */
  handlePatternWrite(): void {
    if (this.context.getData().interruptedSend?.canRecover) this.verifyOffer();
  }

  /** Removes the offer if its send record is gone: deleting the backup deletes the record. */
  async removeStaleOffer(): Promise<void> {
    if (this.context.getData().interruptedSend === null) return;
    await loadInterruptedSend(this.context.storage.bankRepository).then(
      (send) => {
        if (send === null) this.publishOffer(null);
      },
      () => undefined,
    );
  }

  async recover(kind: RecoveryKind): Promise<void> {
    const { connection, showToast } = this.context;
    if (connection.state.status === 'error') await connection.reconnect();
    await this.runner.runReportedTransfer({
      kind,
      task: (transfer) => this.recoverStoredSend(transfer, kind),
      onSuccess: (send) => {
        if (send === null) {
          showToast({ tone: 'error', message: 'The backup was deleted. Nothing was changed.' });
        } else if (kind === 'resume') {
          showToast({ tone: 'success', message: `Sent “${send.bankName}” to the device` });
        } else {
          showToast({ tone: 'success', message: `Restored “${send.backupName}” to the device` });
        }
      },
    });
  }

  async dismissOffer(): Promise<void> {
    const { storage, setData, showToast } = this.context;
    try {
      await storage.bankRepository.saveSendRecord(null);
      setData({ interruptedSend: null, failure: null });
    } catch (error) {
      showToast({ tone: 'error', ...describeFailure(error) });
    }
  }

  private async recoverStoredSend(
    transfer: Transfer,
    kind: RecoveryKind,
  ): Promise<InterruptedSend | null> {
    const send = await loadInterruptedSend(this.context.storage.bankRepository);
    try {
      if (send !== null) await recoverSend(transfer, send, kind);
    } catch (error) {
      if (error instanceof DeviceChangedError) this.publishOffer(send, false);
      throw error;
    }
    this.publishOffer(null);
    return send;
  }
}
