import { FakeTd3 } from '@/dev/fakes/FakeTd3';
import {
  createDeviceHarness,
  loadBackups,
  recordCommands,
  type DeviceHarness,
} from '@/test/support/createDeviceHarness';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const flushReplies = () => jest.advanceTimersByTimeAsync(0);

function createSynth() {
  return { portName: 'Volca Bass', receiveMessage: jest.fn() };
}

function findPort({ getDevice }: DeviceHarness, name: string, direction: string) {
  return getDevice().ports.find((port) => port.name === name && port.direction === direction)!;
}

describe('identification', () => {
  test.each([
    ['TD-3', '1.3.7', 'TD-3'],
    ['TD-3-MO', '2.0.1', 'TD-3-MO'],
    ['TD-3', '2.0.1', 'TD-3-MO'],
  ])('T6: %s with firmware %s connects as a %s', async (productName, firmware, model) => {
    const td3 = new FakeTd3({ productName, firmware, inputChannel: 2 });
    const { getDevice } = await createDeviceHarness({ td3 });

    expect(getDevice().identity).toEqual({
      productName,
      model,
      firmwareVersion: firmware,
      inputChannel: 2,
      accentThreshold: 95,
    });
  });

  test('a device that does not report its configuration connects within 2 s', async () => {
    const { midiPort, getDevice } = await createDeviceHarness({ isAttached: false });
    midiPort.attachDevice(new FakeTd3({ inputChannel: null }));
    await jest.advanceTimersByTimeAsync(1999);

    expect(getDevice().identity).toMatchObject({ inputChannel: null, accentThreshold: null });
  });

  test('a matching port name without a reply is never Connected', async () => {
    const { td3, midiPort, getDevice } = await createDeviceHarness({ isAttached: false });
    td3.setReplyLimit(0);
    midiPort.attachDevice(td3);

    await jest.advanceTimersByTimeAsync(2999);
    expect(getDevice().status).toBe('connecting');
    await jest.advanceTimersByTimeAsync(1);
    expect(getDevice()).toMatchObject({ status: 'error', identity: null });
  });

  test('a silent port named TD-3 does not keep a real TD-3 from connecting', async () => {
    const { td3, midiPort, getDevice } = await createDeviceHarness({ isAttached: false });
    td3.setReplyLimit(0);
    midiPort.attachDevice(td3);
    midiPort.attachDevice(new FakeTd3({ productName: 'TD-3-MO' }));
    await jest.advanceTimersByTimeAsync(3000);

    expect(getDevice().identity?.productName).toBe('TD-3-MO');
  });

  test('a port with another name receives nothing', async () => {
    const { midiPort, getDevice } = await createDeviceHarness({ isAttached: false });
    const drumModule = new FakeTd3({ portName: 'TD-30' });
    const commands = recordCommands(drumModule);
    midiPort.attachDevice(drumModule);
    await flushReplies();

    expect(getDevice().status).toBe('offline');
    expect(commands).toEqual([]);
  });
});

describe('loss of the device', () => {
  test('T7: a listed port that stops answering ends in Error after one timeout', async () => {
    const { td3, getDevice } = await createDeviceHarness();
    td3.setReplyLimit(0);
    void getDevice().backUpBank('Backup');
    await jest.advanceTimersByTimeAsync(3000);
    expect(getDevice()).toMatchObject({ status: 'error', identity: null });

    td3.setReplyLimit(null);
    await getDevice().reconnect();
    expect(getDevice().status).toBe('connected');
  });

  test('after a timeout, a device that answers the product name request is Connected', async () => {
    const { td3, getDevice } = await createDeviceHarness();
    const commands = recordCommands(td3);
    td3.injectFault('lateReply');
    void getDevice().backUpBank('Backup');
    await jest.advanceTimersByTimeAsync(4000);

    expect(commands).toEqual([0x77, 0x06]);
    expect(getDevice().status).toBe('connected');
  });

  test('B7: an unplug goes Offline even if closing the dead port fails', async () => {
    const { td3, midiPort, getDevice } = await createDeviceHarness();
    const close = jest.spyOn(midiPort, 'close').mockRejectedValue(new Error('EPIPE'));
    midiPort.detachDevice(td3);
    await flushReplies();

    expect(close).toHaveBeenCalledTimes(1);
    expect(getDevice()).toMatchObject({ status: 'offline', identity: null, ports: [] });
  });

  test('B8: Backup works after attach, detach, attach', async () => {
    const { td3, midiPort, bankRepository, getDevice } = await createDeviceHarness();
    midiPort.detachDevice(td3);
    midiPort.attachDevice(td3);
    await flushReplies();
    await getDevice().backUpBank('After replug');

    expect(await loadBackups(bankRepository)).toMatchObject([{ name: 'After replug' }]);
  });

  test('plugging another instrument in and out does not disturb a transfer', async () => {
    const { td3, midiPort, getDevice, getToast } = await createDeviceHarness();
    const synth = createSynth();
    td3.subscribeToInput(() => {
      midiPort.attachDevice(synth);
      midiPort.detachDevice(synth);
    });
    await getDevice().backUpBank('Backup');

    expect(getToast()?.tone).toBe('success');
  });

  test('a port that another app holds gives Error', async () => {
    const { td3, midiPort, getDevice } = await createDeviceHarness({ isAttached: false });
    jest.spyOn(midiPort, 'open').mockRejectedValue(new Error('The port is in use'));
    midiPort.attachDevice(td3);
    await flushReplies();

    expect(getDevice()).toMatchObject({ status: 'error', connectionError: 'openFailed' });
  });
});

describe('port selection', () => {
  test.each([
    ['output', 'selectOutput'],
    ['input', 'selectInput'],
  ] as const)('T10: picking the second unit’s %s moves both ports', async (direction, action) => {
    const harness = await createDeviceHarness();
    const { midiPort, getDevice } = harness;
    midiPort.attachDevice(new FakeTd3({ productName: 'TD-3-MO' }));
    await flushReplies();
    expect(getDevice().ports).toHaveLength(4);
    expect(getDevice().identity?.productName).toBe('TD-3');

    await getDevice()[action](findPort(harness, 'TD-3-MO', direction));

    expect(getDevice().identity?.productName).toBe('TD-3-MO');
    expect(getDevice().portPair).toMatchObject({
      input: { name: 'TD-3-MO' },
      output: { name: 'TD-3-MO' },
    });
  });

  test('a TD-3 behind ports with another name connects when picked by hand', async () => {
    const harness = await createDeviceHarness({ isAttached: false });
    harness.midiPort.attachDevice(new FakeTd3({ portName: 'USB MIDI' }));
    await flushReplies();
    await harness.getDevice().selectInput(findPort(harness, 'USB MIDI', 'input'));

    expect(harness.getDevice().status).toBe('connected');
  });

  async function createHarnessWithSynth(isAttached: boolean) {
    const harness = await createDeviceHarness({ isAttached });
    const synth = createSynth();
    harness.midiPort.attachDevice(synth);
    await flushReplies();
    await harness.getDevice().selectOutput(findPort(harness, 'Volca Bass', 'output'));
    return { ...harness, synth };
  }

  test('another output stays open for notes, needs no input and leaves Offline', async () => {
    const { synth, midiPort, getDevice } = await createHarnessWithSynth(true);
    const note = Uint8Array.of(0x90, 36, 100);
    await midiPort.send(note);

    expect(getDevice()).toMatchObject({ status: 'offline', portPair: { input: null } });
    expect(synth.receiveMessage.mock.calls).toEqual([[note]]);
  });

  test('a picked output opens again after a replug', async () => {
    const { synth, midiPort, getDevice } = await createHarnessWithSynth(false);
    midiPort.detachDevice(synth);
    midiPort.attachDevice(synth);
    await flushReplies();
    await midiPort.send(Uint8Array.of(0x90, 36, 100));

    expect(getDevice().portPair?.output.name).toBe('Volca Bass');
    expect(synth.receiveMessage).toHaveBeenCalledTimes(1);
  });

  test('a TD-3 replaces a picked output for as long as it is plugged in', async () => {
    const { td3, midiPort, getDevice } = await createHarnessWithSynth(false);
    midiPort.attachDevice(td3);
    await flushReplies();
    expect(getDevice().status).toBe('connected');

    midiPort.detachDevice(td3);
    await flushReplies();
    expect(getDevice().portPair?.output.name).toBe('Volca Bass');
  });

  test('picking no output disconnects', async () => {
    const { getDevice } = await createDeviceHarness();
    await getDevice().selectOutput(null);

    expect(getDevice()).toMatchObject({ status: 'offline', portPair: null });
  });
});

describe('permissions', () => {
  test('denied MIDI access is reported until it is granted', async () => {
    const { midiPort, getDevice } = await createDeviceHarness();
    midiPort.setAccessDenied(true);
    await flushReplies();
    expect(getDevice()).toMatchObject({ status: 'accessDenied', identity: null });

    midiPort.setAccessDenied(false);
    await flushReplies();
    expect(getDevice().status).toBe('connected');
  });

  test('a denied Bluetooth permission is reported and does not block USB', async () => {
    const { td3, midiPort, getDevice } = await createDeviceHarness({ isAttached: false });
    midiPort.setBluetoothDenied(true);
    await getDevice().showBluetoothPicker();
    expect(getDevice().status).toBe('accessDenied');

    midiPort.attachDevice(td3);
    await flushReplies();
    expect(getDevice().status).toBe('connected');
  });
});

test.each([
  [false, 2],
  [true, 5],
])('with isMidiChannelUserSet %p, the channel becomes %i', async (isUserSet, expected) => {
  const { settingsStore } = await createDeviceHarness({
    td3: new FakeTd3({ inputChannel: 2 }),
    settings: { midiChannel: 5, isMidiChannelUserSet: isUserSet },
  });

  expect(settingsStore.getState().settings.midiChannel).toBe(expected);
});
