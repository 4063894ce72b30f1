import { DeviceError } from './errors';
import type { DeviceIdentity } from './identifyDevice';
import type { Td3Client } from './Td3Client';

/** One connection to an identified device. It ends when its ports close. */
export class DeviceSession {
  /** The last verified write to each pattern index. */
  readonly writtenBlocks = new Map<number, Uint8Array>();
  private queueTail: Promise<unknown> = Promise.resolve();

  constructor(
    readonly client: Td3Client,
    readonly identity: DeviceIdentity,
    private readonly onResponsivenessChange: (isResponsive: boolean) => void,
  ) {}

  /** Runs `task` after all earlier tasks, so that requests of two transfers never interleave. */
  enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.queueTail.then(task);
    this.queueTail = result.catch((error) => this.handleTaskError(error));
    return result;
  }

  /** After a missing reply, reports the device as unresponsive until it sends its product name. */
  private async handleTaskError(error: unknown): Promise<void> {
    const isReplyMissing =
      error instanceof DeviceError && ['timeout', 'disconnected'].includes(error.reason);
    if (!isReplyMissing) return;

    this.onResponsivenessChange(false);
    await this.client.readProductName().then(
      () => this.onResponsivenessChange(true),
      () => this.onResponsivenessChange(false),
    );
  }
}
