import type { ExportedFile, FileExchange, PickedFile } from '@/services/FileExchange';
import { SystemFileExchange } from '@/services/files/SystemFileExchange';
import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

/** The browser reads an object URL after the click returns, so revoking it is deferred. */
const REVOKE_DELAY_MS = 60_000;

/** Returns the real implementation on a phone, and a file input and downloads in a browser. */
export function createPreviewFileExchange(): FileExchange {
  if (Platform.OS !== 'web') return new SystemFileExchange();
  return { pickFiles: pickBrowserFiles, shareFile: downloadFile };
}

async function pickBrowserFiles(): Promise<PickedFile[]> {
  const { output } = await getDocumentAsync({ multiple: true, base64: false });
  return Array.from(output ?? [], (file) => ({
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  }));
}

async function downloadFile({ name, mimeType, bytes }: ExportedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), REVOKE_DELAY_MS);
}
