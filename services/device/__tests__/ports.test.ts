import type { MidiPortInfo } from '../../MidiPort';
import { findTd3PortPairs, isTd3Name } from '../ports';

function createPort(name: string, direction: MidiPortInfo['direction'], deviceId: string) {
  return { id: `${deviceId}-${direction}`, name, direction, deviceId };
}

test.each(['TD-3', 'TD-3-MO', 'TD-3 MIDI 1', '2- TD-3', 'Behringer TD-3', 'td3'])(
  '%s is a candidate',
  (name) => expect(isTd3Name(name)).toBe(true),
);

test.each(['TD-30', 'TD-30KV', 'TD-17', 'TB-3', 'TB-03', 'RD-6', 'CRAVE', 'STD-3'])(
  '%s is not a candidate',
  (name) => expect(isTd3Name(name)).toBe(false),
);

test.each([
  ['TD-3', 'TD-3-MO'],
  ['TD-3', 'TD-3'],
])('T10: pairs the ports of %s and %s by unit, in any listing order', (firstName, secondName) => {
  const pairs = findTd3PortPairs([
    createPort(secondName, 'input', 'b'),
    createPort(firstName, 'input', 'a'),
    createPort(firstName, 'output', 'a'),
    createPort(secondName, 'output', 'b'),
  ]);

  expect(pairs.map(({ input, output }) => [input?.id, output.id])).toEqual([
    ['a-input', 'a-output'],
    ['b-input', 'b-output'],
  ]);
});

test('a unit whose input is not listed yet is not a candidate', () => {
  expect(findTd3PortPairs([createPort('TD-3', 'output', 'a')])).toEqual([]);
});
