import type { MidiPortInfo } from '../MidiPort';

/** Accepts "TD-3-MO" and "2- TD-3 MIDI 1"; rejects "TD-30" and "TB-3". */
const TD3_NAME_PATTERN = /(^|[^a-z0-9])td-?3($|[^a-z0-9])/i;

export interface PortPair {
  /** Null for an output that only receives notes. */
  readonly input: MidiPortInfo | null;
  readonly output: MidiPortInfo;
}

export function isTd3Name(name: string): boolean {
  return TD3_NAME_PATTERN.test(name);
}

/** Returns the port of the opposite direction on the same physical unit. */
export function findSiblingPort(
  ports: readonly MidiPortInfo[],
  port: MidiPortInfo,
): MidiPortInfo | null {
  const siblings = ports.filter(
    ({ deviceId, direction }) => deviceId === port.deviceId && direction !== port.direction,
  );
  return siblings.find(({ name }) => name === port.name) ?? siblings[0] ?? null;
}

/** Returns one pair for each unit that is named like a TD-3 and has an input and an output. */
export function findTd3PortPairs(ports: readonly MidiPortInfo[]): PortPair[] {
  return ports
    .filter(({ direction, name }) => direction === 'output' && isTd3Name(name))
    .map((output) => ({ input: findSiblingPort(ports, output), output }))
    .filter(({ input }) => input !== null);
}

/** Finds `port` by id, or else by name: ids can change when a cable is plugged in again. */
export function findListedPort(
  ports: readonly MidiPortInfo[],
  port: MidiPortInfo,
): MidiPortInfo | null {
  const matches = ports.filter(
    ({ direction, name }) => direction === port.direction && name === port.name,
  );
  return matches.find(({ id }) => id === port.id) ?? matches[0] ?? null;
}
