import { type MidiEvent, writeMidi } from 'midi-file';

import { compilePattern } from '@/domain/compilePattern';
import type { Pattern } from '@/domain/pattern';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { type StepTable, TICKS_PER_STEP } from '@/domain/stepTable';

const TICKS_PER_BEAT = 96;
const MICROSECONDS_PER_MINUTE = 60_000_000;

export interface MidiFileOptions {
  readonly unaccentedVelocity?: number;
  /** 1..16 */
  readonly midiChannel?: number;
}

/** Returns the notes of one pass through `table`, followed by the end of the track. */
function createTrackEvents({ rows, stepsPerBeat }: StepTable, channel: number): MidiEvent[] {
  const events: MidiEvent[] = [];
  let previousTableTick = 0;

  function advanceTo(tableTick: number): number {
    const elapsedTableTicks = tableTick - previousTableTick;
    previousTableTick = tableTick;
    return (elapsedTableTicks * TICKS_PER_BEAT) / (TICKS_PER_STEP * stepsPerBeat);
  }

  function addNoteOff(noteNumber: number, tableTick: number): void {
    const deltaTime = advanceTo(tableTick);
    events.push({ deltaTime, type: 'noteOff', channel, noteNumber, velocity: 0 });
  }

  let heldNoteNumber: number | null = null;
  let heldEndTick = 0;
  rows.forEach(({ noteNumber, velocity, gateTicks }, rowIndex) => {
    if (noteNumber === null) return;
    const startTick = rowIndex * TICKS_PER_STEP;
    // As in the engine, a held note of the same pitch continues without a new note-on.
    if (noteNumber !== heldNoteNumber) {
      const deltaTime = advanceTo(startTick);
      events.push({ deltaTime, type: 'noteOn', channel, noteNumber, velocity });
      if (heldNoteNumber !== null) addNoteOff(heldNoteNumber, heldEndTick);
    }
    const isHeld = gateTicks > TICKS_PER_STEP && rowIndex < rows.length - 1;
    if (!isHeld) addNoteOff(noteNumber, startTick + Math.min(gateTicks, TICKS_PER_STEP));
    heldNoteNumber = isHeld ? noteNumber : null;
    heldEndTick = startTick + gateTicks;
  });

  events.push({ deltaTime: advanceTo(rows.length * TICKS_PER_STEP), type: 'endOfTrack' });
  return events;
}

/** Returns a format 0 Standard MIDI File at 96 PPQ whose track is exactly as long as `pattern`. */
export function encodeMidiFile(
  pattern: Pattern,
  {
    unaccentedVelocity = DEFAULT_SETTINGS.unaccentedVelocity,
    midiChannel = DEFAULT_SETTINGS.midiChannel,
  }: MidiFileOptions = {},
): Uint8Array {
  const microsecondsPerBeat = Math.round(MICROSECONDS_PER_MINUTE / pattern.tempo);
  const track: MidiEvent[] = [
    { deltaTime: 0, type: 'setTempo', microsecondsPerBeat },
    ...createTrackEvents(compilePattern(pattern, { unaccentedVelocity }), midiChannel - 1),
  ];
  return new Uint8Array(
    writeMidi({
      header: { format: 0, numTracks: 1, ticksPerBeat: TICKS_PER_BEAT },
      tracks: [track],
    }),
  );
}
