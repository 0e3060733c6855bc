export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
  byteCount: number;
  /** Milliseconds since the epoch. */
  modifiedAt: number;
}

/** Every path is absolute, has no `file://` prefix and is not percent-encoded. */
export interface FileSystem {
  /** Holds the database and photos. Its location can change between launches: never persist it. */
  readonly dataDirectory: string;
  /** Holds temporary files. The share sheet can only read files under it. */
  readonly cacheDirectory: string;
  /** Returns a URI that an image component can load. */
  getUri(path: string): string;
  exists(path: string): Promise<boolean>;
  getFileSize(path: string): Promise<number>;
  getFreeSpace(): Promise<number>;
  /** Creates missing parents, and succeeds if the directory exists. */
  createDirectory(path: string): Promise<void>;
  /** Rejects if the directory is missing. */
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  /** `length` must be positive, and `position + length` must not exceed the file size. */
  readBytes(path: string, position: number, length: number): Promise<Uint8Array>;
  /** Creates or overwrites the file. Its parent directory must exist. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Creates the file if it is missing. Its parent directory must exist. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** `destinationPath` must not exist. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** `destinationPath` must not exist. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file or a directory tree, and succeeds if the path is missing. */
  remove(path: string): Promise<void>;
}
