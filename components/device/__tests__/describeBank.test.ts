import { describeBank } from '../describeBank';

const NOW = new Date(2027, 0, 10, 22, 0);

test.each([
  ['user', '2027-01-01T10:00', '2027-01-10T21:59:30', 'Edited just now'],
  ['user', '2027-01-09T10:00', '2027-01-09T10:00', 'Created yesterday 10:00'],
  ['device', '2027-01-10T21:40', '2027-01-10T21:50', 'From device · today 21:40'],
  ['import', '2027-01-02T08:05', '2027-01-02T08:05', 'Imported 2 Jan 08:05'],
  ['import', '2026-03-02T08:05', '2026-12-24T08:05', 'Edited 24 Dec 2026'],
] as const)('a %s bank created %s and updated %s', (source, createdAt, updatedAt, expected) => {
  expect(describeBank({ id: 'id', name: 'Bank', source, createdAt, updatedAt }, NOW)).toBe(
    expected,
  );
});
