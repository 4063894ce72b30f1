import type { ExportedFile, FileExchange, PickedFile } from '@/services/FileExchange';

export interface FakeFile {
  readonly name: string;
  readonly bytes: Uint8Array;
}

/** Stands in for the system picker and share sheet. With nothing queued, a pick is cancelled. */
export class FakeFileExchange implements FileExchange {
  /** Every file passed to `shareFile`, oldest first. */
  readonly sharedFiles: ExportedFile[] = [];
  /** The name of every picked file whose bytes were read. */
  readonly readFileNames: string[] = [];
  /** While set, `shareFile` rejects with it. */
  shareError: Error | null = null;

  private readonly queuedPicks: (readonly FakeFile[])[] = [];

  /** Makes the next `pickFiles` call resolve to `files`. */
  queuePick(...files: FakeFile[]): void {
    this.queuedPicks.push(files);
  }

  queueCancel(): void {
    this.queuePick();
  }

  async pickFiles(): Promise<PickedFile[]> {
    const files = this.queuedPicks.shift() ?? [];
    return files.map(({ name, bytes }) => ({
      name,
      byteCount: bytes.length,
      readBytes: async () => {
        this.readFileNames.push(name);
        return bytes;
      },
    }));
  }

  async shareFile(file: ExportedFile): Promise<void> {
    if (this.shareError) throw this.shareError;
    this.sharedFiles.push(file);
  }
}
