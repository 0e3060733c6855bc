import type { Language } from '../../../domain/settings';
import type { PdfPageLayout } from '../../../services/documents';
import { lightColors as colors, spacing, typography } from '../../../theme/tokens';
import { type Html, html } from './html';

// The renderer cannot load the app's font. Each pair is the system font of iOS and of Android.
const LATIN_FONTS = '-apple-system, Roboto';
const KOREAN_FONTS = 'Apple SD Gothic Neo, Noto Sans CJK KR';
const JAPANESE_FONTS = 'Hiragino Sans, Noto Sans CJK JP';

/** Users' text can be in any language. `language` decides which font draws Han characters. */
function getFontFamily(language: Language): string {
  const cjkFonts =
    language === 'ko' ? [KOREAN_FONTS, JAPANESE_FONTS] : [JAPANESE_FONTS, KOREAN_FONTS];
  return [LATIN_FONTS, ...cjkFonts, 'sans-serif'].join(', ');
}

export function renderPageStyles(layout: PdfPageLayout, language: Language): Html {
  const fontFamily = getFontFamily(language);
  return html`<style>
    @page {
      size: ${layout.width}pt ${layout.height}pt;
      margin: ${layout.margin}pt;
      @bottom-right {
        content: counter(page) ' / ' counter(pages);
        color: ${colors.textSecondary};
        font-family: ${fontFamily};
        font-size: 10px;
      }
    }
    * {
      box-sizing: border-box;
      margin: 0;
    }
    body {
      /* The page clips a border that lies on its edge. */
      padding: 0 1px;
      color: ${colors.text};
      font-family: ${fontFamily};
      font-size: ${typography.caption.fontSize}px;
      line-height: 1.45;
      overflow-wrap: anywhere;
      text-rendering: geometricPrecision;
      -webkit-print-color-adjust: exact;
      -webkit-text-size-adjust: none;
    }
    body:lang(ko) {
      word-break: keep-all;
    }
    header {
      margin-bottom: ${spacing.xl}px;
    }
    h1 {
      font-size: ${typography.largeTitle.fontSize}px;
      line-height: 1.25;
      margin-bottom: 6px;
    }
    h2 {
      font-size: ${typography.header.fontSize}px;
      margin: ${spacing.xxl}px 0 ${spacing.sm}px;
    }
    h3 {
      font-size: 15px;
    }
    h2,
    h3 {
      break-after: avoid;
    }
    .masthead {
      display: flex;
      align-items: baseline;
      justify-content: space-between;
      margin-bottom: ${spacing.xxl}px;
      padding-bottom: ${spacing.sm}px;
      border-bottom: 2px solid ${colors.accent};
    }
    .masthead strong {
      color: ${colors.accent};
      font-size: ${typography.header.fontSize}px;
    }
    .secondary,
    .caption,
    .footnote {
      color: ${colors.textSecondary};
    }
    .caption,
    .footnote {
      font-size: 11px;
    }
    .footnote {
      margin: ${spacing.sm}px 0;
      break-before: avoid;
      break-inside: avoid;
    }
    .multiline {
      white-space: pre-wrap;
    }
  </style>`;
}
