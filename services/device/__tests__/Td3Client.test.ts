import { FakeMidiPort } from '@/dev/fakes/FakeMidiPort';
import { FakeTd3, type FakeTd3Options } from '@/dev/fakes/FakeTd3';

import { Td3Client } from '../Td3Client';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function createClient(options?: Partial<FakeTd3Options>) {
  const td3 = new FakeTd3(options);
  const midiPort = new FakeMidiPort();
  midiPort.attachDevice(td3);
  const [input, output] = await midiPort.listPorts();
  await midiPort.open(input.id, output.id);
  const client = new Td3Client(midiPort);
  const productName = client.readProductName();
  await jest.runAllTimersAsync();
  await productName;
  return { td3, midiPort, client };
}

test('B10: reads a reply that arrives in 3-byte chunks between clock bytes', async () => {
  const { td3, client } = await createClient({ chunkLength: 3, sendsClock: true });

  expect(await client.readBlock(17)).toEqual(td3.getPatternBlock(17));
});

test('times out after 3 s and not before', async () => {
  const { td3, client } = await createClient();
  const onError = jest.fn();
  td3.setReplyLimit(0);
  client.readBlock(0).catch(onError);

  await jest.advanceTimersByTimeAsync(2999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ reason: 'timeout' }));
});

test('a late acknowledgement does not confirm the next write', async () => {
  const { td3, client } = await createClient();
  const block = td3.getPatternBlock(0);
  td3.injectFault('lateReply');
  client.writeBlock(0, block).catch(() => undefined);
  await jest.advanceTimersByTimeAsync(3000);

  const commands: number[] = [];
  td3.subscribeToInput((message) => {
    commands.push(message[7]);
    if (message[7] === 0x78) td3.injectFault('refusal');
  });
  const result = client.writeBlock(1, block).catch((error) => error);
  await jest.runAllTimersAsync();

  expect(commands).toEqual([0x06, 0x78]);
  expect(await result).toMatchObject({ reason: 'refused' });
});

test('skips the dump of another address', async () => {
  const { td3, client } = await createClient();
  const otherBlock = td3.getPatternBlock(5).fill(1, 0, 4);
  td3.setPatternBlock(5, otherBlock);
  td3.receiveMessage(Uint8Array.from([0xf0, 0, 0x20, 0x32, 0, 1, 0x0a, 0x77, 0, 5, 0xf7]));

  expect(await client.readBlock(0)).toEqual(td3.getPatternBlock(0));
});

test('time in the background, where timers pause, does not count towards the timeout', async () => {
  const { td3, client } = await createClient({ readDelayMs: 4 });
  const timers: (() => void)[] = [];
  const captureTimer = (callback: () => void) => timers.push(callback);
  const spies = (['setTimeout', 'setInterval'] as const).map((name) =>
    jest.spyOn(globalThis, name).mockImplementation(captureTimer as never),
  );
  const block = client.readBlock(0);
  await jest.advanceTimersByTimeAsync(60_000);
  spies.forEach((spy) => spy.mockRestore());

  // On return every overdue timer fires once, the client's ahead of the device's reply.
  expect(timers).toHaveLength(2);
  timers.forEach((fireTimer) => fireTimer());

  expect(await block).toEqual(td3.getPatternBlock(0));
});

test('B7: a port that fails to send rejects the request at once', async () => {
  const { td3, midiPort, client } = await createClient();
  midiPort.detachDevice(td3);

  await expect(client.readBlock(0)).rejects.toMatchObject({ reason: 'disconnected' });
});
