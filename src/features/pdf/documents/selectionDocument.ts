import { type Category, getCategoryById } from '../../../domain/category';
import { type ItemDetail, listItemPhotos } from '../../../domain/item';
import type { SelectionTotal } from '../../../domain/pdf/selectionTotals';
import type { Localization } from '../../../i18n/createLocalization';
import { lightColors as colors, spacing } from '../../../theme/tokens';
import {
  renderCaption,
  renderCategory,
  renderFootnote,
  renderSection,
  renderTiles,
} from '../markup/blocks';
import { classifyLength, listFieldRows, renderFieldRows } from '../markup/fields';
import { type Html, html, type HtmlContent } from '../markup/html';
import { type EmbeddedPhotos, renderCoversNotice, renderPhotos } from '../markup/photos';
import type { PdfDocument } from '../markup/renderDocument';

const STYLES = html`<style>
  article {
    padding: ${spacing.md}px 0 ${spacing.sm}px;
    border-top: 1px solid ${colors.separator};
    break-inside: avoid;
  }
  article.long {
    break-inside: auto;
  }
  article::after {
    content: '';
    display: block;
    clear: both;
  }
  .position {
    float: left;
    color: ${colors.accent};
    font-size: 15px;
  }
  .cover {
    float: right;
    width: 20%;
    text-align: right;
  }
  .contents {
    margin: 0 22% 0 ${spacing.xxxl}px;
  }
  .contents dl {
    margin-top: ${spacing.sm}px;
    break-before: avoid;
  }
  .contents .field {
    padding: 0 ${spacing.md}px ${spacing.sm}px 0;
    border: 0;
  }
  .contents .short {
    display: inline-block;
    width: 33.3%;
    vertical-align: top;
  }
  .contents .medium {
    display: inline-block;
    min-width: 66.6%;
    vertical-align: top;
  }
  .contents dt {
    float: none;
    width: auto;
    font-size: 11px;
    break-after: avoid;
  }
  .contents dd {
    margin: 0;
  }
</style>`;

/** Without photos, the width that is reserved for covers holds a fourth column of values. */
const FULL_WIDTH_STYLES = html`<style>
  .contents {
    margin-right: 0;
  }
  .contents .short {
    width: 25%;
  }
  .contents .medium {
    min-width: 50%;
  }
</style>`;

interface SelectionContents {
  items: readonly ItemDetail[];
  /** The categories of `items`. */
  categories: readonly Category[];
  totals: readonly SelectionTotal[];
  embeddedPhotos: EmbeddedPhotos;
}

function renderTotals({ totals }: SelectionContents, { t, formatters }: Localization): HtmlContent {
  if (totals.length === 0) return null;
  const figures = totals.map(({ currency, sum }) => ({
    label: formatters.getCurrencyName(currency),
    value: formatters.formatAmount(sum, currency),
  }));
  return renderSection(t('statistics.totals.title'), [
    renderTiles(figures),
    renderFootnote(t('pdf.totalsRules')),
  ]);
}

function renderItems(contents: SelectionContents, localization: Localization): Html[] {
  const { items, categories, embeddedPhotos } = contents;
  const { t } = localization;
  return items.map((item, index) => {
    const category = getCategoryById(categories, item.categoryId);
    const photos = listItemPhotos(category, item);
    const rows = listFieldRows(category, item, localization);
    const hasLongRow = rows.some(row => classifyLength(row) === 'long');
    return html`<article class="${hasLongRow && 'long'}">
      <strong class="position">${index + 1}</strong>
      <div class="cover">
        ${renderPhotos({ photos: photos.slice(0, 1), columnCount: 1 }, embeddedPhotos, t)}
      </div>
      <div class="contents">
        <h3>${item.title}</h3>
        ${[
          renderCaption(renderCategory(category)),
          renderFieldRows(rows),
          renderPhotos({ photos: photos.slice(1), columnCount: 5 }, embeddedPhotos, t),
        ]}
      </div>
    </article>`;
  });
}

export function buildSelectionDocument(
  contents: SelectionContents,
  localization: Localization,
): PdfDocument {
  const { t } = localization;
  const title = t('pdf.selectionTitle', { count: contents.items.length });
  const categoryNames = contents.categories.map(category => category.name);
  const hasPhotos = contents.items.some(
    item => listItemPhotos(getCategoryById(contents.categories, item.categoryId), item).length > 0,
  );
  return {
    name: `${title} - ${categoryNames.join(', ')}`,
    title,
    subtitle: categoryNames.join(' · '),
    styles: html`${[STYLES, !hasPhotos && FULL_WIDTH_STYLES]}`,
    body: [
      renderCoversNotice(contents.embeddedPhotos, t),
      renderTotals(contents, localization),
      renderSection(t('pdf.items'), renderItems(contents, localization)),
    ],
  };
}
