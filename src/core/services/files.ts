export interface WritableFile {
  uri: string;
  /** Appends `bytes` to the file. */
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

export interface ReadableFile {
  sizeBytes: number;
  /** Returns up to `length` bytes from `offset`; fewer at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

export interface FileService {
  /** Creates an empty file in the export directory, replacing one with the same `fileName`. */
  createExportFile(fileName: string): Promise<WritableFile>;
  /** Deletes every export and the temporary copies that printing and picking leave behind. */
  deleteExports(): Promise<void>;
  /** Opens the system file picker. Resolves to `null` when the user cancels. */
  pickFile(): Promise<ReadableFile | null>;
}
