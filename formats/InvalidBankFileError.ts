/** A file cannot be imported. `message` is the cause, written for the user. */
export class InvalidBankFileError extends Error {
  override readonly name = 'InvalidBankFileError';
}
