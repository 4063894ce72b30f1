/** The App Group container that the app and the plugin both reach. Paths are relative to it. */
export interface SharedDirectory {
  /** Returns the names of the files in `directoryPath`, or none if it does not exist. */
  listFiles(directoryPath: string): Promise<string[]>;
  /** Returns null if the file does not exist. */
  readFile(filePath: string): Promise<string | null>;
  /** Atomic: a reader in the other process gets the old text or the new text. */
  writeFile(filePath: string, text: string): Promise<void>;
  /** Succeeds if the file does not exist. */
  deleteFile(filePath: string): Promise<void>;
}
