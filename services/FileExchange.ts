export interface PickedFile {
  readonly name: string;
  /** Known before the file is read, so that an oversized file is refused unread. */
  readonly byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface ExportedFile {
  readonly name: string;
  readonly mimeType: string;
  readonly bytes: Uint8Array;
}

export interface FileExchange {
  /** Presents the system picker. Resolves to an empty list if the user cancels. */
  pickFiles(): Promise<PickedFile[]>;
  /** Presents the system share sheet. Cancelling is not an error. */
  shareFile(file: ExportedFile): Promise<void>;
}
