import {
  decodeReply,
  encodeConfigurationRequest,
  encodeFirmwareRequest,
  encodePatternMessage,
  encodePatternRequest,
  encodeProductNameRequest,
  type DeviceConfiguration,
  type Reply,
} from '@/formats/sysex';
import { SysexParser } from '@/formats/sysexParser';

import type { MidiPort } from '../MidiPort';
import type { Unsubscribe } from '../Unsubscribe';
import { DeviceError } from './errors';
import { startTimeout } from './startTimeout';

export const REPLY_TIMEOUT_MS = 3000;
/** The configuration is optional, so a device that omits it must not delay the connection. */
const CONFIGURATION_TIMEOUT_MS = 1000;

type ReplyOfType<Type> = Extract<Reply, { type: Type }>;

interface Request<Type extends Reply['type']> {
  readonly message: Uint8Array;
  readonly replyType: Type;
  readonly isMatch?: (reply: ReplyOfType<Type>) => boolean;
  readonly timeoutMs?: number;
}

interface PendingRequest {
  handleReply(reply: Reply): void;
  fail(error: DeviceError): void;
}

/** Request and reply over the open ports, one request at a time. Rejects with `DeviceError`. */
export class Td3Client {
  /** False while a reply to an earlier request could still arrive. */
  isSynchronized = false;
  private readonly parser = new SysexParser();
  private readonly unsubscribe: Unsubscribe;
  private pendingRequest: PendingRequest | null = null;
  private isClosed = false;

  constructor(private readonly midiPort: MidiPort) {
    this.unsubscribe = midiPort.addListener('message', (chunk) => {
      for (const message of this.parser.parseChunk(chunk)) {
        const reply = decodeReply(message);
        if (reply !== null) this.pendingRequest?.handleReply(reply);
      }
    });
  }

  /**
   * Also resynchronizes: the device answers in order, so every stale reply precedes the product
   * name and is discarded. Otherwise a late acknowledgement would confirm the wrong write.
   */
  async readProductName(): Promise<string> {
    this.isSynchronized = false;
    const reply = await this.exchange({
      message: encodeProductNameRequest(),
      replyType: 'productName',
    });
    this.isSynchronized = true;
    return reply.productName;
  }

  async readFirmwareVersion(): Promise<string> {
    const reply = await this.request({ message: encodeFirmwareRequest(), replyType: 'firmware' });
    return reply.version;
  }

  readConfiguration(): Promise<DeviceConfiguration> {
    return this.request({
      message: encodeConfigurationRequest(),
      replyType: 'configuration',
      timeoutMs: CONFIGURATION_TIMEOUT_MS,
    });
  }

  async readBlock(patternIndex: number): Promise<Uint8Array> {
    const { block } = await this.request({
      message: encodePatternRequest(patternIndex),
      replyType: 'pattern',
      isMatch: (reply) => reply.patternIndex === patternIndex,
    });
    return block;
  }

  /** Resolves on the acknowledgement. Only `writeBlocksSafely` calls this. */
  async writeBlock(patternIndex: number, block: Uint8Array): Promise<void> {
    await this.request({
      message: encodePatternMessage(patternIndex, block),
      replyType: 'acknowledgement',
    });
  }

  /** Rejects the pending request and every later one. */
  close(): void {
    this.isClosed = true;
    this.unsubscribe();
    this.pendingRequest?.fail(new DeviceError('disconnected', 'The ports closed before the reply'));
  }

  private async request<Type extends Reply['type']>(
    request: Request<Type>,
  ): Promise<ReplyOfType<Type>> {
    if (!this.isSynchronized) await this.readProductName();
    return this.exchange(request);
  }

  private exchange<Type extends Reply['type']>({
    message,
    replyType,
    isMatch = () => true,
    timeoutMs = REPLY_TIMEOUT_MS,
  }: Request<Type>): Promise<ReplyOfType<Type>> {
    return new Promise((resolve, reject) => {
      if (this.isClosed) throw new DeviceError('disconnected', 'The ports are closed');
      if (this.pendingRequest !== null) throw new Error('Another request is pending');

      const isExpected = (reply: Reply): reply is ReplyOfType<Type> =>
        reply.type === replyType && isMatch(reply as ReplyOfType<Type>);
      const cancelTimeout = startTimeout(timeoutMs, () =>
        fail(new DeviceError('timeout', `No ${replyType} reply within ${timeoutMs} ms`)),
      );
      const finish = (): void => {
        cancelTimeout();
        this.pendingRequest = null;
      };
      const fail = (error: DeviceError): void => {
        if (this.pendingRequest !== pendingRequest) return;
        finish();
        this.isSynchronized = false;
        reject(error);
      };
      const handleReply = (reply: Reply): void => {
        if (isExpected(reply)) {
          finish();
          resolve(reply);
        } else if (this.isSynchronized && reply.type === 'refusal') {
          fail(new DeviceError('refused', `Error status instead of the ${replyType} reply`));
        } else if (this.isSynchronized && reply.type === 'malformed') {
          fail(new DeviceError('invalidReply', `Malformed data instead of the ${replyType} reply`));
        }
      };

      const pendingRequest: PendingRequest = { handleReply, fail };
      this.pendingRequest = pendingRequest;
      this.midiPort
        .send(message)
        .catch((cause) => fail(new DeviceError('disconnected', 'MidiPort.send failed', { cause })));
    });
  }
}
