import { FakeTd3 } from '@/dev/fakes/FakeTd3';
import { createTestServices } from '@/test/support/createTestServices';

import { createStores } from '../createStores';

async function listChannelMessagesAfterReplug({ isPlaying }) {
  const services = createTestServices();
  const stores = await createStores(services);
  const td3 = new FakeTd3({ inputChannel: 2 });
  const messages = [];
  td3.subscribeToInput((message) => messages.push([...message]));
  const attachDevice = () => {
    services.midiPort.attachDevice(td3);
    return new Promise(setImmediate);
  };

  await attachDevice();
  if (isPlaying) stores.transportStore.getState().togglePlayback();
  services.midiPort.detachDevice(td3);
  await attachDevice();
  stores.dispose();
  return messages.filter(([status]) => status !== 0xf0);
}

test('a TD-3 unplugged during playback gets All Notes Off on its channel', async () => {
  expect(await listChannelMessagesAfterReplug({ isPlaying: true })).toEqual([[0xb1, 123, 0]]);
});

test('a TD-3 unplugged while stopped gets nothing', async () => {
  expect(await listChannelMessagesAfterReplug({ isPlaying: false })).toEqual([]);
});
