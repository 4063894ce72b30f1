import { compilePattern } from '@/domain/compilePattern';
import { selectPattern } from '@/stores/editorStore';
import { getUnaccentedVelocity } from '@/stores/playback';
import { getBankBlocks, getDeviceBlocks } from '@/test/support/createDeviceHarness';

import type { Simulation } from './Simulation';

/** These hold after every action, also during a transfer or a fault. */
export function assertRunningInvariants({
  editor,
  device,
  units,
  services,
  isKeyHeld,
}: Simulation) {
  expect(units.flatMap(({ violations }) => violations)).toEqual([]);
  expect(editor.isLocked).toBe(device.progress !== null);
  if (!isKeyHeld) expect(services.audioVoice.monitorCalls.at(-1)?.type).not.toBe('noteOn');
}

/** These hold once the faults have ended and the app has had time to finish its work. */
export async function assertIdleInvariants(simulation: Simulation) {
  await simulation.waitUntilIdle();
  assertRunningInvariants(simulation);
  const { editor, device, services, stores } = simulation;
  expect(simulation.pendingTaskCount).toBe(0);
  expect(jest.getTimerCount()).toBe(0);
  expect(editor.isLocked).toBe(false);
  expect(device.status).not.toBe('connecting');
  expect(services.audioVoice.stepTable).toEqual(
    compilePattern(selectPattern(editor), {
      unaccentedVelocity: getUnaccentedVelocity(services, stores),
    }),
  );

  const { id, name, source, patterns } = editor.bank;
  expect(await services.bankRepository.getBank(id)).toMatchObject({ name, source, patterns });
  if (await services.bankRepository.getSendRecord()) expect(device.interruptedSend).not.toBeNull();
  await simulation.storageModel.assertStoredBanks();
}

/** Shows that no earlier action has left the connection in a state that it cannot leave. */
export async function assertBankCanBeSent(simulation: Simulation) {
  const { midiPort } = simulation.services;
  const [unit] = simulation.units;
  midiPort.setAccessDenied(false);
  simulation.units.forEach((attachedUnit) => midiPort.detachDevice(attachedUnit));
  unit.scheduledFault = null;
  midiPort.attachDevice(unit);
  await simulation.waitUntilIdle();

  const { editor, device } = simulation;
  simulation.startTask(
    device.prepareBankSend(editor.bank, (plan) => simulation.startTask(device.sendBank(plan))),
  );
  await assertIdleInvariants(simulation);
  expect(getDeviceBlocks(unit)).toEqual(getBankBlocks(editor.bank));
}
