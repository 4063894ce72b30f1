import { defineState } from './support/defineState';

defineState('start-splash', (page) =>
  page.evaluate(() => {
    citricDev.services.bankRepository.open = () => new Promise(() => {});
    citricDev.restartApp();
  }),
);

defineState('start-database-error', (page) =>
  page.evaluate(() => {
    citricDev.services.bankRepository.open = () => Promise.reject(new Error('disk I/O error'));
    citricDev.restartApp();
  }),
);

defineState('start-render-error', (page) =>
  page.evaluate(() => {
    // React refuses to render an object as text.
    const { bankRepository } = citricDev.services;
    const getBank = bankRepository.getBank.bind(bankRepository);
    bankRepository.getBank = async (bankId) => ({
      ...(await getBank(bankId))!,
      name: {} as string,
    });
    citricDev.restartApp();
  }),
);
