import { MidiAccessDeniedError, type MidiPortInfo } from '@/services/MidiPort';
import { nativeModules } from '@/test/native/support/nativeModuleMocks';

import { NativeMidiPort } from '../NativeMidiPort';

jest.mock('expo', () => jest.requireActual('@/test/native/support/nativeModuleMocks').expoMock);

const { CitricMidi } = nativeModules;

const INPUT: MidiPortInfo = { id: '1', name: 'TD-3', direction: 'input', deviceId: 'a' };
const OUTPUT: MidiPortInfo = { id: '2', name: 'TD-3', direction: 'output', deviceId: 'a' };

async function openPort(carriesSequencedNotes = true) {
  const port = new NativeMidiPort({ carriesSequencedNotes });
  await port.open(INPUT.id, OUTPUT.id);
  const [connectionId] = CitricMidi.openConnection.mock.lastCall;
  return { port, connectionId };
}

test('lists the native ports', async () => {
  const { port } = await openPort();
  CitricMidi.listPorts.mockResolvedValue([INPUT, OUTPUT]);

  expect(await port.listPorts()).toEqual([INPUT, OUTPUT]);
});

test.each([true, false])('opens with carriesSequencedNotes = %s', async (carriesSequencedNotes) => {
  const { connectionId } = await openPort(carriesSequencedNotes);

  expect(CitricMidi.openConnection.mock.calls).toEqual([
    [connectionId, '1', '2', carriesSequencedNotes],
  ]);
});

test('B6: sends and closes on its own connection', async () => {
  const first = await openPort();
  const second = await openPort();
  const message = Uint8Array.of(0xf0, 0x06, 0xf7);

  await first.port.send(message);
  await second.port.close();

  expect(first.connectionId).not.toBe(second.connectionId);
  expect(CitricMidi.sendMessage.mock.calls).toEqual([[first.connectionId, message]]);
  expect(CitricMidi.closeConnection.mock.calls).toEqual([[second.connectionId]]);
});

test('B6: receives the bytes of its own connection only', async () => {
  const first = await openPort();
  const second = await openPort();
  const listener = jest.fn();
  first.port.addListener('message', listener);

  CitricMidi.emit('onMidiBytes', { connectionId: second.connectionId, bytes: [0xf8] });
  CitricMidi.emit('onMidiBytes', { connectionId: first.connectionId, bytes: [0xf0, 0x00] });

  expect(listener.mock.calls).toEqual([[Uint8Array.of(0xf0, 0x00)]]);
});

test('rejects when the native send fails', async () => {
  const { port } = await openPort();
  CitricMidi.sendMessage.mockRejectedValue(new Error('EPIPE'));

  await expect(port.send(Uint8Array.of(0xf8))).rejects.toThrow('EPIPE');
});

test('B8: reports a port whose id changed as removed and added', async () => {
  const { port } = await openPort();
  const [onAdded, onRemoved] = [jest.fn(), jest.fn()];
  port.addListener('portAdded', onAdded);
  port.addListener('portRemoved', onRemoved);
  const newOutput = { ...OUTPUT, id: '3' };

  CitricMidi.emit('onMidiPortsChanged', {
    previousPorts: [INPUT, OUTPUT],
    ports: [INPUT, newOutput],
  });

  expect(onRemoved.mock.calls).toEqual([[OUTPUT]]);
  expect(onAdded.mock.calls).toEqual([[newOutput]]);
});

test('leaves no native listener after unsubscribing', async () => {
  const { port } = await openPort();

  port.addListener('message', jest.fn())();

  expect(CitricMidi.listenerCount('onMidiBytes')).toBe(0);
});

describe('Bluetooth picker', () => {
  const showPicker = () =>
    new NativeMidiPort({
      carriesSequencedNotes: true,
      hasBluetoothPicker: true,
    }).showBluetoothPicker?.();

  test('is absent by default', async () => {
    expect((await openPort()).port.showBluetoothPicker).toBeUndefined();
  });

  test('rejects with MidiAccessDeniedError when the permission is denied', async () => {
    const error = Object.assign(new Error('Denied'), { code: 'ERR_BLUETOOTH_DENIED' });
    CitricMidi.showBluetoothPicker.mockRejectedValue(error);

    await expect(showPicker()).rejects.toBeInstanceOf(MidiAccessDeniedError);
  });

  test('passes any other error on', async () => {
    const error = Object.assign(new Error('No view controller'), { code: 'ERR_MIDI' });
    CitricMidi.showBluetoothPicker.mockRejectedValue(error);

    await expect(showPicker()).rejects.toBe(error);
  });
});
