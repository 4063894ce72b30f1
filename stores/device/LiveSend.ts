import { formatPatternAddress } from '@/domain/pattern';
import { areBlocksEqual, encodePatternBlock } from '@/formats/patternBlock';
import { describeFailure } from '@/services/device/describeFailure';
import type { DeviceSession } from '@/services/device/DeviceSession';
import { LiveSender } from '@/services/device/LiveSender';
import type { Transfer } from '@/services/device/Transfer';
import type { Unsubscribe } from '@/services/Unsubscribe';

import type { DeviceContext } from './DeviceContext';
import { describeBackup } from './transferActions';
import type { EditorState } from '../editorStore';

/** Passes the editor's edits to the current session's `LiveSender`, and reports the outcome. */
export class LiveSend {
  private sender: LiveSender | null = null;
  private readonly unsubscribe: Unsubscribe;

  constructor(
    private readonly context: DeviceContext,
    private readonly onPatternWrite: () => void,
  ) {
    this.unsubscribe = context.editorStore.subscribe((state, previousState) =>
      this.handleEditorChange(state, previousState),
    );
  }

  /** Edits that wait for the previous session fail on its closed ports and are reported. */
  setSession(session: DeviceSession | null, isEnabled: boolean): void {
    this.flush();
    if (this.context.getData().isLiveSendEnabled) {
      this.disableWithToast('The TD-3 was disconnected, so your next edits stay on this phone.');
    }
    this.sender =
      session &&
      new LiveSender(session, this.context.storage, {
        onSent: (transfer) => this.handleSent(transfer),
        onFailure: (error, transfer, unsentIndexes) =>
          this.handleFailure(error, transfer, unsentIndexes),
      });
    this.setEnabled(isEnabled);
  }

  setEnabled(isEnabled: boolean): void {
    this.context.setData({ isLiveSendEnabled: isEnabled && this.sender !== null });
  }

  flush(): void {
    this.sender?.flush();
  }

  dispose(): void {
    this.unsubscribe();
    this.sender?.discardEdits();
  }

  private handleEditorChange({ bank, lastEdit }: EditorState, previousState: EditorState): void {
    if (!this.context.getData().isLiveSendEnabled) return;
    const edit = lastEdit === previousState.lastEdit ? null : lastEdit;

    if (bank.id !== previousState.bank.id && !edit?.isBankCopy) {
      this.disableWithToast('You opened another bank. Turn it on again on the Device screen.');
    } else if (edit?.isContentChange) {
      const block = encodePatternBlock(bank.patterns[edit.patternIndex]);
      const previousBlock = encodePatternBlock(previousState.bank.patterns[edit.patternIndex]);
      if (!areBlocksEqual(block, previousBlock))
        this.sender?.scheduleWrite(edit.patternIndex, block);
    }
  }

  /** A user who relies on live send must not miss that it has stopped. */
  private disableWithToast(detail: string): void {
    this.setEnabled(false);
    this.context.showToast({ tone: 'info', message: 'Live send is off', detail });
  }

  private handleSent({ safetyBackup }: Transfer): void {
    this.onPatternWrite();
    if (safetyBackup === null) return;
    this.context.showToast({
      tone: 'info',
      message: 'Device backed up',
      detail: describeBackup(safetyBackup),
    });
  }

  private handleFailure(error: unknown, { writeLog }: Transfer, unsentIndexes: number[]): void {
    const addresses = unsentIndexes.map(formatPatternAddress).join(', ');
    const text = {
      message: describeFailure(error, writeLog).message,
      detail: `Live send is off. Send ${addresses} again to put your last edits on the device.`,
    };
    this.context.showToast({ tone: 'error', ...text });
    this.context.setData({ isLiveSendEnabled: false, failure: { ...text, offersRecovery: false } });
  }
}
