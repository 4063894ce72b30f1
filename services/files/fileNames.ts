/**
 * Control characters, the characters that Windows and FAT forbid, lone surrogates, and the
 * bidirectional overrides. Also `^`: like `[` and `]`, it makes Android's `URI.create` throw in
 * expo-file-system, which does not percent-encode them.
 */
const FORBIDDEN_CHARACTERS =
  /[\x00-\x1f\x7f-\x9f"*/:<>?\\|^\ud800-\udfff\u202a-\u202e\u2066-\u2069]/gu;
/** Windows reserves these device names, also when an extension follows. */
const RESERVED_NAME = /^(con|prn|aux|nul|com[0-9¹²³]|lpt[0-9¹²³])(?= *(\.|$))/i;
/** 50 code points take at most 200 bytes in UTF-8. File systems allow 255. */
const MAX_BASE_NAME_LENGTH = 50;
const FALLBACK_BASE_NAME = 'Bank';

/** Returns a file name that is valid on iOS, Android, macOS, Windows and FAT. */
export function createFileName(title: string, extension: string): string {
  const safeTitle = title
    .replace(FORBIDDEN_CHARACTERS, ' ')
    .replace(/\[/g, '(')
    .replace(/]/g, ')')
    .replace(/\s+/g, ' ');
  const baseName = Array.from(safeTitle)
    .slice(0, MAX_BASE_NAME_LENGTH)
    .join('')
    // A leading dot hides the file.
    .replace(/^[. ]+|[. ]+$/g, '')
    .replace(RESERVED_NAME, '$1_');
  return `${baseName || FALLBACK_BASE_NAME}.${extension}`;
}

/** Removes trailing extensions, as in "Live.sqs.bin", but keeps a number, as in "Set 1.2". */
export function removeExtension(fileName: string): string {
  return fileName.replace(/(\.(sqs|seq|syx))?(\.[a-z][a-z0-9]{0,3})?$/i, '');
}
