import { Buffer } from 'node:buffer';

import type { TestContext } from '../createTestContext';

type Context = Pick<TestContext, 'services'>;

export function decodeEntities(source: string): string {
  return source.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(Number(code)));
}

/** Returns the HTML of the latest PDF. */
export function getPdfSource({ services }: Context): string {
  const request = services.pdfRenderer.requests.at(-1);
  if (!request) throw new Error('renderPdf has not been called');
  return request.html;
}

/** Returns the visible text of the latest PDF, with one space between elements. */
export function getPdfText(context: Context): string {
  const source = getPdfSource(context);
  const body = source.slice(source.indexOf('<body>'));
  return decodeEntities(body.replace(/(<[^>]*>|\s)+/g, ' ')).trim();
}

export function listPdfImages(context: Context): Buffer[] {
  const matches = getPdfSource(context).matchAll(/src="data:image\/jpeg;base64,([^"]+)"/g);
  return [...matches].map(([, base64 = '']) => Buffer.from(base64, 'base64'));
}
