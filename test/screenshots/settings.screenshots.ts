import { defineState } from './support/defineState';
import { openTab, tapButton } from '../browser/support/preview';

defineState('settings', (page) => openTab(page, 'Settings'));

defineState(
  'settings-about',
  async (page) => {
    await openTab(page, 'Settings');
    await page.getByRole('radio', { name: 'Tangerine' }).tap();
  },
  { beforeCapture: (page) => page.getByText('not affiliated').scrollIntoViewIfNeeded() },
);

defineState('settings-licenses', async (page) => {
  await openTab(page, 'Settings');
  await tapButton(page, 'Open-source licences');
  await tapButton(page, '@expo/vector-icons');
});
