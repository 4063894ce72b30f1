import type { MidiPortInfo } from '../MidiPort';
import {
  findListedPort,
  findSiblingPort,
  findTd3PortPairs,
  isTd3Name,
  type PortPair,
} from './ports';

/** Decides which ports to open, from the user's choice and the units named like a TD-3. */
export class PortSelector {
  private selectedPair: PortPair | null = null;
  /** Units that were attached when the user chose other ports do not connect automatically. */
  private excludedOutputIds = new Set<string>();

  /** A TD-3 output brings its unit's input. Any other output needs no input. */
  selectOutput(ports: readonly MidiPortInfo[], output: MidiPortInfo | null): void {
    const input = output && isTd3Name(output.name) ? findSiblingPort(ports, output) : null;
    this.selectPair(ports, output && { input, output });
  }

  /** Keeps `openOutput`, unless it is missing or the pair would span two TD-3 units. */
  selectInput(
    ports: readonly MidiPortInfo[],
    input: MidiPortInfo | null,
    openOutput: MidiPortInfo | null,
  ): void {
    const needsSibling =
      input !== null &&
      (openOutput === null || (isTd3Name(input.name) && isTd3Name(openOutput.name)));
    const output = (needsSibling ? findSiblingPort(ports, input) : null) ?? openOutput;
    this.selectPair(ports, output && { input, output });
  }

  handlePortRemoval(port: MidiPortInfo): void {
    this.excludedOutputIds.delete(port.id);
  }

  /** Returns the user's choice if its output is listed. */
  getSelectedPair(ports: readonly MidiPortInfo[]): PortPair | null {
    if (this.selectedPair === null) return null;
    const { input, output } = this.selectedPair;
    const listedOutput = findListedPort(ports, output);
    if (listedOutput === null) return null;

    const isOneUnit = input?.deviceId === output.deviceId;
    const inputPorts = ports.filter(
      ({ deviceId }) => !isOneUnit || deviceId === listedOutput.deviceId,
    );
    return { input: input && findListedPort(inputPorts, input), output: listedOutput };
  }

  /** Returns the pairs to ask for a product name, in order. */
  getCandidatePairs(ports: readonly MidiPortInfo[]): PortPair[] {
    const selectedPair = this.getSelectedPair(ports);
    const td3Pairs = findTd3PortPairs(ports).filter(
      ({ output }) => !this.excludedOutputIds.has(output.id),
    );
    if (!selectedPair?.input) return td3Pairs;
    return [selectedPair, ...td3Pairs.filter(({ output }) => output !== selectedPair.output)];
  }

  private selectPair(ports: readonly MidiPortInfo[], pair: PortPair | null): void {
    this.selectedPair = pair;
    this.excludedOutputIds = new Set(findTd3PortPairs(ports).map(({ output }) => output.id));
  }
}
