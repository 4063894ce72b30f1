export type DeviceErrorReason =
  /** No matching reply arrived in time. */
  | 'timeout'
  /** The port was removed, closed or could not send. */
  | 'disconnected'
  /** A reply failed validation, or two reads of one slot differ. */
  | 'invalidReply'
  /** The device replied with an error status. */
  | 'refused'
  /** A slot does not hold the block that was written to it. */
  | 'readBackMismatch';

export class DeviceError extends Error {
  override readonly name = 'DeviceError';

  constructor(
    readonly reason: DeviceErrorReason,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export class TransferCancelledError extends Error {
  override readonly name = 'TransferCancelledError';

  constructor() {
    super('The user cancelled the transfer');
  }
}

/** Resume or Restore was refused: the device holds neither the original nor the target blocks. */
export class DeviceChangedError extends Error {
  override readonly name = 'DeviceChangedError';
}
