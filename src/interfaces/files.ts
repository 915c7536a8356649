export type FileEncoding = 'utf8' | 'base64';

/**
 * Every `path` is relative, because iOS moves the app container on updates.
 * Paths under `cache/` are temporary and shareable; all others are permanent.
 * Android's cloud backup omits them, so a restored ledger can reference a
 * missing file. Writes create missing parent directories and replace an
 * existing file.
 */
export interface FileStorage {
  /** Copies a file from outside the storage (picker, camera, other app). */
  importFile(sourceUri: string, path: string): Promise<void>;
  readFile(path: string, encoding: FileEncoding): Promise<string>;
  /** Reads up to `byteCount` bytes from `byteOffset`. */
  readRange(
    path: string,
    byteOffset: number,
    byteCount: number,
    encoding: FileEncoding,
  ): Promise<string>;
  writeFile(path: string, data: string, encoding: FileEncoding): Promise<void>;
  appendFile(path: string, data: string, encoding: FileEncoding): Promise<void>;
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Deletes a file or a directory tree. A missing `path` is not an error. */
  deletePath(path: string): Promise<void>;
  /** Returns the size in bytes, or null if the file does not exist. */
  getSize(path: string): Promise<number | null>;
  /** Returns the paths of the files directly inside `directory`. */
  listFiles(directory: string): Promise<string[]>;
  /** Returns a URI for `Image`, uploads and the share sheet. */
  getUri(path: string): Promise<string>;
}

export interface PickedFile {
  uri: string;
  name: string;
}

/** Each method resolves to null when the user cancels. */
export interface FilePicker {
  pickImage(): Promise<PickedFile | null>;
  pickDocument(type: 'pdf' | 'any'): Promise<PickedFile | null>;
}

export interface Sharing {
  /**
   * Opens the share sheet for stored files. Resolves to false on cancel. On
   * Android the receiving app reads the files after this resolves.
   */
  shareFiles(paths: string[], mimeType: string): Promise<boolean>;
}
