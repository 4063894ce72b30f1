import type { FakeTd3Fault } from '@/dev/fakes/FakeTd3';
import type { Bank } from '@/domain/bank';
import { selectPattern } from '@/stores/editorStore';
import { createSampleBankContent } from '@/test/support/arbitraries';

import type { ActionTable } from './actionTable';
import { assertIdleInvariants } from './invariants';
import type { Simulation } from './Simulation';

const DEVICE_FAULTS: FakeTd3Fault[] = [
  'lostReply',
  'lateReply',
  'shortReply',
  'corruptReply',
  'alteredBlock',
  'refusal',
];

const SENT_CONTENTS = [10, 11, 12].map(createSampleBankContent);

function injectDeviceFault({ units, random }: Simulation) {
  random.pickItem(units).scheduledFault = {
    fault: random.pickItem(DEVICE_FAULTS),
    remainingRequestCount: random.pickInteger(1, 150),
  };
}

function silenceUnit({ units, random }: Simulation) {
  random.pickItem(units).setReplyLimit(random.pickInteger(0, 150));
}

function repairConnection({ units, services }: Simulation) {
  units.forEach((unit) => unit.setReplyLimit(null));
  services.midiPort.setAccessDenied(false);
}

function fillStorage({ services }: Simulation) {
  services.bankRepository.injectFailure();
  services.settingsStorage.isFailing = true;
}

/** Fails reads too, and writes in the middle of their transaction. */
function failRandomStatements({ services, random }: Simulation) {
  services.bankRepository.database.onStatement = (source) => {
    if (source !== 'ROLLBACK' && random.pickInteger(0, 7) === 0) throw new Error('disk I/O error');
  };
}

function suspendStorage(simulation: Simulation) {
  simulation.resumeStorage ??= simulation.services.bankRepository.suspendCalls();
}

async function restartWhenIdle(simulation: Simulation) {
  await assertIdleInvariants(simulation);
  const { editor } = simulation;
  simulation.killApp();
  await simulation.launchApp();
  expect(simulation.editor.bank.id).toBe(editor.bank.id);
  expect(selectPattern(simulation.editor)).toEqual(selectPattern(editor));
}

/** The app gets no timer between the change to the background and its end. */
async function killInBackground(simulation: Simulation) {
  const { autosave } = simulation.stores;
  void autosave.flush();
  await jest.advanceTimersByTimeAsync(0);
  if (autosave.getUnsavedBanks().length > 0) simulation.storageModel.discardEditorBanks();
  simulation.killApp();
  await simulation.storageModel.assertStoredBanks();
  await simulation.launchApp();
}

/** Independent actions too rarely stop a send between its first and its last write. */
async function interruptBankSend(simulation: Simulation) {
  const { device, bankList, random, units, services } = simulation;
  const content = random.pickItem(SENT_CONTENTS);
  const sendBank = (bank: Bank) =>
    device.prepareBankSend(bank, (plan) => simulation.startTask(device.sendBank(plan)));
  simulation.startTask(bankList.addBank('Live set', 'import', content).then(sendBank, () => null));
  // Unit 0 reads for 256 ms, and then writes for up to 1280 ms.
  await jest.advanceTimersByTimeAsync(random.pickInteger(250, 1200));

  const [unit] = units;
  await random.pickItem([
    () => device.cancelTransfer(),
    () => unit.setReplyLimit(0),
    () =>
      (unit.scheduledFault = { fault: random.pickItem(DEVICE_FAULTS), remainingRequestCount: 1 }),
    () => {
      services.midiPort.detachDevice(unit);
      services.midiPort.attachDevice(unit);
      simulation.attachedUnits.add(unit);
    },
    () => killInBackground(simulation),
  ])();
}

export const FAULT_ACTIONS: ActionTable<Simulation> = {
  interruptBankSend: [8, interruptBankSend],
  injectDeviceFault: [6, injectDeviceFault],
  silenceUnit: [2, silenceUnit],
  denyMidiAccess: [1, ({ services }) => services.midiPort.setAccessDenied(true)],
  repairConnection: [24, repairConnection],
  fillStorage: [2, fillStorage],
  failRandomStatements: [3, failRandomStatements],
  suspendStorage: [3, suspendStorage],
  repairStorage: [30, (simulation) => simulation.repairStorage()],
  waitUntilIdle: [2, assertIdleInvariants],
  restartWhenIdle: [1, restartWhenIdle],
  killInBackground: [3, killInBackground],
};
