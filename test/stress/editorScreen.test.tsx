import { act, fireEvent, screen } from '@testing-library/react-native';

import { describeStep } from '@/components/piano-roll/stepView';
import { FakeTd3 } from '@/dev/fakes/FakeTd3';
import { formatPatternAddress } from '@/domain/pattern';
import { createTestServices, type TestServices } from '@/test/support/createTestServices';
import {
  dragField,
  fireTouch,
  getFieldValue,
  getStepTexts,
  rollPoints,
  tapField,
  touchRoll,
  typeKey,
} from '@/test/support/editorDriver';
import { advanceTime, renderApp } from '@/test/support/renderApp';

import { type ActionTable, pickActionNames } from './support/actionTable';
import { Random } from './support/Random';
import { pickKeyPress } from './support/randomKeyPress';
import { SEEDS, UI_ACTION_COUNT } from './support/runLength';

interface UiContext {
  random: Random;
  services: TestServices;
  td3: FakeTd3;
}

function pickRollPoint(random: Random) {
  const stepNumber = random.pickInteger(1, 16);
  return random.pickItem([
    rollPoints.key(random.pickInteger(0, 12)),
    rollPoints.key(random.pickInteger(0, 12)),
    rollPoints.cell(stepNumber, random.pickInteger(0, 12)),
    rollPoints.cell(stepNumber, random.pickInteger(0, 12)),
    rollPoints.flag(random.pickItem(['accent', 'slide'] as const), stepNumber),
    rollPoints.header(stepNumber),
    rollPoints.octave(random.pickInteger(-1, 2)),
  ]);
}

/** Lookup by label is several times faster than by role. A disabled control ignores the press. */
function pressControl(label: string | RegExp) {
  fireEvent.press(screen.getAllByLabelText(label)[0]);
}

function touchWithTwoFingers({ random }: UiContext) {
  const points = [pickRollPoint(random), pickRollPoint(random)];
  points.forEach((point, touchId) => fireTouch('down', point, touchId));
  const touchIds = random.pickItem([
    [0, 1],
    [1, 0],
  ]);
  for (const id of touchIds) fireTouch(random.pickItem(['up', 'cancel'] as const), points[id], id);
}

async function sendPatternDuringTouch({ random }: UiContext) {
  const point = rollPoints.key(random.pickInteger(0, 12));
  fireTouch('down', point);
  if (screen.queryByText('Connected')) pressControl('Send pattern');
  await advanceTime(random.pickItem([0, 500]));
  fireTouch('up', point);
}

function typeRandomKey({ random, services }: UiContext) {
  const { code, ...modifiers } = pickKeyPress(random);
  return typeKey(services, code, modifiers);
}

const ACTIONS: ActionTable<UiContext> = {
  tapRoll: [12, ({ random }) => touchRoll(pickRollPoint(random))],
  dragOnRoll: [6, ({ random }) => touchRoll(pickRollPoint(random), pickRollPoint(random))],
  touchWithTwoFingers: [3, touchWithTwoFingers],
  sendPatternDuringTouch: [1, sendPatternDuringTouch],
  typeRandomKey: [12, typeRandomKey],
  pressEditButton: [
    6,
    ({ random }) => pressControl(random.pickItem(['Undo', 'Undo', 'Rest', 'Tie', 'Clear'])),
  ],
  selectSlot: [2, ({ random }) => pressControl(`Slot ${random.pickInteger(1, 3)}`)],
  tapField: [2, ({ random }) => tapField(random.pickItem(['BPM', 'Steps'] as const))],
  dragField: [
    2,
    ({ random }) =>
      dragField(random.pickItem(['BPM', 'Steps'] as const), random.pickInteger(-100, 100)),
  ],
  attachDevice: [2, ({ services, td3 }) => act(async () => services.midiPort.attachDevice(td3))],
  detachDevice: [1, ({ services, td3 }) => act(async () => services.midiPort.detachDevice(td3))],
  fillStorage: [1, ({ services }) => services.bankRepository.injectFailure()],
  repairStorage: [2, ({ services }) => services.bankRepository.clearFailures()],
};

test.each(SEEDS)(
  `${UI_ACTION_COUNT} random touches and keys from seed %i end with storage equal to the screen`,
  async (seed) => {
    const random = new Random(seed);
    const td3 = new FakeTd3();
    const services = createTestServices();
    services.midiPort.attachDevice(td3);
    await renderApp(services);

    for (const name of pickActionNames(ACTIONS, UI_ACTION_COUNT, random)) {
      const [, runAction] = ACTIONS[name];
      await runAction({ random, services, td3 });
      await advanceTime(random.pickItem([0, 0, 50, 200]));
      expect(services.audioVoice.monitorCalls.at(-1)?.type).not.toBe('noteOn');
    }
    if (services.hostTransport.getSnapshot().isPlaying) await typeKey(services, 'Space');
    services.bankRepository.clearFailures();
    await advanceTime(30_000);

    const repository = services.bankRepository.reopen();
    const { bankId, patternIndex } = (await repository.getSelection())!;
    const pattern = (await repository.getBank(bankId))!.patterns[patternIndex];
    expect(screen.getByText(formatPatternAddress(patternIndex))).toBeOnTheScreen();
    expect(getStepTexts().map((text, index) => `Step ${index + 1}, ${text}`)).toEqual(
      pattern.notes.map((_, index) => describeStep(pattern, index)),
    );
    expect(getFieldValue('Steps')).toBe(String(pattern.steps));
    expect(screen.getByLabelText('Clear')).toBeEnabled();
  },
);
