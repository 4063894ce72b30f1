import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { ExportedFile, FileExchange, PickedFile } from '../FileExchange';

const EXPORT_DIRECTORY_NAME = 'exports';

/** The system's document picker and share sheet. */
export class SystemFileExchange implements FileExchange {
  private hasDeletedOldExports = false;

  async pickFiles(): Promise<PickedFile[]> {
    const result = await getDocumentAsync({
      // .sqs, .seq and .syx have no registered MIME type, so any narrower filter hides them.
      type: '*/*',
      multiple: true,
      // Android would copy a file of any size on its main thread before the size can be checked.
      copyToCacheDirectory: false,
    });
    if (result.canceled) return [];

    return result.assets.map((asset) => ({
      name: asset.name,
      // An Android document provider can omit the size. The decoder checks it again.
      byteCount: asset.size ?? 0,
      readBytes: () => new File(asset.uri).bytes(),
    }));
  }

  async shareFile({ name, mimeType, bytes }: ExportedFile): Promise<void> {
    const file = new File(this.prepareExportDirectory(), name);
    file.create({ overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  }

  /**
   * On Android the receiving app can read a file long after `shareAsync` resolves, so exports are
   * kept until the first export of the next launch.
   */
  private prepareExportDirectory(): Directory {
    const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
    if (!this.hasDeletedOldExports && directory.exists) directory.delete();
    this.hasDeletedOldExports = true;
    directory.create({ idempotent: true });
    return directory;
  }
}
