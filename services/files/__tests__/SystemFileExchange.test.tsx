import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { SystemFileExchange } from '../SystemFileExchange';

// expo-file-system runs on the in-memory native module that it ships for Jest.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BYTES = Uint8Array.of(1, 2, 3);

async function shareFile(fileExchange, name, bytes = BYTES) {
  await fileExchange.shareFile({ name, mimeType: 'audio/midi', bytes });
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

test('the picker offers files of every type, several at once, and a cancel gives no file', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await new SystemFileExchange().pickFiles()).toEqual([]);
  expect(getDocumentAsync).toHaveBeenCalledWith(
    expect.objectContaining({ type: '*/*', multiple: true }),
  );
});

test('a picked file has its name, size and bytes', async () => {
  const file = new File(Paths.document, 'picked');
  file.write(BYTES);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name: 'Live.sqs', size: 3, uri: file.uri, lastModified: 0 }],
  });

  const [pickedFile] = await new SystemFileExchange().pickFiles();

  expect(pickedFile).toMatchObject({ name: 'Live.sqs', byteCount: 3 });
  expect(await pickedFile.readBytes()).toEqual(BYTES);
});

test('a shared file has its name and bytes', async () => {
  const file = await shareFile(new SystemFileExchange(), '酸 #1 at 100% 🍋.mid');

  expect(file.name).toBe('酸 #1 at 100% 🍋.mid');
  expect(await file.bytes()).toEqual(BYTES);
});

test('a second export under the same name replaces the first', async () => {
  const fileExchange = new SystemFileExchange();
  await shareFile(fileExchange, 'a.mid');

  const file = await shareFile(fileExchange, 'a.mid', Uint8Array.of(9));

  expect(await file.bytes()).toEqual(Uint8Array.of(9));
});

test('an export stays readable until the first export of the next launch', async () => {
  const fileExchange = new SystemFileExchange();
  const firstFile = await shareFile(fileExchange, 'a.mid');

  await shareFile(fileExchange, 'b.mid');
  expect(firstFile.exists).toBe(true);

  await shareFile(new SystemFileExchange(), 'c.mid');
  expect(firstFile.exists).toBe(false);
});
