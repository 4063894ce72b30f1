import { formatCount } from '@/domain/formatCount';
import { formatPatternAddress } from '@/domain/pattern';

import {
  DeviceChangedError,
  DeviceError,
  TransferCancelledError,
  type DeviceErrorReason,
} from './errors';
import type { WriteLog } from './Transfer';

export interface FailureText {
  /** What happened, and what it did to the device. */
  readonly message: string;
  /** What to do next. */
  readonly detail?: string;
}

interface Cause {
  readonly beforeWrite: string;
  readonly afterWrite: string;
  readonly advice?: string;
}

const NO_ANSWER = 'Device did not answer.';
const STOPPED_ANSWERING = 'Device stopped answering.';
const CABLE_ADVICE = 'Try again. If it keeps happening, use another USB cable.';

const DEVICE_CAUSES: Record<DeviceErrorReason, Cause> = {
  timeout: {
    beforeWrite: NO_ANSWER,
    afterWrite: STOPPED_ANSWERING,
    advice: 'Check its power and USB cable, then try again.',
  },
  disconnected: {
    beforeWrite: NO_ANSWER,
    afterWrite: STOPPED_ANSWERING,
    advice: 'The connection was lost. Check the USB cable and try again.',
  },
  invalidReply: {
    beforeWrite: NO_ANSWER,
    afterWrite: 'Device sent a damaged reply.',
    advice: `Data was damaged on its way. ${CABLE_ADVICE}`,
  },
  refused: {
    beforeWrite: NO_ANSWER,
    afterWrite: 'Device refused a request.',
    advice: 'The TD-3 reported an error. Switch it off and on, then try again.',
  },
  readBackMismatch: {
    beforeWrite: NO_ANSWER,
    afterWrite: 'A pattern did not arrive intact.',
    advice: CABLE_ADVICE,
  },
};

/** `writeLog` is omitted for a failure before the transfer started. */
export function describeFailure(error: unknown, writeLog?: WriteLog): FailureText {
  const { beforeWrite, afterWrite, advice } = getCause(error);
  const message = writeLog?.hasStarted
    ? `${afterWrite} ${describeWrites(writeLog)}`
    : `${beforeWrite} Nothing was changed.`;
  return { message, detail: advice };
}

/** Returns for example "1 pattern" or "4 patterns". */
export function formatPatternCount(patternCount: number): string {
  return formatCount(patternCount, 'pattern');
}

function getCause(error: unknown): Cause {
  if (error instanceof DeviceError) return DEVICE_CAUSES[error.reason];
  if (error instanceof TransferCancelledError) return createCause('Cancelled.');
  if (error instanceof DeviceChangedError) {
    return createCause('The device’s patterns differ from when the send stopped.');
  }
  // A transfer's only other I/O is the bank repository.
  return createCause('Could not save to this phone.', 'Free up some storage, then try again.');
}

function createCause(text: string, advice?: string): Cause {
  return { beforeWrite: text, afterWrite: text, advice };
}

function describeWrites({ sentCount, totalCount, unverifiedIndex }: WriteLog): string {
  const sentText = `${sentCount} of ${formatPatternCount(totalCount)} ${
    totalCount === 1 ? 'was' : 'were'
  } sent`;
  if (unverifiedIndex === null) return `${sentText}.`;
  const unverifiedText = `${formatPatternAddress(unverifiedIndex)} may have changed.`;
  return totalCount === 1 ? unverifiedText : `${sentText}; ${unverifiedText}`;
}
