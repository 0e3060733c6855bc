import { Buffer } from 'node:buffer';
import { posix } from 'node:path';

import type {
  DocumentPicker,
  OutgoingFile,
  PdfPageLayout,
  PdfRenderer,
  PickedDocument,
  ShareOutcome,
  ShareSheet,
} from '../../src/services/documents';
import type { FakeFileSystem } from './fileSystem';

interface RecordedFile extends OutgoingFile {
  name: string;
  /** The file's content at the time of the call. */
  content: Uint8Array;
}

interface QueuedDocument {
  name: string;
  content: Uint8Array | string;
  /** The size that the document provider reports. Defaults to the size of `content`. */
  byteCount?: number | null;
}

export interface FakeDocumentPicker extends DocumentPicker {
  savedFiles: RecordedFile[];
  /** Queues the result of one `pickDocument` call. With an empty queue, the user cancels. */
  queueDocument(document: QueuedDocument): void;
  cancelNextSave(): void;
}

export interface FakeShareSheet extends ShareSheet {
  sharedFiles: RecordedFile[];
  /** The result of each `shareFile` call. */
  outcome: ShareOutcome;
}

export interface FakePdfRenderer extends PdfRenderer {
  requests: { html: string; layout: PdfPageLayout }[];
}

function readOutgoingFile(fileSystem: FakeFileSystem, file: OutgoingFile): RecordedFile {
  const { path, mimeType } = file;
  if (!posix.normalize(path).startsWith(`${fileSystem.cacheDirectory}/`)) {
    throw new Error(`path must be under cacheDirectory: ${path}`);
  }
  return { path, mimeType, name: posix.basename(path), content: fileSystem.readFile(path) };
}

function createPickedDocument(fileSystem: FakeFileSystem, queued: QueuedDocument): PickedDocument {
  const bytes = Buffer.from(queued.content);
  const { name, byteCount = bytes.length } = queued;
  let isConsumed = false;

  return {
    name,
    byteCount,
    async copyTo(destinationPath) {
      if (isConsumed) throw new Error(`copyTo has already been called for ${name}`);
      isConsumed = true;
      if (await fileSystem.exists(destinationPath)) {
        throw new Error(`EEXIST: path already exists: ${destinationPath}`);
      }
      await fileSystem.writeBytes(destinationPath, bytes);
    },
  };
}

export function createFakeDocumentPicker(fileSystem: FakeFileSystem): FakeDocumentPicker {
  const queuedDocuments: QueuedDocument[] = [];
  const savedFiles: RecordedFile[] = [];
  let shouldCancelSave = false;

  return {
    savedFiles,
    queueDocument: document => queuedDocuments.push(document),

    cancelNextSave() {
      shouldCancelSave = true;
    },

    async pickDocument() {
      const queued = queuedDocuments.shift();
      return queued ? createPickedDocument(fileSystem, queued) : null;
    },

    async saveDocument(file) {
      const recordedFile = readOutgoingFile(fileSystem, file);
      const isSaved = !shouldCancelSave;
      shouldCancelSave = false;
      if (isSaved) savedFiles.push(recordedFile);
      return isSaved;
    },
  };
}

export function createFakeShareSheet(fileSystem: FakeFileSystem): FakeShareSheet {
  const shareSheet: FakeShareSheet = {
    sharedFiles: [],
    outcome: 'delivered',
    async shareFile(file) {
      shareSheet.sharedFiles.push(readOutgoingFile(fileSystem, file));
      return shareSheet.outcome;
    },
  };
  return shareSheet;
}

/** The output file holds a PDF signature followed by the HTML. */
export function createFakePdfRenderer(fileSystem: FakeFileSystem): FakePdfRenderer {
  const requests: FakePdfRenderer['requests'] = [];
  let isRendering = false;

  return {
    requests,
    async renderPdf(html, layout) {
      if (isRendering) throw new Error('renderPdf calls must not overlap');
      if (![layout.width, layout.height, layout.margin].every(Number.isInteger)) {
        throw new Error(`layout must hold integers: ${JSON.stringify(layout)}`);
      }
      requests.push({ html, layout });
      const path = `${fileSystem.cacheDirectory}/rendered-${requests.length}.pdf`;
      isRendering = true;
      try {
        await fileSystem.writeBytes(path, Buffer.from(`%PDF-1.7\n${html}`));
      } finally {
        isRendering = false;
      }
      return path;
    },
  };
}
