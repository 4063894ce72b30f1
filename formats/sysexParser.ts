import { SYSEX_END, SYSEX_START } from './sysex';

/** Longer messages are dropped, so a stream without `F7` cannot grow the buffer without limit. */
export const MAX_SYSEX_LENGTH = 1024;

const MIN_STATUS_BYTE = 0x80;
const MIN_REAL_TIME_BYTE = 0xf8;

/** Reassembles SysEx messages from a MIDI byte stream that is split at arbitrary offsets. */
export class SysexParser {
  /** The unfinished message, or null outside a message. */
  private buffer: number[] | null = null;

  /** Returns the messages that `chunk` completes, each from `F0` to `F7`. */
  parseChunk(chunk: Uint8Array): Uint8Array[] {
    const messages: Uint8Array[] = [];
    for (const byte of chunk) {
      // MIDI permits real-time bytes inside a SysEx message.
      if (byte >= MIN_REAL_TIME_BYTE) continue;

      if (byte === SYSEX_START) {
        this.buffer = [byte];
      } else if (this.buffer === null) {
        continue;
      } else if (byte === SYSEX_END) {
        this.buffer.push(byte);
        messages.push(Uint8Array.from(this.buffer));
        this.buffer = null;
      } else if (byte >= MIN_STATUS_BYTE || this.buffer.length + 1 >= MAX_SYSEX_LENGTH) {
        this.buffer = null;
      } else {
        this.buffer.push(byte);
      }
    }
    return messages;
  }
}
