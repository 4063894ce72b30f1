import { defineState } from './support/defineState';
import { openTab, tapButton } from '../browser/support/preview';

defineState('settings', (page) => openTab(page, 'Settings'));

defineState('settings-appearance', (page) => openTab(page, 'Settings'), {
  beforeCapture: (page) =>
    page
      .getByRole('radio', { name: 'Tangerine' })
      .evaluate((swatch) => swatch.scrollIntoView({ block: 'center' })),
});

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
  await tapButton(page, '@babel/runtime');
});
