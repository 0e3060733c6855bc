import type { CalendarDay } from '../../../domain/calendarDay';
import type { Localization } from '../../../i18n/createLocalization';
import type { PdfPageLayout } from '../../../services/documents';
import { BLOCK_STYLES } from './blockStyles';
import { type Html, html, type HtmlContent } from './html';
import { renderPageStyles } from './pageStyles';

export interface PdfDocument {
  /** The file name without its extension. */
  name: string;
  title: string;
  subtitle: HtmlContent;
  /** A style element for the classes that only this document uses. */
  styles?: Html;
  body: HtmlContent;
}

/** Android's renderer enables scripts and file access. The policy disables both, and the network. */
export function renderDocument(
  { name, title, subtitle, styles, body }: PdfDocument,
  { layout, today }: { layout: PdfPageLayout; today: CalendarDay },
  { language, t, formatters }: Localization,
): string {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; img-src data:; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'"
        />
        <title>${name}</title>
        ${[renderPageStyles(layout, language), BLOCK_STYLES, styles]}
      </head>
      <body>
        <header>
          <div class="masthead">
            <strong>${t('navigation.appName')}</strong>
            <div class="caption">${t('pdf.exportedOn', { day: formatters.formatDay(today) })}</div>
          </div>
          <h1>${title}</h1>
          <p class="secondary">${subtitle}</p>
        </header>
        ${body}
      </body>
    </html>`.source;
}
