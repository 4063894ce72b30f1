import type { Unsubscribe } from '@/services/Unsubscribe';

// The protocol is restated here without importing formats/, so the fake cannot share a bug with it.
const HEADER = [0xf0, 0x00, 0x20, 0x32, 0x00, 0x01, 0x0a];
const SYSEX_END = 0xf7;
const CLOCK_BYTE = 0xf8;
const WRITE_COMMAND = 0x78;
const ACKNOWLEDGEMENT = [0x01, 0x00, 0x00];
const REFUSAL = [0x01, 0x00, 0x01];
const BLOCK_LENGTH = 112;
/** Low nibble of the first pitch: changing it leaves the block valid. */
const FIRST_PITCH_OFFSET = 3;
const LATE_REPLY_DELAY_MS = 4000;

/** Marker 1, a pool of 16 Cs, 16 steps, gate mask cleared and rest mask set. */
const EMPTY_BLOCK = Uint8Array.from([
  ...[0x00, 0x01],
  ...Array.from({ length: 16 }, () => [0x01, 0x08]).flat(),
  ...new Array<number>(64).fill(0),
  ...[0x00, 0x00, 0x01, 0x00, 0x00, 0x00],
  ...[0x00, 0x00, 0x00, 0x00, 0x0f, 0x0f, 0x0f, 0x0f],
]);

export interface FakeTd3Options {
  readonly productName: string;
  /** Defaults to `productName`. */
  readonly portName?: string;
  /** For example "2.0.1". */
  readonly firmware: string;
  /** 1..16, or null for a device that does not answer the configuration request. */
  readonly inputChannel: number | null;
  readonly accentThreshold: number;
  readonly readDelayMs: number;
  readonly writeDelayMs: number;
  /** Replies are split into chunks of at most this many bytes. */
  readonly chunkLength: number;
  /** Emits `F8` after every chunk. */
  readonly sendsClock: boolean;
}

const DEFAULT_OPTIONS: FakeTd3Options = {
  productName: 'TD-3',
  firmware: '1.3.7',
  inputChannel: 1,
  accentThreshold: 95,
  readDelayMs: 0,
  writeDelayMs: 0,
  chunkLength: 256,
  sendsClock: false,
};

export type FakeTd3Fault =
  /** Executes the request and sends no reply. */
  | 'lostReply'
  /** Executes the request and replies after 4 s. Later replies queue behind it. */
  | 'lateReply'
  /** Removes the last 40% of the reply's data and keeps the closing `F7`. */
  | 'shortReply'
  /** Sets the reply's last data byte to `7F`. */
  | 'corruptReply'
  /** Changes one pitch of the block that is read or written. No validation can detect it. */
  | 'alteredBlock'
  /** Does not execute the request and replies `01 00 01`. */
  | 'refusal';

type BytesListener = (bytes: Uint8Array) => void;

/** A TD-3 that stores 64 raw blocks and answers SysEx requests in order. */
export class FakeTd3 {
  private options: FakeTd3Options;
  private readonly blocks = Array.from({ length: 64 }, () => EMPTY_BLOCK.slice());
  private readonly inputListeners = new Set<BytesListener>();
  private readonly outputListeners = new Set<BytesListener>();
  private remainingReplyCount: number | null = null;
  private nextFault: FakeTd3Fault | null = null;
  private replyQueue = Promise.resolve();

  constructor(options: Partial<FakeTd3Options> = {}) {
    this.options = { ...DEFAULT_OPTIONS, ...options };
  }

  get portName(): string {
    return this.options.portName ?? this.options.productName;
  }

  updateOptions(changes: Partial<FakeTd3Options>): void {
    this.options = { ...this.options, ...changes };
  }

  getPatternBlock(patternIndex: number): Uint8Array {
    return this.blocks[patternIndex].slice();
  }

  setPatternBlock(patternIndex: number, bytes: ArrayLike<number>): void {
    this.blocks[patternIndex] = Uint8Array.from(bytes);
  }

  /** Ignores every request after `replyCount` more replies. Null removes the limit. */
  setReplyLimit(replyCount: number | null): void {
    this.remainingReplyCount = replyCount;
  }

  /** Applies `fault` to the next request only. Null removes a fault that has not occurred yet. */
  injectFault(fault: FakeTd3Fault | null): void {
    this.nextFault = fault;
  }

  /** Calls `listener` with each message from the app, before the device handles it. */
  subscribeToInput(listener: BytesListener): Unsubscribe {
    this.inputListeners.add(listener);
    return () => this.inputListeners.delete(listener);
  }

  /** Calls `listener` with each chunk that the device emits. */
  subscribeToOutput(listener: BytesListener): Unsubscribe {
    this.outputListeners.add(listener);
    return () => this.outputListeners.delete(listener);
  }

  receiveMessage(message: Uint8Array): void {
    this.inputListeners.forEach((listener) => listener(message));
    const isRequest = HEADER.every((byte, index) => message[index] === byte);
    if (!isRequest || this.remainingReplyCount === 0) return;

    const fault = this.nextFault;
    this.nextFault = null;
    const [command, ...data] = message.subarray(HEADER.length, -1);
    const reply = fault === 'refusal' ? REFUSAL : this.executeCommand(command, data, fault);
    if (reply === null || fault === 'lostReply') return;

    if (this.remainingReplyCount !== null) this.remainingReplyCount--;
    const { readDelayMs, writeDelayMs } = this.options;
    const delayMs = command === WRITE_COMMAND ? writeDelayMs : readDelayMs;
    this.enqueueReply(
      damageReply(reply, fault),
      fault === 'lateReply' ? LATE_REPLY_DELAY_MS : delayMs,
    );
  }

  /** Returns the reply's command and data, or null if the device does not answer `command`. */
  private executeCommand(
    command: number,
    data: number[],
    fault: FakeTd3Fault | null,
  ): number[] | null {
    const { productName, firmware, inputChannel, accentThreshold } = this.options;
    const [group, slot, ...block] = data;
    const patternIndex = group < 4 && slot < 16 ? group * 16 + slot : null;
    switch (command) {
      case 0x06:
        return [0x07, ...Array.from(productName, (letter) => letter.charCodeAt(0)), 0x00];
      case 0x08:
        return [0x09, 0x00, ...firmware.split('.').map(Number)];
      case 0x75:
        if (inputChannel === null) return null;
        return [0x76, 0x00, inputChannel - 1, 0x0c, 2, 2, 0, 1, 0, 0, accentThreshold];
      case 0x77:
        if (patternIndex === null) return REFUSAL;
        return [0x78, group, slot, ...damageBlock([...this.blocks[patternIndex]], fault)];
      case WRITE_COMMAND:
        if (patternIndex === null || block.length !== BLOCK_LENGTH) return REFUSAL;
        this.setPatternBlock(patternIndex, damageBlock(block, fault));
        return ACKNOWLEDGEMENT;
      default:
        return null;
    }
  }

  private enqueueReply(reply: number[], delayMs: number): void {
    this.replyQueue = this.replyQueue.then(async () => {
      if (delayMs > 0) await new Promise<void>((resolve) => setTimeout(resolve, delayMs));
      this.emitMessage([...HEADER, ...reply, SYSEX_END]);
    });
  }

  private emitMessage(message: number[]): void {
    const { chunkLength, sendsClock } = this.options;
    for (let offset = 0; offset < message.length; offset += chunkLength) {
      const chunk = message.slice(offset, offset + chunkLength);
      if (sendsClock) chunk.push(CLOCK_BYTE);
      this.outputListeners.forEach((listener) => listener(Uint8Array.from(chunk)));
    }
  }
}

function damageBlock(block: number[], fault: FakeTd3Fault | null): number[] {
  if (fault !== 'alteredBlock') return block;
  return block.map((byte, offset) => (offset === FIRST_PITCH_OFFSET ? byte ^ 1 : byte));
}

function damageReply(reply: number[], fault: FakeTd3Fault | null): number[] {
  if (fault === 'shortReply') return reply.slice(0, Math.ceil(reply.length * 0.6));
  if (fault === 'corruptReply') return [...reply.slice(0, -1), 0x7f];
  return reply;
}
