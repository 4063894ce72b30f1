import * as fc from 'fast-check';

import { isSharp } from '@/domain/pitch';

import {
  computeRollGeometry,
  getBottom,
  getCenter,
  getRight,
  getRowBox,
  getStepBox,
  ROWS,
  STEP_INDEXES,
} from '../geometry';
import { findArea, findKey, findOctave, findRow, findStepIndex } from '../hitTesting';

function checkEverySize(check) {
  const size = fc.record({
    width: fc.integer({ min: 300, max: 1440 }),
    height: fc.integer({ min: 190, max: 1100 }),
  });
  fc.assert(fc.property(size.map(computeRollGeometry), check), { seed: 303, numRuns: 50 });
}

test('the whole pattern lies inside the roll', () =>
  checkEverySize(({ width, height, grid, flagRows }) => {
    expect(getRight(grid)).toBeLessThanOrEqual(width);
    expect(getBottom(flagRows.slide)).toBeLessThanOrEqual(height);
  }));

test('each black key aligns with its dark row', () =>
  checkEverySize((geometry) => {
    for (const pitch of ROWS.filter(isSharp)) {
      expect(geometry.keys[pitch].box.y).toBeCloseTo(getRowBox(geometry, pitch).y);
    }
  }));

test('white keys meet behind the black keys', () =>
  checkEverySize(({ keys }) => {
    const whiteKeys = keys.filter((key) => !key.isBlack);
    whiteKeys.slice(1).forEach(({ box }, index) => {
      expect(getBottom(box)).toBeCloseTo(whiteKeys[index].box.y);
    });
  }));

test('the center of a key finds that key', () =>
  checkEverySize((geometry) => {
    expect(geometry.keys.map(({ face }) => findKey(geometry, getCenter(face)))).toEqual(ROWS);
  }));

test('a touch beside a black key finds the white key there', () => {
  const geometry = computeRollGeometry({ width: 384, height: 440 });
  const { box } = geometry.keys[1];
  const x = getRight(box) + 5;
  expect(findKey(geometry, { x, y: box.y + 2 })).toBe(2);
  expect(findKey(geometry, { x, y: getBottom(box) - 2 })).toBe(0);
});

test('the center of an octave row finds that octave', () =>
  checkEverySize((geometry) => {
    const octaves = geometry.octaveRows.map(({ box }) => findOctave(geometry, getCenter(box)));
    expect(octaves).toEqual([-1, 0, 1, 2]);
  }));

test('the center of a cell finds that cell', () =>
  checkEverySize((geometry) => {
    for (const stepIndex of STEP_INDEXES) {
      const row = stepIndex % ROWS.length;
      const point = getCenter(getStepBox(geometry, getRowBox(geometry, row), stepIndex));
      const found = [findArea, findStepIndex, findRow].map((find) => find(geometry, point));
      expect(found).toEqual(['grid', stepIndex, row]);
    }
  }));
