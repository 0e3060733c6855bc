export interface PickedDocument {
  name: string;
  /** Null if the document provider does not report a size. */
  byteCount: number | null;
  /** Copies the document to a path that does not exist yet. Can be called once. */
  copyTo(destinationPath: string): Promise<void>;
}

/** A file under the cache directory. Receivers see the last segment of `path` as its name. */
export interface OutgoingFile {
  path: string;
  mimeType: string;
}

export interface DocumentPicker {
  /** Returns null if the user cancels. Any file type can be picked. */
  pickDocument(): Promise<PickedDocument | null>;
  /** Opens the system's save dialog. Returns false if the user cancels. */
  saveDocument(file: OutgoingFile): Promise<boolean>;
}

export type ShareOutcome = 'delivered' | 'dismissed' | 'unknown';

export interface ShareSheet {
  /** A receiver can read the file later, so it must not be removed. */
  shareFile(file: OutgoingFile): Promise<ShareOutcome>;
}

/** Whole numbers of points (1/72 inch). */
export interface PdfPageLayout {
  width: number;
  height: number;
  /** iOS applies this margin; Android reads it from the HTML's `@page` rule, which must match. */
  margin: number;
}

export interface PdfRenderer {
  /**
   * Returns the path of a temporary PDF. Calls must not overlap. On iOS a failed page load never
   * settles, and a failed write resolves with the path of a missing file.
   */
  renderPdf(html: string, layout: PdfPageLayout): Promise<string>;
}
