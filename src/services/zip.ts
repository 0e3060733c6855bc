export interface ZipEntry {
  /** The name as stored in the archive, not validated. */
  name: string;
  isDirectory: boolean;
  /** The uncompressed size that the archive declares, not verified. */
  byteCount: number;
}

export interface ArchiveOptions {
  isCompressed: boolean;
}

/** Calls must not overlap. A failed or cancelled call can leave partial output. */
export interface Zip {
  /** Archives the contents of `sourceDirectory`. `archivePath` must not exist. */
  createArchive(
    sourceDirectory: string,
    archivePath: string,
    options: ArchiveOptions,
  ): Promise<void>;
  /** Rejects if the file is not a complete zip archive. */
  listEntries(archivePath: string): Promise<ZipEntry[]>;
  /**
   * Extracts the entries in `entryNames`, or every entry if it is omitted. The name of a directory
   * selects its contents. The native library compares every entry with every name.
   */
  extractArchive(
    archivePath: string,
    outputDirectory: string,
    entryNames?: string[],
  ): Promise<void>;
  /** Asks the running call to stop. Await that call before removing its files. */
  cancel(): void;
}
