import type { PdfPageLayout } from '../../services/documents';

const MARGIN = 44;
const A4_LAYOUT: PdfPageLayout = { width: 595, height: 842, margin: MARGIN };
const LETTER_LAYOUT: PdfPageLayout = { width: 612, height: 792, margin: MARGIN };

/** The regions whose paper size is US Letter in Unicode CLDR. */
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPageLayout(regionCode: string): PdfPageLayout {
  return LETTER_REGION_CODES.includes(regionCode) ? LETTER_LAYOUT : A4_LAYOUT;
}
