import type { SharedDirectory } from '@/services/plugin/SharedDirectory';

type Operation = keyof SharedDirectory;

/** An in-memory App Group. Give the same instance to the app and to the plugin. */
export class FakeSharedDirectory implements SharedDirectory {
  readonly files = new Map<string, string>();
  /** These operations reject. */
  readonly failingOperations = new Set<Operation>();

  async listFiles(directoryPath: string): Promise<string[]> {
    this.throwIfFailing('listFiles');
    const prefix = `${directoryPath}/`;
    return [...this.files.keys()]
      .filter((filePath) => filePath.startsWith(prefix))
      .map((filePath) => filePath.slice(prefix.length));
  }

  async readFile(filePath: string): Promise<string | null> {
    this.throwIfFailing('readFile');
    return this.files.get(filePath) ?? null;
  }

  async writeFile(filePath: string, text: string): Promise<void> {
    this.throwIfFailing('writeFile');
    this.files.set(filePath, text);
  }

  async deleteFile(filePath: string): Promise<void> {
    this.throwIfFailing('deleteFile');
    this.files.delete(filePath);
  }

  private throwIfFailing(operation: Operation): void {
    if (this.failingOperations.has(operation)) throw new Error(`Injected failure of ${operation}`);
  }
}
