import { type Page, test } from '@playwright/test';

/** Prints the tab that `receivePdf` returns, as Android's renderer does. Returns the PDF's path. */
export async function printPdf(pdfPage: Page, name: string): Promise<string> {
  const path = test.info().outputPath(`${name}.pdf`);
  await pdfPage.pdf({ path, preferCSSPageSize: true });
  return path;
}
