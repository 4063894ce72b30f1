import { getKeyCommand } from '@/domain/keyCommands';
import { MAX_NOTE_NUMBER, MIN_NOTE_NUMBER } from '@/domain/pitch';
import { KEY_LAYOUTS } from '@/domain/settings';
import { getAllowedStepCounts } from '@/domain/stepCount';
import { selectPattern } from '@/stores/editorStore';
import { runKeyCommand } from '@/stores/runKeyCommand';

import type { ActionTable } from './actionTable';
import type { Random } from './Random';
import { pickKeyPress } from './randomKeyPress';
import type { Simulation } from './Simulation';

const pickStepIndex = (random: Random) => random.pickInteger(0, 15);
const pickOctave = (random: Random) => random.pickInteger(-1, 2);
const pickDirection = (random: Random) => random.pickItem([1, -1] as const);
const pickFlag = (random: Random) => random.pickItem(['accent', 'slide'] as const);

function pickPitch(random: Random) {
  return { pitch: random.pickInteger(0, 12), octave: pickOctave(random) };
}

function typeKey({ random, stores }: Simulation) {
  const { keyLayout } = stores.settingsStore.getState().settings;
  const command = getKeyCommand(pickKeyPress(random), keyLayout, 'layout');
  if (command) runKeyCommand(command, stores);
}

function holdKey(simulation: Simulation) {
  const noteNumber = simulation.random.pickInteger(MIN_NOTE_NUMBER, MAX_NOTE_NUMBER);
  simulation.stores.monitor.holdNote(noteNumber);
  simulation.isKeyHeld = true;
}

function setStepCount({ editor, random }: Simulation) {
  editor.setStepCount(random.pickItem(getAllowedStepCounts(selectPattern(editor).triplet)));
}

function generatePattern({ editor, random }: Simulation) {
  editor.updateRandomParams({
    scale: random.pickItem(['minor', 'phrygian', 'chromatic'] as const),
    root: random.pickInteger(0, 11),
    density: random.pickInteger(0, 10) / 10,
  });
  editor.generatePattern(random.pickInteger(0, 1_000_000));
}

function changeSetting({ random, stores }: Simulation) {
  const changes = random.pickItem([
    { midiChannel: random.pickInteger(1, 16), isMidiChannelUserSet: true },
    { unaccentedVelocity: random.pickInteger(1, 126) },
    { monitorMs: random.pickInteger(50, 1000) },
    { keyLayout: random.pickItem(KEY_LAYOUTS) },
    { liveSend: random.pickBoolean() },
    { isMonitorEnabled: random.pickBoolean() },
    { isAdvanceEnabled: random.pickBoolean() },
  ]);
  stores.settingsStore.getState().updateSettings(changes);
}

/** Returns nothing: awaiting autosave's Retry would deadlock while storage is suspended. */
function pressToastAction({ stores }: Simulation) {
  stores.toastStore.getState().toast?.action?.onPress();
}

export const EDITOR_ACTIONS: ActionTable<Simulation> = {
  typeKey: [60, typeKey],
  holdKey: [6, holdKey],
  releaseKey: [20, (simulation) => simulation.releaseKey()],
  setCursor: [4, ({ editor, random }) => editor.setCursor(pickStepIndex(random))],
  selectOctave: [4, ({ editor, random }) => editor.selectOctave(pickOctave(random))],
  enterNote: [16, ({ editor, random }) => editor.enterNote(pickPitch(random))],
  enterRest: [4, ({ editor }) => editor.enterRest()],
  enterTie: [4, ({ editor }) => editor.enterTie()],
  setStepNote: [
    16,
    ({ editor, random }) => editor.setStepNote(pickStepIndex(random), pickPitch(random)),
  ],
  setStepRest: [4, ({ editor, random }) => editor.setStepRest(pickStepIndex(random))],
  toggleStepTie: [4, ({ editor, random }) => editor.toggleStepTie(pickStepIndex(random))],
  shiftStepNote: [
    4,
    ({ editor, random }) => editor.shiftStepNote(pickStepIndex(random), pickDirection(random)),
  ],
  setStepFlags: [
    4,
    ({ editor, random }) => editor.setStepFlags(pickFlag(random), [2, 3, 4], random.pickBoolean()),
  ],
  toggleStepFlag: [
    4,
    ({ editor, random }) => editor.toggleStepFlag(pickFlag(random), pickStepIndex(random)),
  ],
  moveNoteToOctave: [4, ({ editor, random }) => editor.moveCursorNoteToOctave(pickOctave(random))],
  transposePattern: [4, ({ editor, random }) => editor.transposePattern(pickDirection(random))],
  setStepCount: [4, setStepCount],
  setTriplet: [4, ({ editor, random }) => editor.setTriplet(random.pickBoolean())],
  clearPattern: [2, ({ editor }) => editor.clearPattern()],
  generatePattern: [6, generatePattern],
  duplicatePattern: [
    6,
    ({ editor, random }) =>
      editor.duplicatePattern(random.pickPatternIndex(), random.pickPatternIndex()),
  ],
  openPattern: [16, ({ editor, random }) => editor.openPattern(random.pickPatternIndex())],
  undo: [12, ({ editor }) => editor.undo()],
  redo: [8, ({ editor }) => editor.redo()],
  togglePlayback: [4, ({ stores }) => stores.transportStore.getState().togglePlayback()],
  setBpm: [
    6,
    ({ stores, random }) => stores.transportStore.getState().setBpm(random.pickInteger(0, 300)),
  ],
  tapTempo: [6, ({ stores }) => stores.transportStore.getState().tapTempo(Date.now())],
  changeSetting: [8, changeSetting],
  pressToastAction: [6, pressToastAction],
};
