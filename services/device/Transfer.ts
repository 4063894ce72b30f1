import type { Bank, BankContent } from '@/domain/bank';

import type { BankRepository } from '../BankRepository';
import type { DeviceSession } from './DeviceSession';
import { TransferCancelledError } from './errors';

export interface TransferStep {
  readonly phase: 'reading' | 'saving' | 'writing';
  readonly completedCount: number;
  readonly totalCount: number;
}

export interface TransferStorage {
  readonly bankRepository: BankRepository;
  /** Resolves once `content` is committed as a bank with source `device`. */
  saveBackup(name: string, content: BankContent): Promise<Bank>;
}

/** What a transfer has done to the device so far. Failure messages are derived from it. */
export interface WriteLog {
  hasStarted: boolean;
  /** Slots that are verified to hold their new block. */
  sentCount: number;
  totalCount: number;
  /** The slot whose write has started and is not verified. */
  unverifiedIndex: number | null;
}

/** The context of one run of reads and writes. */
export class Transfer {
  readonly writeLog: WriteLog = {
    hasStarted: false,
    sentCount: 0,
    totalCount: 0,
    unverifiedIndex: null,
  };
  /** The latest safety backup that this transfer committed. */
  safetyBackup: Bank | null = null;
  private isCancelled = false;

  constructor(
    readonly session: DeviceSession,
    readonly storage: TransferStorage,
    private readonly onStep?: (step: TransferStep) => void,
  ) {}

  /** Takes effect before the next request, but never between a write and its read-back. */
  cancel(): void {
    this.isCancelled = true;
  }

  throwIfCancelled(): void {
    if (this.isCancelled) throw new TransferCancelledError();
  }

  /** Reports the work that starts now. Throws `TransferCancelledError` after `cancel`. */
  beginStep(step: TransferStep): void {
    this.throwIfCancelled();
    this.onStep?.(step);
  }
}
