import type { BankContent } from '@/domain/bank';

import { InvalidBankFileError } from './InvalidBankFileError';

export type SynthTribeHeader = Pick<BankContent, 'productName' | 'firmwareVersion'>;

/** Every integer in a SynthTribe file is 32-bit big-endian, DataView's default byte order. */
export const INTEGER_LENGTH = 4;

const CODE_UNIT_LENGTH = 2;
const MAX_STRING_LENGTH = 32;
const PRINTABLE_ASCII = /^[ -~]*$/;
/** Matches "TD-3" and "TD-3-MO". Other Behringer instruments use the same magic numbers. */
const TD3_PRODUCT_NAME = /^TD-3(-|$)/;

const DAMAGED_HEADER = 'The file’s header is damaged.';
const TRUNCATED_HEADER = 'The file ends inside its header.';

/** Reads the two strings after the magic number. `body` is a view of the remaining bytes. */
export function decodeHeader(bytes: Uint8Array): { header: SynthTribeHeader; body: Uint8Array } {
  const product = decodeString(bytes.subarray(INTEGER_LENGTH));
  if (product.text === '') throw new InvalidBankFileError(DAMAGED_HEADER);
  if (!TD3_PRODUCT_NAME.test(product.text)) {
    throw new InvalidBankFileError(`This file is for the ${product.text}.`);
  }
  const firmware = decodeString(product.remainder);
  return {
    header: { productName: product.text, firmwareVersion: firmware.text },
    body: firmware.remainder,
  };
}

/** Returns the file that consists of `magic`, the strings of `header` and `body`. */
export function prependHeader(
  magic: readonly number[],
  header: SynthTribeHeader,
  body: Uint8Array,
): Uint8Array {
  const headerBytes = [
    ...magic,
    ...encodeString(header.productName),
    ...encodeString(header.firmwareVersion),
  ];
  const bytes = new Uint8Array(headerBytes.length + body.length);
  bytes.set(headerBytes);
  bytes.set(body, headerBytes.length);
  return bytes;
}

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** A string is its length in bytes, then UTF-16BE code units. */
function decodeString(bytes: Uint8Array): { text: string; remainder: Uint8Array } {
  if (bytes.length < INTEGER_LENGTH) throw new InvalidBankFileError(TRUNCATED_HEADER);
  const view = createDataView(bytes);
  const byteCount = view.getUint32(0);
  if (byteCount > MAX_STRING_LENGTH * CODE_UNIT_LENGTH || byteCount % CODE_UNIT_LENGTH !== 0) {
    throw new InvalidBankFileError(DAMAGED_HEADER);
  }
  const endOffset = INTEGER_LENGTH + byteCount;
  if (endOffset > bytes.length) throw new InvalidBankFileError(TRUNCATED_HEADER);

  let text = '';
  for (let offset = INTEGER_LENGTH; offset < endOffset; offset += CODE_UNIT_LENGTH) {
    text += String.fromCharCode(view.getUint16(offset));
  }
  if (!PRINTABLE_ASCII.test(text)) throw new InvalidBankFileError(DAMAGED_HEADER);
  return { text, remainder: bytes.subarray(endOffset) };
}

function encodeString(text: string): Uint8Array {
  const bytes = new Uint8Array(INTEGER_LENGTH + text.length * CODE_UNIT_LENGTH);
  const view = createDataView(bytes);
  view.setUint32(0, text.length * CODE_UNIT_LENGTH);
  for (let index = 0; index < text.length; index++) {
    view.setUint16(INTEGER_LENGTH + index * CODE_UNIT_LENGTH, text.charCodeAt(index));
  }
  return bytes;
}
