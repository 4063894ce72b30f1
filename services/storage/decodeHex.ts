const CHAR_CODE_0 = 48;
const CHAR_CODE_A = 65;

/**
 * Decodes the upper-case output of SQLite's `hex()`. BLOB columns are always selected through it:
 * expo-sqlite's WebAssembly build returns a BLOB as a view of memory that the next row overwrites.
 */
export function decodeHex(hex: string): Uint8Array {
  const bytes = new Uint8Array(hex.length / 2);
  for (let index = 0; index < bytes.length; index++) {
    bytes[index] = (readDigit(hex, 2 * index) << 4) | readDigit(hex, 2 * index + 1);
  }
  return bytes;
}

function readDigit(hex: string, offset: number): number {
  const charCode = hex.charCodeAt(offset);
  return charCode < CHAR_CODE_A ? charCode - CHAR_CODE_0 : charCode - CHAR_CODE_A + 10;
}
