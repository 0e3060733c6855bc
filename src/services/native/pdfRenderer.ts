import { generatePDF } from 'react-native-html-to-pdf';

import { fixedColors } from '../../theme/tokens';
import type { PdfRenderer } from '../documents';

export const pdfRenderer: PdfRenderer = {
  async renderPdf(html, { width, height, margin }) {
    // Without fileName and directory, both platforms write a uniquely named temporary file.
    const { filePath } = await generatePDF({
      html,
      width,
      height,
      padding: margin,
      bgColor: fixedColors.white,
      shouldPrintBackgrounds: true,
    });
    return filePath;
  },
};
