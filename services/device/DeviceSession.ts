import { DeviceError } from './errors';
import type { DeviceIdentity } from './identifyDevice';
import type { Td3Client } from './Td3Client';

/** One connection to an identified device. It ends when its ports close. */
export class DeviceSession {
  /** The last block sent to each pattern index. Overwriting it needs no safety backup. */
  readonly writtenBlocks = new Map<number, Uint8Array>();
  private queueTail: Promise<unknown> = Promise.resolve();
  private isResponsive = true;

  constructor(
    readonly client: Td3Client,
    readonly identity: DeviceIdentity,
    private readonly onResponsivenessChange: (isResponsive: boolean) => void,
  ) {}

  /** Runs `task` after all earlier tasks, so that requests of two transfers never interleave. */
  enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.queueTail.then(task);
    this.queueTail = result.then(
      () => this.handleTaskSuccess(),
      (error) => this.handleTaskError(error),
    );
    return result;
  }

  /** A task that made no request says nothing about the device. */
  private handleTaskSuccess(): void {
    if (this.client.isSynchronized) this.setResponsive(true);
  }

  /** After a missing reply, reports the device as unresponsive until it sends its product name. */
  private async handleTaskError(error: unknown): Promise<void> {
    const isReplyMissing =
      error instanceof DeviceError && ['timeout', 'disconnected'].includes(error.reason);
    if (!isReplyMissing) return;

    this.setResponsive(false);
    await this.client.readProductName().then(
      () => this.setResponsive(true),
      () => this.setResponsive(false),
    );
  }

  private setResponsive(isResponsive: boolean): void {
    if (isResponsive === this.isResponsive) return;
    this.isResponsive = isResponsive;
    this.onResponsivenessChange(isResponsive);
  }
}
