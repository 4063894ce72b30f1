import { dependencies } from '@/package.json';

import { loadLicenses } from '../loadLicenses';

function getLicenseText(packageName: string) {
  return loadLicenses()
    .find(({ name }) => name === packageName)
    ?.paragraphs.join('\n');
}

test('every production dependency has a license text (if not, run `npm run licenses`)', () => {
  expect(Object.keys(dependencies).filter((name) => !getLicenseText(name))).toEqual([]);
});

test.each([
  ['@expo-google-fonts/inter', /The Inter Project Authors[^]*SIL OPEN FONT LICENSE/],
  ['@expo-google-fonts/space-mono', /The Space Mono Project Authors[^]*SIL OPEN FONT LICENSE/],
  ['Feather icons', /Cole Bemis[^]*Permission is hereby granted/],
])('%s has its copyright notice and its terms', (name, expectedText) => {
  expect(getLicenseText(name)).toMatch(expectedText);
});

test('development tools are not listed', () => {
  expect(['jest', 'sql.js', 'react-native-web'].filter(getLicenseText)).toEqual([]);
});
