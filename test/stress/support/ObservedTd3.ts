import { FakeTd3, type FakeTd3Fault } from '@/dev/fakes/FakeTd3';
import { formatPatternAddress } from '@/domain/pattern';
import { formatBlock } from '@/test/support/createDeviceHarness';

import type { StorageModel } from './StorageModel';

const COMMAND_OFFSET = 7;
const READ_COMMAND = 0x77;
const WRITE_COMMAND = 0x78;

/** A TD-3 that records every write which destroys a block that the phone does not hold. */
export class ObservedTd3 extends FakeTd3 {
  readonly violations: string[] = [];
  writeCount = 0;
  lastRequestTimeMs = 0;
  scheduledFault: { fault: FakeTd3Fault; remainingRequestCount: number } | null = null;
  /** The app's last write to each slot. Deleting a bank can remove the phone's copy of it. */
  private readonly writtenBlocks = new Map<number, { block: string; deletionCount: number }>();
  /** The app decides after its read. A bank deleted between that read and the write still counts. */
  private readonly blocksSavedAtRead = new Map<number, string | null>();

  constructor(
    private readonly storageModel: StorageModel,
    options: ConstructorParameters<typeof FakeTd3>[0],
  ) {
    super(options);
  }

  override receiveMessage(message: Uint8Array) {
    this.lastRequestTimeMs = Date.now();
    const { scheduledFault } = this;
    const isFaultDue = scheduledFault !== null && --scheduledFault.remainingRequestCount === 0;
    this.injectFault(isFaultDue ? scheduledFault.fault : null);

    const [command, group, slot] = message.subarray(COMMAND_OFFSET);
    if (command !== READ_COMMAND && command !== WRITE_COMMAND) return super.receiveMessage(message);

    const patternIndex = group * 16 + slot;
    const oldBlock = formatBlock(this.getPatternBlock(patternIndex));
    const isSaved = this.isBlockSaved(patternIndex, oldBlock);
    super.receiveMessage(message);
    if (command === READ_COMMAND) {
      this.blocksSavedAtRead.set(patternIndex, isSaved ? oldBlock : null);
      return;
    }

    const block = formatBlock(this.getPatternBlock(patternIndex));
    if (block === oldBlock) return;
    if (!isSaved && this.blocksSavedAtRead.get(patternIndex) !== oldBlock) {
      this.violations.push(`${formatPatternAddress(patternIndex)} was overwritten with no backup`);
    }
    this.writtenBlocks.set(patternIndex, { block, deletionCount: this.storageModel.deletionCount });
    this.writeCount++;
  }

  private isBlockSaved(patternIndex: number, block: string) {
    if (this.storageModel.isBlockBackedUp(patternIndex, block)) return true;
    const write = this.writtenBlocks.get(patternIndex);
    return write?.block === block && write.deletionCount === this.storageModel.deletionCount;
  }
}
