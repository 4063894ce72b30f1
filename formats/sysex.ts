import { PATTERN_COUNT, SLOTS_PER_GROUP } from '@/domain/pattern';

import { findBlockFault } from './patternBlock';

export const SYSEX_START = 0xf0;
export const SYSEX_END = 0xf7;
export const PATTERN_MESSAGE_LENGTH = 123;

/** Behringer's manufacturer id and the model id that the TD-3 and TD-3-MO share. */
const HEADER = [SYSEX_START, 0x00, 0x20, 0x32, 0x00, 0x01, 0x0a];

/** The only commands that the app emits. Others reset the device or start a firmware update. */
const REQUEST_COMMANDS = {
  productName: 0x06,
  firmware: 0x08,
  configuration: 0x75,
  readPattern: 0x77,
  writePattern: 0x78,
} as const;

const REPLY_COMMANDS = {
  status: 0x01,
  productName: 0x07,
  firmware: 0x09,
  configuration: 0x76,
  pattern: 0x78,
} as const;

const ADDRESS_LENGTH = 2;

const CONFIGURATION_LENGTH = 10;
const INPUT_CHANNEL_OFFSET = 1;
const ACCENT_THRESHOLD_OFFSET = 9;
const MAX_CHANNEL_INDEX = 15;

export interface PatternMessage {
  readonly patternIndex: number;
  readonly block: Uint8Array;
}

export interface DeviceConfiguration {
  /** 1..16 */
  readonly inputChannel: number;
  /** A velocity above this value is an accent. */
  readonly accentThreshold: number;
}

export type Reply =
  | { readonly type: 'acknowledgement' }
  | { readonly type: 'refusal' }
  | { readonly type: 'productName'; readonly productName: string }
  | { readonly type: 'firmware'; readonly version: string }
  | ({ readonly type: 'configuration' } & DeviceConfiguration)
  | ({ readonly type: 'pattern' } & PatternMessage)
  /** A known reply command whose data fails validation. */
  | { readonly type: 'malformed' };

const MALFORMED_REPLY: Reply = { type: 'malformed' };

export function encodeProductNameRequest(): Uint8Array {
  return encodeRequest('productName', []);
}

export function encodeFirmwareRequest(): Uint8Array {
  return encodeRequest('firmware', [0x00]);
}

export function encodeConfigurationRequest(): Uint8Array {
  return encodeRequest('configuration', []);
}

export function encodePatternRequest(patternIndex: number): Uint8Array {
  return encodeRequest('readPattern', encodeAddress(patternIndex));
}

/** Throws if `block` is invalid: a status byte inside it would frame an arbitrary command. */
export function encodePatternMessage(patternIndex: number, block: Uint8Array): Uint8Array {
  const fault = findBlockFault(block);
  if (fault !== null) {
    throw new RangeError(`Cannot send block to patternIndex ${patternIndex}: ${fault}`);
  }
  return encodeRequest('writePattern', [...encodeAddress(patternIndex), ...block]);
}

/** Returns null unless `message` is one complete, valid pattern message, `F0` to `F7`. */
export function decodePatternMessage(message: Uint8Array): PatternMessage | null {
  const reply = decodeReply(message);
  if (reply?.type !== 'pattern') return null;
  return { patternIndex: reply.patternIndex, block: reply.block };
}

/** Returns null for another instrument's message and for an unknown command. */
export function decodeReply(message: Uint8Array): Reply | null {
  const hasHeader = HEADER.every((byte, index) => message[index] === byte);
  if (!hasHeader || message[message.length - 1] !== SYSEX_END) return null;

  const data = message.subarray(HEADER.length + 1, -1);
  switch (message[HEADER.length]) {
    case REPLY_COMMANDS.status:
      return decodeStatus(data);
    case REPLY_COMMANDS.productName:
      return decodeProductName(data);
    case REPLY_COMMANDS.firmware:
      return decodeFirmware(data);
    case REPLY_COMMANDS.configuration:
      return decodeConfiguration(data);
    case REPLY_COMMANDS.pattern:
      return decodePattern(data);
    default:
      return null;
  }
}

function encodeRequest(name: keyof typeof REQUEST_COMMANDS, data: readonly number[]): Uint8Array {
  return Uint8Array.from([...HEADER, REQUEST_COMMANDS[name], ...data, SYSEX_END]);
}

function encodeAddress(patternIndex: number): number[] {
  if (!Number.isInteger(patternIndex) || patternIndex < 0 || patternIndex >= PATTERN_COUNT) {
    throw new RangeError(`patternIndex must be 0..${PATTERN_COUNT - 1}, received ${patternIndex}`);
  }
  return [Math.floor(patternIndex / SLOTS_PER_GROUP), patternIndex % SLOTS_PER_GROUP];
}

function decodeStatus(data: Uint8Array): Reply {
  if (data.length !== 2) return MALFORMED_REPLY;
  return { type: data.every((byte) => byte === 0) ? 'acknowledgement' : 'refusal' };
}

/** `data` is a null-terminated ASCII string. */
function decodeProductName(data: Uint8Array): Reply {
  const length = data.indexOf(0);
  if (length < 1) return MALFORMED_REPLY;
  return { type: 'productName', productName: String.fromCharCode(...data.subarray(0, length)) };
}

function decodeFirmware(data: Uint8Array): Reply {
  if (data.length !== 4) return MALFORMED_REPLY;
  return { type: 'firmware', version: data.subarray(1).join('.') };
}

function decodeConfiguration(data: Uint8Array): Reply {
  if (data.length < CONFIGURATION_LENGTH || data[INPUT_CHANNEL_OFFSET] > MAX_CHANNEL_INDEX) {
    return MALFORMED_REPLY;
  }
  return {
    type: 'configuration',
    inputChannel: data[INPUT_CHANNEL_OFFSET] + 1,
    accentThreshold: data[ACCENT_THRESHOLD_OFFSET],
  };
}

function decodePattern(data: Uint8Array): Reply {
  const [group, slot] = data;
  const patternIndex = group * SLOTS_PER_GROUP + slot;
  const block = new Uint8Array(data.subarray(ADDRESS_LENGTH));
  const isValid =
    slot < SLOTS_PER_GROUP && patternIndex < PATTERN_COUNT && findBlockFault(block) === null;
  return isValid ? { type: 'pattern', patternIndex, block } : MALFORMED_REPLY;
}
