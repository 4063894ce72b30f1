import { encodePatternBlock } from '@/formats/patternBlock';
import { omitClearedPatterns } from '@/services/device/sendBank';
import { SAMPLE_CONTENT } from '@/test/support/sampleFiles';

import type { ActionTable } from './actionTable';
import { getShownBank, runInBackground } from './bankActions';
import type { Simulation } from './Simulation';

/** The protocol has no atomic compare-and-write, so the panel is used only between transfers. */
const MIN_PANEL_IDLE_TIME_MS = 50;

function prepareBankSend(simulation: Simulation) {
  return simulation.device.prepareBankSend(getShownBank(simulation), (plan) => {
    simulation.sendPlan = plan;
  });
}

async function confirmBankSend(simulation: Simulation) {
  const { sendPlan, device, random } = simulation;
  if (sendPlan === null) return;
  simulation.sendPlan = null;
  await device.sendBank(random.pickItem([sendPlan, sendPlan, omitClearedPatterns(sendPlan)]));
}

function editOnPanel({ units, random, resumeStorage }: Simulation) {
  const unit = random.pickItem(units);
  if (resumeStorage !== null || Date.now() - unit.lastRequestTimeMs < MIN_PANEL_IDLE_TIME_MS)
    return;
  const { sourceBlock, ...pattern } = random.pickItem(SAMPLE_CONTENT.patterns);
  const block = encodePatternBlock({ ...pattern, marker: random.pickInteger(0, 255) });
  unit.setPatternBlock(random.pickPatternIndex(), block);
}

/** Prefers unit 0, whose replies take time, so that other actions overlap its transfers. */
function attachUnit({ units, attachedUnits, services, random }: Simulation) {
  const unit = random.pickItem([units[0], units[0], ...units]);
  attachedUnits.add(unit);
  services.midiPort.attachDevice(unit);
}

function detachUnit({ units, attachedUnits, services, random }: Simulation) {
  const unit = random.pickItem(units);
  attachedUnits.delete(unit);
  services.midiPort.detachDevice(unit);
}

function selectOutput({ device, random }: Simulation) {
  const outputs = device.ports.filter(({ direction }) => direction === 'output');
  return device.selectOutput(random.pickItem([...outputs, ...outputs, null]));
}

function selectInput({ device, random }: Simulation) {
  const inputs = device.ports.filter(({ direction }) => direction === 'input');
  return device.selectInput(random.pickItem([...inputs, ...inputs, null]));
}

async function recoverSend({ device, random }: Simulation) {
  if (!device.interruptedSend?.canRecover) return;
  await random.pickItem([device.resumeSend, device.restoreBackup])();
}

async function dismissInterruptedSend({ device }: Simulation) {
  if (device.interruptedSend !== null && device.progress === null) {
    await device.dismissInterruptedSend();
  }
}

async function reconnect({ device }: Simulation) {
  if (device.status !== 'connected' && device.status !== 'busy') await device.reconnect();
}

export const DEVICE_ACTIONS: ActionTable<Simulation> = {
  backUpBank: [3, runInBackground(({ device }) => device.backUpBank('Backup'))],
  // `readDeviceBank` rejects on a fault, which its caller reports.
  readDeviceBank: [2, runInBackground(({ device }) => device.readDeviceBank().catch(() => null))],
  sendPattern: [12, runInBackground(({ device }) => device.sendPattern())],
  prepareBankSend: [10, runInBackground(prepareBankSend)],
  confirmBankSend: [40, runInBackground(confirmBankSend)],
  cancelTransfer: [12, ({ device }) => device.cancelTransfer()],
  recoverSend: [30, runInBackground(recoverSend)],
  dismissInterruptedSend: [2, runInBackground(dismissInterruptedSend)],
  retryTransfer: [4, ({ device }) => device.failure?.retry?.()],
  dismissFailure: [2, ({ device }) => device.dismissFailure()],
  enableLiveSend: [10, ({ device }) => device.setLiveSendEnabled(true)],
  disableLiveSend: [2, ({ device }) => device.setLiveSendEnabled(false)],
  editOnPanel: [10, editOnPanel],
  attachUnit: [10, attachUnit],
  detachUnit: [4, detachUnit],
  selectOutput: [1, runInBackground(selectOutput)],
  selectInput: [1, runInBackground(selectInput)],
  reconnect: [16, runInBackground(reconnect)],
};
