import { generatePDF } from 'react-native-html-to-pdf';

import { pdfRenderer } from './pdfRenderer';

jest.mock('react-native-html-to-pdf', () => ({
  generatePDF: jest.fn(async () => ({ filePath: '/tmp/1.pdf', numberOfPages: '2', base64: '' })),
}));

const A4_LAYOUT = { width: 595, height: 842, margin: 36 };

it('returns the path of the generated file', async () => {
  expect(await pdfRenderer.renderPdf('<p>Books</p>', A4_LAYOUT)).toBe('/tmp/1.pdf');
});

it('requests white pages with the given layout', async () => {
  await pdfRenderer.renderPdf('<p>Books</p>', A4_LAYOUT);

  expect(generatePDF).toHaveBeenLastCalledWith({
    html: '<p>Books</p>',
    width: 595,
    height: 842,
    padding: 36,
    bgColor: '#FFFFFF',
    shouldPrintBackgrounds: true,
  });
});
