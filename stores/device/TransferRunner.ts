import { PATTERN_COUNT } from '@/domain/pattern';
import { describeFailure, type FailureText } from '@/services/device/describeFailure';
import type { DeviceSession } from '@/services/device/DeviceSession';
import { DeviceError, TransferCancelledError } from '@/services/device/errors';
import { Transfer, type WriteLog } from '@/services/device/Transfer';

import type { DeviceContext } from './DeviceContext';
import type { Progress, TransferKind } from './deviceState';

export interface TransferRequest<Result> {
  readonly kind: TransferKind;
  /** Defaults to the current session. */
  readonly session?: DeviceSession;
  task(transfer: Transfer): Promise<Result>;
}

export interface ReportedTransferRequest<Result> extends TransferRequest<Result> {
  /** Runs after the editor is unlocked. */
  onSuccess(result: Result): void;
  readonly retry?: () => void;
}

interface TransferRunnerListener {
  /** Tasks that this enqueues run ahead of the transfer. */
  readonly onBeforeTransfer: () => void;
  readonly onResumePress: () => void;
}

/** Runs one transfer at a time, with the editor locked and the progress published. */
export class TransferRunner {
  private activeTransfer: Transfer | null = null;

  constructor(
    private readonly context: DeviceContext,
    private readonly listener: TransferRunnerListener,
  ) {}

  /** Rejects with the task's error and reports nothing. */
  async runTransfer<Result>(request: TransferRequest<Result>): Promise<Result> {
    const { connection, storage, editorStore, setData } = this.context;
    const session = request.session ?? connection.state.session;
    if (this.activeTransfer !== null) throw new Error('Another transfer is running');
    if (session === null) throw new DeviceError('disconnected', 'No device is connected');

    const transfer = new Transfer(session, storage, (step) => this.updateProgress(step));
    this.activeTransfer = transfer;
    this.listener.onBeforeTransfer();
    editorStore.getState().setLocked(true);
    setData({ progress: createInitialProgress(request.kind) });
    try {
      return await session.enqueueTask(() => request.task(transfer));
    } finally {
      this.activeTransfer = null;
      editorStore.getState().setLocked(false);
      setData({ progress: null });
    }
  }

  /** Reports a failure to the user. Refuses while another transfer runs. */
  async runReportedTransfer<Result>(request: ReportedTransferRequest<Result>): Promise<void> {
    if (this.activeTransfer !== null) {
      return this.context.showToast({ tone: 'info', message: 'Wait for the transfer to finish' });
    }
    this.context.setData({ failure: null });
    let writeLog: WriteLog | undefined;
    await this.runTransfer({
      ...request,
      task: (transfer) => {
        writeLog = transfer.writeLog;
        return request.task(transfer);
      },
    }).then(request.onSuccess, (error) => this.reportFailure(request, error, writeLog));
  }

  cancelTransfer(): void {
    this.activeTransfer?.cancel();
    this.updateProgress({ isCancelling: true });
  }

  private updateProgress(changes: Partial<Progress>): void {
    const { progress } = this.context.getData();
    if (progress !== null) this.context.setData({ progress: { ...progress, ...changes } });
  }

  private reportFailure(
    { kind, retry }: Pick<ReportedTransferRequest<unknown>, 'kind' | 'retry'>,
    error: unknown,
    writeLog: WriteLog | undefined,
  ): void {
    const { getData, setData, showToast } = this.context;
    const ownText = describeFailure(error, writeLog);
    const hasWritten = writeLog?.hasStarted === true;
    if (error instanceof TransferCancelledError && !hasWritten) {
      return showToast({ tone: 'info', ...ownText });
    }

    // Only live send, failing ahead of this transfer, can have set `failure` since its start.
    const liveFailure = getData().failure;
    const text = liveFailure ? combineFailures(liveFailure, ownText, hasWritten) : ownText;

    const concernsSendRecord =
      kind === 'resume' || kind === 'restore' || (kind === 'sendBank' && hasWritten);
    const offersRecovery = concernsSendRecord && getData().interruptedSend?.canRecover === true;
    showToast(
      offersRecovery && kind !== 'restore'
        ? {
            tone: 'error',
            message: text.message,
            detail: 'To undo the send instead, tap Restore on the Device screen.',
            action: { label: 'Resume', onPress: this.listener.onResumePress },
          }
        : { tone: 'error', ...text },
    );
    setData({ failure: { ...text, offersRecovery, retry } });
  }
}

/** Keeps the addresses that live send did not deliver, and the slot that it may have changed. */
function combineFailures(
  liveText: FailureText,
  transferText: FailureText,
  hasWritten: boolean,
): FailureText {
  return hasWritten
    ? { message: transferText.message, detail: liveText.detail }
    : { message: liveText.message, detail: `Your transfer failed too. ${liveText.detail}` };
}

function createInitialProgress(kind: TransferKind): Progress {
  const step =
    kind === 'sendPattern'
      ? ({ phase: 'writing', totalCount: 1 } as const)
      : ({ phase: 'reading', totalCount: PATTERN_COUNT } as const);
  return { kind, ...step, completedCount: 0, isCancelling: false };
}
