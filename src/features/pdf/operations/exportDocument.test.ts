import { createTestContext } from '../../../../test/createTestContext';
import { getPdfSource, getPdfText } from '../../../../test/pdf/renderedPdf';
import { updateSettings } from '../../settings/operations/updateSettings';
import { exportDocument } from './exportDocument';

function exportBlankDocument(context) {
  return exportDocument(context, () => ({ name: 'Blank', title: '', subtitle: '', body: '' }), {});
}

it.each([
  ['US', 612, 792],
  ['CA', 612, 792],
  ['GB', 595, 842],
  ['KR', 595, 842],
])(
  'gives the renderer and the stylesheet the paper size of %s',
  async (regionCode, width, height) => {
    const context = await createTestContext({ locale: { regionCode } });

    await exportBlankDocument(context);

    expect(context.services.pdfRenderer.requests).toMatchObject([
      { layout: { width, height }, html: expect.stringContaining(`size: ${width}pt ${height}pt`) },
    ]);
  },
);

it.each([
  ['en', 'Keepist Exported Jan 9, 2027'],
  ['ko', 'Keepist 내보낸 날짜: 2027년 1월 9일'],
  ['ja', 'Keepist 書き出し日：2027年1月9日'],
])('follows the language setting %s', async (language, expectedText) => {
  const context = await createTestContext();
  await updateSettings(context, { language });

  await exportBlankDocument(context);

  expect(getPdfText(context)).toBe(expectedText);
  expect(getPdfSource(context)).toContain(`<html lang="${language}">`);
});

it('allows only inline styles and embedded images', async () => {
  const context = await createTestContext();

  await exportBlankDocument(context);

  expect(getPdfSource(context)).toContain(
    "default-src 'none'; img-src data:; style-src 'unsafe-inline';",
  );
});
