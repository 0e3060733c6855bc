import type { Category } from '../../../domain/category';
import { splitIntoBatches } from '../../../domain/collections';
import { type Html, html, type HtmlContent } from './html';

const MAX_TILES_PER_ROW = 4;
const MAX_UNBROKEN_LENGTH = 1000;
const MAX_UNBROKEN_LINE_COUNT = 15;

export interface Figure {
  label: string;
  value: string;
}

interface Card {
  title: string;
  subtitle?: HtmlContent;
  figures?: readonly Figure[];
  content: HtmlContent;
}

export interface Column<Row> {
  header: string;
  align?: 'left' | 'right';
  /** Columns without a width share what remains. */
  width?: `${number}%`;
  renderCell: (row: Row) => HtmlContent;
}

interface TableOptions<Row> {
  /** Returns text for a full-width line below the row's cells, or an empty string. */
  getDetails?: (row: Row) => string;
  /** Whether the row may continue on the next page. */
  isLong?: (row: Row) => boolean;
}

/** Long text may continue on the next page. Keeping it whole would leave most of a page blank. */
export function isLongText(text: string): boolean {
  return text.length > MAX_UNBROKEN_LENGTH || text.split('\n').length > MAX_UNBROKEN_LINE_COUNT;
}

export function renderSection(title: string, content: HtmlContent): Html {
  return html`<section>
    <h2>${title}</h2>
    ${content}
  </section>`;
}

export function renderMessage(text: string): Html {
  return html`<p class="message">${text}</p>`;
}

export function renderFootnote(text: string): Html {
  return html`<p class="footnote">${text}</p>`;
}

export function renderCaption(content: HtmlContent): Html {
  return html`<div class="caption">${content}</div>`;
}

/** Keeps the line breaks and spaces of `text`. */
export function renderMultiline(text: string): Html {
  return html`<bdi class="multiline">${text}</bdi>`;
}

/** Prints the category's color and name, followed by `details`. */
export function renderCategory({ name, color }: Category, ...details: string[]): Html {
  const dot = html`<span class="dot" style="background: ${color}"></span>`;
  return html`${dot}${[name, ...details].join(' · ')}`;
}

function renderFigure({ label, value }: Figure): Html {
  return html`<div class="figure">${renderCaption(label)}<strong>${value}</strong></div>`;
}

/** Distributes `figures`, which must not be empty, evenly over the fewest rows. */
export function renderTiles(figures: readonly Figure[]): Html[] {
  const rowCount = Math.ceil(figures.length / MAX_TILES_PER_ROW);
  return splitIntoBatches(figures, Math.ceil(figures.length / rowCount)).map(
    row => html`<div class="tiles">${row.map(renderFigure)}</div>`,
  );
}

export function renderCard({ title, subtitle, figures = [], content }: Card): Html {
  return html`<div class="card">
    <div class="card-header">
      <div class="card-title">
        <h3>${title}</h3>
        ${renderCaption(subtitle)}
      </div>
      <div class="card-figures">${figures.map(renderFigure)}</div>
    </div>
    ${content}
  </div>`;
}

function renderDetailsRow(details: string, columnCount: number): Html {
  return html`<tr>
    <td class="details" colspan="${columnCount}">
      <div class="cell">${renderMultiline(details)}</div>
    </td>
  </tr>`;
}

export function renderTable<Row>(
  rows: readonly Row[],
  columns: readonly Column<Row>[],
  { getDetails, isLong }: TableOptions<Row> = {},
): Html {
  const headerCells = columns.map(
    ({ header, align = 'left', width = 'auto' }) =>
      html`<th class="${align}" style="width: ${width}">${header}</th>`,
  );
  const renderCells = (row: Row) =>
    columns.map(
      ({ align = 'left', renderCell }) =>
        html`<td class="${align}"><div class="cell">${renderCell(row)}</div></td>`,
    );
  const rowGroups = rows.map(row => {
    const details = getDetails?.(row);
    return html`<tbody class="${isLong?.(row) && 'long'}">
      <tr>
        ${renderCells(row)}
      </tr>
      ${details && renderDetailsRow(details, columns.length)}
    </tbody>`;
  });
  return html`<table>
    <thead>
      <tr>
        ${headerCells}
      </tr>
    </thead>
    ${rowGroups}
  </table>`;
}
