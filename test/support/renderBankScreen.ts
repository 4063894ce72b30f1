import { FakeTd3 } from '@/dev/fakes/FakeTd3';
import type { Bank } from '@/domain/bank';
import type { Settings } from '@/domain/settings';
import { encodePatternBlock } from '@/formats/patternBlock';
import { getSettingKey } from '@/services/storage/loadSettings';

import { createTestServices } from './createTestServices';
import { advanceTime, openTab, renderApp } from './renderApp';
import { createTestBank } from './sampleBanks';
import { SAMPLE_CONTENT } from './sampleFiles';

/** Has rests, ties, short patterns with notes past their step count, and 64 different tempos. */
export const LIVE_BANK = createTestBank({
  ...SAMPLE_CONTENT,
  name: 'Live',
  patterns: SAMPLE_CONTENT.patterns.map((pattern, index) => ({ ...pattern, tempo: 100 + index })),
});

/** Returns a TD-3 that holds the patterns of `bank`. */
export function createTd3WithBank(bank: Bank, readDelayMs = 0) {
  const td3 = new FakeTd3({ readDelayMs });
  bank.patterns.forEach((pattern, index) =>
    td3.setPatternBlock(index, encodePatternBlock(pattern)),
  );
  return td3;
}

/** Launches the app with `banks` saved, the first as the working bank, and opens the Bank tab. */
export async function renderBankScreen(
  banks: Bank[] = [LIVE_BANK],
  { td3, settings = {} }: { td3?: FakeTd3; settings?: Partial<Settings> } = {},
) {
  const services = createTestServices();
  const { bankRepository, midiPort, settingsStorage } = services;
  jest.useRealTimers();
  await bankRepository.open();
  for (const bank of banks) await bankRepository.saveBank(bank);
  await bankRepository.saveSelection({ bankId: banks[0].id, patternIndex: 0 });
  for (const [name, value] of Object.entries(settings)) {
    await settingsStorage.setItem(getSettingKey(name as keyof Settings), JSON.stringify(value));
  }
  if (td3) midiPort.attachDevice(td3);

  await renderApp(services);
  await advanceTime(1000);
  await openTab('Bank');
  return {
    ...services,
    /** Returns every saved bank, most recently updated first. */
    async readSavedBanks() {
      const summaries = await bankRepository.listBanks(0, 100);
      return Promise.all(summaries.map(async ({ id }) => (await bankRepository.getBank(id))!));
    },
  };
}
