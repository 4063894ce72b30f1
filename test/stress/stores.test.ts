import { pickActionNames } from './support/actionTable';
import { BANK_ACTIONS } from './support/bankActions';
import { DEVICE_ACTIONS } from './support/deviceActions';
import { EDITOR_ACTIONS } from './support/editorActions';
import { FAULT_ACTIONS } from './support/faultActions';
import {
  assertBankCanBeSent,
  assertIdleInvariants,
  assertRunningInvariants,
} from './support/invariants';
import { Random } from './support/Random';
import { ACTION_COUNT, SEEDS } from './support/runLength';
import { Simulation } from './support/Simulation';

const ACTIONS = { ...EDITOR_ACTIONS, ...BANK_ACTIONS, ...DEVICE_ACTIONS, ...FAULT_ACTIONS };
/** Short pauses interleave actions with a transfer. The longest exceeds a request's timeout. */
const PAUSES_MS = [0, 0, 0, 0, 5, 5, 30, 30, 30, 150, 150, 150, 400, 400, 1000, 3500];
const REPORTED_ACTION_COUNT = 30;

beforeEach(() => jest.useFakeTimers({ now: Date.UTC(2025, 0, 1) }));
afterEach(() => jest.useRealTimers());

test.each(SEEDS)(`${ACTION_COUNT} random actions from seed %i lose no pattern`, async (seed) => {
  const random = new Random(seed);
  const simulation = new Simulation(random);
  await simulation.launchApp();

  const actionNames = pickActionNames(ACTIONS, ACTION_COUNT, random);
  for (const [index, name] of actionNames.entries()) {
    try {
      const [, runAction] = ACTIONS[name];
      await runAction(simulation);
      await jest.advanceTimersByTimeAsync(random.pickItem(PAUSES_MS));
      assertRunningInvariants(simulation);
    } catch (cause) {
      const lastNames = actionNames.slice(0, index + 1).slice(-REPORTED_ACTION_COUNT);
      throw new Error(`Failed at action index ${index}, after ${lastNames.join(', ')}`, { cause });
    }
  }

  await assertIdleInvariants(simulation);
  expect(simulation.units[0].writeCount).toBeGreaterThan(0);
  await assertBankCanBeSent(simulation);
  simulation.killApp();
  simulation.services.bankRepository.database.close();
});
