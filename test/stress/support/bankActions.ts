import { createExportedFile } from '@/services/files/createExportedFile';
import { readPickedFiles } from '@/services/files/readPickedFiles';
import { getBankBlocks } from '@/test/support/createDeviceHarness';
import { createSeqFile, SAMPLE_SQS } from '@/test/support/sampleFiles';

import type { ActionTable } from './actionTable';
import type { Simulation } from './Simulation';

const BANK_NAMES = ['Live set', ' Säure 🍋 ', "'; DROP TABLE banks; --", '', 'x'.repeat(41)];

export function getShownBank({ bankList, editor }: Simulation) {
  return bankList.viewedBank ?? editor.bank;
}

function pickBankId({ bankList, editor, random }: Simulation) {
  return random.pickItem([editor.bank, ...bankList.summaries.slice(0, 6)]).id;
}

/** Resolves to the file's content. The bank is saved in the background, as on the Bank screen. */
async function importFile(simulation: Simulation, name: string, bytes: Uint8Array) {
  const { fileExchange } = simulation.services;
  fileExchange.queuePick({ name, bytes });
  const { content } = await readPickedFiles(await fileExchange.pickFiles());
  // `addBank` rejects on a storage error, which its caller reports.
  simulation.startTask(simulation.bankList.addBank(name, 'import', content).catch(() => null));
  return content;
}

async function exportAndImportBank(simulation: Simulation) {
  const bank = getShownBank(simulation);
  const { name, bytes } = createExportedFile({ kind: 'bankSqs' }, bank, {});
  expect(getBankBlocks(await importFile(simulation, name, bytes))).toEqual(getBankBlocks(bank));
}

function importSampleFile(simulation: Simulation) {
  const { random } = simulation;
  const bytes = random.pickItem([SAMPLE_SQS, createSeqFile(random.pickPatternIndex())]);
  return importFile(simulation, 'Sample', bytes);
}

function exportPattern(simulation: Simulation) {
  const { random } = simulation;
  const kind = random.pickItem(['patternMidi', 'patternSeq'] as const);
  const request = { kind, patternIndex: random.pickPatternIndex() };
  expect(createExportedFile(request, getShownBank(simulation), {}).bytes).not.toHaveLength(0);
}

/** Returns an action that starts `task` and does not wait for it. */
export function runInBackground(task: (simulation: Simulation) => Promise<unknown>) {
  return (simulation: Simulation) => simulation.startTask(task(simulation));
}

function openBank(simulation: Simulation) {
  return simulation.bankList.openBank(pickBankId(simulation), simulation.random.pickPatternIndex());
}

function renameBank(simulation: Simulation) {
  const name = simulation.random.pickItem(BANK_NAMES);
  return simulation.bankList.renameBank(pickBankId(simulation), name);
}

const viewBank = (simulation: Simulation) => simulation.bankList.viewBank(pickBankId(simulation));

function deleteBank(simulation: Simulation) {
  return simulation.bankList.deleteBank(pickBankId(simulation));
}

export const BANK_ACTIONS: ActionTable<Simulation> = {
  refreshBanks: [6, runInBackground(({ bankList }) => bankList.refreshBanks())],
  loadMoreBanks: [1, runInBackground(({ bankList }) => bankList.loadMoreBanks())],
  createEmptyBank: [1, runInBackground(({ bankList }) => bankList.createEmptyBank())],
  viewBank: [4, runInBackground(viewBank)],
  openBank: [6, runInBackground(openBank)],
  renameBank: [3, runInBackground(renameBank)],
  deleteBank: [12, runInBackground(deleteBank)],
  importSampleFile: [1, importSampleFile],
  exportAndImportBank: [1, exportAndImportBank],
  exportPattern: [2, exportPattern],
};
