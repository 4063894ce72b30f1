import {
  DEFAULT_TEMPO,
  getPatternAddress,
  MAX_STEP_COUNT,
  type Pattern,
  type Pitch,
  type Step,
} from '@/domain/pattern';
import { getNoteNumber, getPitch, SEMITONES_PER_OCTAVE, UPPER_C_PITCH } from '@/domain/pitch';

export const PATTERN_BLOCK_LENGTH = 112;

/** Byte offsets of the block's fields. See docs/files.md. */
const OFFSETS = {
  marker: 0,
  pitchPool: 2,
  accentPool: 34,
  slidePool: 66,
  triplet: 98,
  stepCount: 100,
  gateMask: 104,
  restMask: 108,
} as const;

const MAX_NIBBLE = 0x0f;
/** A value is stored as two nibbles, the high one first. */
const BYTES_PER_VALUE = 2;
const UPPER_C_FLAG = 0x80;
/** MIDI note number of pitch value 0. */
const PITCH_VALUE_BASE = 12;

const STEP_INDICES = Array.from({ length: MAX_STEP_COUNT }, (_, stepIndex) => stepIndex);
const PITCH_BY_VALUE = Array.from({ length: 256 }, (_, value) => decodePitch(value));

/** Returns what is wrong with `block` as a lower-case phrase, or null if it is valid. */
export function findBlockFault(block: Uint8Array): string | null {
  if (block.length !== PATTERN_BLOCK_LENGTH) {
    return `it has ${block.length} bytes instead of ${PATTERN_BLOCK_LENGTH}`;
  }
  for (let offset = 0; offset < PATTERN_BLOCK_LENGTH; offset++) {
    if (block[offset] > MAX_NIBBLE) {
      return `byte ${offset} is ${block[offset]}, above the limit of ${MAX_NIBBLE}`;
    }
  }
  const stepCount = readValue(block, OFFSETS.stepCount);
  if (stepCount < 1 || stepCount > MAX_STEP_COUNT) {
    return `it has ${stepCount} steps instead of 1 to ${MAX_STEP_COUNT}`;
  }
  return null;
}

/** Throws a RangeError if `findBlockFault` reports a fault. */
export function decodePatternBlock(block: Uint8Array, patternIndex: number): Pattern {
  const fault = findBlockFault(block);
  if (fault !== null) {
    throw new RangeError(`Invalid block at patternIndex ${patternIndex}: ${fault}`);
  }

  const gateMask = readMask(block, OFFSETS.gateMask);
  const restMask = readMask(block, OFFSETS.restMask);
  const notes = getPoolIndices(gateMask, restMask).map((poolIndex, stepIndex): Step => {
    const entryOffset = poolIndex * BYTES_PER_VALUE;
    const { pitch, octave } = PITCH_BY_VALUE[readValue(block, OFFSETS.pitchPool + entryOffset)];
    return {
      pitch,
      octave,
      rest: isBitSet(restMask, stepIndex),
      tie: !isBitSet(gateMask, stepIndex),
      accent: readValue(block, OFFSETS.accentPool + entryOffset) !== 0,
      slide: readValue(block, OFFSETS.slidePool + entryOffset) !== 0,
    };
  });

  // Object spread is avoided here and above: it makes decoding several times slower.
  const { group, section, slot } = getPatternAddress(patternIndex);
  return {
    group,
    section,
    slot,
    steps: readValue(block, OFFSETS.stepCount),
    triplet: readValue(block, OFFSETS.triplet) !== 0,
    tempo: DEFAULT_TEMPO,
    notes,
    marker: readValue(block, OFFSETS.marker),
    sourceBlock: new Uint8Array(block),
  };
}

/** Returns a new array: a copy of `pattern.sourceBlock` if the pattern has one. */
export function encodePatternBlock(pattern: Pattern): Uint8Array {
  if (pattern.sourceBlock) return new Uint8Array(pattern.sourceBlock);

  const block = new Uint8Array(PATTERN_BLOCK_LENGTH);
  const gateMask = createMask(pattern.notes, (step) => !step.tie);
  const restMask = createMask(pattern.notes, (step) => step.rest);
  getPoolIndices(gateMask, restMask).forEach((poolIndex, stepIndex) => {
    const step = pattern.notes[stepIndex];
    const entryOffset = poolIndex * BYTES_PER_VALUE;
    writeValue(block, OFFSETS.pitchPool + entryOffset, encodePitch(step));
    writeValue(block, OFFSETS.accentPool + entryOffset, Number(step.accent));
    writeValue(block, OFFSETS.slidePool + entryOffset, Number(step.slide));
  });
  writeValue(block, OFFSETS.marker, pattern.marker);
  writeValue(block, OFFSETS.triplet, Number(pattern.triplet));
  writeValue(block, OFFSETS.stepCount, pattern.steps);
  writeMask(block, OFFSETS.gateMask, gateMask);
  writeMask(block, OFFSETS.restMask, restMask);
  return block;
}

export function areBlocksEqual(first: Uint8Array, second: Uint8Array): boolean {
  return first.length === second.length && first.every((byte, index) => byte === second[index]);
}

/**
 * Returns each step's index into the pitch, accent and slide pools. The device plays entry k on
 * the k-th note step. Rests and ties take the remaining entries in order, so no entry is lost.
 */
function getPoolIndices(gateMask: number, restMask: number): number[] {
  const noteMask = gateMask & ~restMask;
  let nextNoteIndex = 0;
  let nextUnplayedIndex = STEP_INDICES.filter((stepIndex) => isBitSet(noteMask, stepIndex)).length;
  return STEP_INDICES.map((stepIndex) =>
    isBitSet(noteMask, stepIndex) ? nextNoteIndex++ : nextUnplayedIndex++,
  );
}

function decodePitch(value: number): Pitch {
  const noteNumber = (value & ~UPPER_C_FLAG) + PITCH_VALUE_BASE;
  const { pitch, octave } = getPitch(noteNumber);
  const isUpperC = (value & UPPER_C_FLAG) !== 0 && noteNumber % SEMITONES_PER_OCTAVE === 0;
  return isUpperC ? { pitch: UPPER_C_PITCH, octave: octave - 1 } : { pitch, octave };
}

function encodePitch(pitch: Pitch): number {
  const value = getNoteNumber(pitch) - PITCH_VALUE_BASE;
  return pitch.pitch === UPPER_C_PITCH ? value | UPPER_C_FLAG : value;
}

function readValue(block: Uint8Array, offset: number): number {
  return (block[offset] << 4) | block[offset + 1];
}

function writeValue(block: Uint8Array, offset: number, value: number): void {
  block[offset] = (value >> 4) & MAX_NIBBLE;
  block[offset + 1] = value & MAX_NIBBLE;
}

/** A mask is two values: steps 1..8, then steps 9..16. Bit 0 is step 1. */
function readMask(block: Uint8Array, offset: number): number {
  return readValue(block, offset) | (readValue(block, offset + BYTES_PER_VALUE) << 8);
}

function writeMask(block: Uint8Array, offset: number, mask: number): void {
  writeValue(block, offset, mask & 0xff);
  writeValue(block, offset + BYTES_PER_VALUE, mask >> 8);
}

function createMask(steps: readonly Step[], predicate: (step: Step) => boolean): number {
  return steps.reduce((mask, step, stepIndex) => mask | (Number(predicate(step)) << stepIndex), 0);
}

function isBitSet(mask: number, bitIndex: number): boolean {
  return (mask & (1 << bitIndex)) !== 0;
}
