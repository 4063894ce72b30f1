import * as fc from 'fast-check';

import { createBank } from '@/domain/bank';
import { decodePatternBlock, encodePatternBlock } from '@/formats/patternBlock';
import { bankContentArbitrary } from '@/test/support/arbitraries';

import {
  createProjectDocument,
  decodeProjectDocument,
  encodeProjectDocument,
} from '../projectDocument';

const SEED = 6;

test('a document keeps every field of its bank, its selection and its settings', () => {
  fc.assert(
    fc.property(bankContentArbitrary, fc.integer({ min: 60, max: 180 }), (content, tempo) => {
      const patterns = content.patterns.map((pattern) => ({ ...pattern, tempo }));
      const document = {
        bank: createBank('Säure "303" 🍋', 'user', { ...content, patterns }),
        patternIndex: 63,
        settings: { 'settings.midiChannel': '5' },
      };

      expect(decodeProjectDocument(encodeProjectDocument(document))).toEqual(document);
    }),
    { seed: SEED, numRuns: 10 },
  );
});

test('an unedited pattern keeps its source block, reserved bytes included', () => {
  const document = createProjectDocument();
  const block = encodePatternBlock(document.bank.patterns[0]).with(103, 0x0a);
  const patterns = document.bank.patterns.with(0, decodePatternBlock(block, 0));

  const text = encodeProjectDocument({ ...document, bank: { ...document.bank, patterns } });

  expect(decodeProjectDocument(text)?.bank.patterns[0].sourceBlock).toEqual(block);
});

test.each<[string, (json: any) => unknown]>([
  ['a later version', (json) => (json.version = 2)],
  ['63 patterns', (json) => json.bank.patterns.pop()],
  ['a short block', (json) => (json.bank.patterns[3].block = '00')],
  ['an invalid block', (json) => (json.bank.patterns[3].block = 'FF'.repeat(112))],
  ['a tempo out of range', (json) => (json.bank.patterns[3].tempo = 0)],
  ['a pattern index out of range', (json) => (json.patternIndex = 64)],
  ['an id that is a path', (json) => (json.bank.id = '../index')],
])('a document with %s is refused', (_title, damageJson) => {
  const json = JSON.parse(encodeProjectDocument(createProjectDocument()));
  damageJson(json);

  expect(decodeProjectDocument(JSON.stringify(json))).toBeNull();
});

test('a truncated document is refused', () => {
  const text = encodeProjectDocument(createProjectDocument());

  fc.assert(
    fc.property(fc.nat(text.length - 1), (length) => {
      expect(decodeProjectDocument(text.slice(0, length))).toBeNull();
    }),
    { seed: SEED },
  );
});
