import type {
  DocumentPicker,
  OutgoingFile,
  PdfRenderer,
  ShareSheet,
} from '../../src/services/documents';
import type { BlobFileSystem } from './fileSystem';
import { chooseFiles, downloadBlob } from './fileTransfer';

function deliverFile(fileSystem: BlobFileSystem, { path, mimeType }: OutgoingFile): void {
  const fileName = path.slice(path.lastIndexOf('/') + 1);
  const content = fileSystem.getBlob(path);
  if (mimeType !== 'application/pdf') {
    downloadBlob(new Blob([content], { type: mimeType }), fileName);
    return;
  }
  const html = new Blob([content], { type: 'text/html;charset=utf-8' });
  const isPopupBlocked = window.open(URL.createObjectURL(html)) === null;
  if (isPopupBlocked) {
    downloadBlob(html, `${fileName}.html`);
  }
}

export function createDocumentPicker(fileSystem: BlobFileSystem): DocumentPicker {
  return {
    async pickDocument() {
      const [file] = await chooseFiles({});
      if (!file) {
        return null;
      }
      return {
        name: file.name,
        byteCount: file.size,
        copyTo: destinationPath => fileSystem.writeBlob(destinationPath, file),
      };
    },
    async saveDocument(file) {
      deliverFile(fileSystem, file);
      return true;
    },
  };
}

export function createShareSheet(fileSystem: BlobFileSystem): ShareSheet {
  return {
    async shareFile(file) {
      deliverFile(fileSystem, file);
      return 'delivered';
    },
  };
}

/** A page cannot write a PDF. The file holds the HTML, and sharing opens it in a tab to print. */
export function createPdfRenderer(fileSystem: BlobFileSystem): PdfRenderer {
  return {
    renderPdf(html, { width, margin }) {
      const screenStyle = `<style>@media screen {
        html { width: ${width - 2 * margin}pt; margin: ${margin}pt auto; }
      }</style>`;
      return fileSystem.writeTemporaryFile(new Blob([html, screenStyle]), 'pdf');
    },
  };
}
