import type { DeviceSession } from './DeviceSession';
import { Transfer, type TransferStorage } from './Transfer';
import { writeBlocksSafely } from './writeBlocks';

/** Every write is persistent, so a burst of edits becomes one write. */
export const LIVE_SEND_DEBOUNCE_MS = 140;

export interface LiveSenderListener {
  onSent(transfer: Transfer): void;
  /** `unsentIndexes` lists every address whose last edit is not verified on the device. */
  onFailure(error: unknown, transfer: Transfer, unsentIndexes: number[]): void;
}

/** Writes edits to one session's device in the background, debounced per address. */
export class LiveSender {
  /** The last edit of each pattern index, until it is verified or reported. */
  private readonly unsentBlocks = new Map<number, Uint8Array>();
  private readonly debounceTimers = new Map<number, ReturnType<typeof setTimeout>>();

  constructor(
    private readonly session: DeviceSession,
    private readonly storage: TransferStorage,
    private readonly listener: LiveSenderListener,
  ) {}

  scheduleWrite(patternIndex: number, block: Uint8Array): void {
    this.unsentBlocks.set(patternIndex, block);
    clearTimeout(this.debounceTimers.get(patternIndex));
    this.debounceTimers.set(
      patternIndex,
      setTimeout(() => this.enqueueWrite(patternIndex), LIVE_SEND_DEBOUNCE_MS),
    );
  }

  /** Enqueues the debounced writes now, so that they precede the session's next task. */
  flush(): void {
    [...this.debounceTimers.keys()].forEach((patternIndex) => this.enqueueWrite(patternIndex));
  }

  /** Drops the edits that have not started to be written. */
  discardEdits(): void {
    this.debounceTimers.forEach((timer) => clearTimeout(timer));
    this.debounceTimers.clear();
    this.unsentBlocks.clear();
  }

  private enqueueWrite(patternIndex: number): void {
    clearTimeout(this.debounceTimers.get(patternIndex));
    this.debounceTimers.delete(patternIndex);
    // `writeLastEdit` reports its error. It rethrows only for the session to resynchronize.
    this.session.enqueueTask(() => this.writeLastEdit(patternIndex)).catch(() => undefined);
  }

  private async writeLastEdit(patternIndex: number): Promise<void> {
    const block = this.unsentBlocks.get(patternIndex);
    if (block === undefined) return;

    const transfer = new Transfer(this.session, this.storage);
    try {
      await writeBlocksSafely(transfer, [{ patternIndex, block }]);
    } catch (error) {
      const unsentIndexes = [...this.unsentBlocks.keys()].sort((first, second) => first - second);
      this.discardEdits();
      if (unsentIndexes.length > 0) this.listener.onFailure(error, transfer, unsentIndexes);
      throw error;
    }
    if (this.unsentBlocks.get(patternIndex) === block) this.unsentBlocks.delete(patternIndex);
    this.listener.onSent(transfer);
  }
}
