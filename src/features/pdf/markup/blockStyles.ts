import { lightColors as colors, radii, spacing, typography } from '../../../theme/tokens';
import { html } from './html';

// WebKit honors break-inside only in block layout, so nothing that can span pages is a flex or grid
// container, and a table cell wraps its content in a block.
export const BLOCK_STYLES = html`<style>
  .card {
    margin-bottom: ${spacing.md}px;
    padding: ${spacing.md}px ${spacing.lg}px;
    border: 1px solid ${colors.separator};
    border-radius: ${radii.md}px;
    break-inside: avoid;
  }
  .card-header,
  .card-figures {
    display: flex;
    flex-wrap: wrap;
    justify-content: flex-end;
    gap: ${spacing.xs}px ${spacing.xl}px;
  }
  .card-header {
    margin-bottom: ${spacing.sm}px;
  }
  .card-title {
    flex: 1 1 auto;
  }
  .card-figures {
    text-align: right;
  }
  .figure {
    max-width: 100%;
    overflow-wrap: break-word;
  }
  .figure strong {
    display: block;
    font-size: ${typography.header.fontSize}px;
    line-height: 1.3;
  }
  .tiles {
    display: flex;
    flex-wrap: wrap;
    gap: ${spacing.sm}px;
    margin-bottom: ${spacing.sm}px;
    break-inside: avoid;
  }
  .tiles .figure,
  .message {
    flex: 1;
    padding: ${spacing.md}px ${spacing.lg}px;
    border-radius: ${radii.md}px;
    background: ${colors.background};
  }
  .tiles strong {
    font-size: ${typography.section.fontSize}px;
  }
  .message {
    margin-bottom: ${spacing.sm}px;
    color: ${colors.textSecondary};
    break-inside: avoid;
  }
  .dot {
    display: inline-block;
    width: 8px;
    height: 8px;
    margin-right: 6px;
    border-radius: 50%;
  }
  .chip {
    display: inline-block;
    margin: 1px ${spacing.xs}px 1px 0;
    padding: 1px ${spacing.sm}px;
    border-radius: ${radii.md}px;
    background: ${colors.background};
    font-size: ${typography.badge.fontSize}px;
  }

  svg {
    display: block;
    width: 100%;
    overflow: visible;
    break-inside: avoid;
  }
  .points {
    margin: ${spacing.sm}px -${spacing.xs}px 0 0;
    font-size: 0;
  }
  .point {
    display: inline-flex;
    justify-content: space-between;
    gap: ${spacing.sm}px;
    width: calc(33.3% - ${spacing.xs}px);
    margin: 0 ${spacing.xs}px ${spacing.xs}px 0;
    padding: 2px ${spacing.sm}px;
    border-radius: 6px;
    background: ${colors.background};
    font-size: 11px;
    vertical-align: top;
  }
  .point strong {
    flex: none;
    max-width: 70%;
  }

  table {
    width: 100%;
    border-collapse: collapse;
    table-layout: fixed;
  }
  .card table {
    margin-top: ${spacing.sm}px;
    font-size: ${typography.badge.fontSize}px;
  }
  .card th,
  .card td {
    padding-block: 3px;
  }
  .cell .chip {
    margin-block: 0;
    padding-block: 0;
  }
  th,
  td {
    padding: 6px 0 6px ${spacing.lg}px;
    vertical-align: top;
  }
  th:first-child,
  td:first-child {
    padding-left: 0;
  }
  th {
    color: ${colors.textSecondary};
    font-size: 11px;
    font-weight: normal;
    vertical-align: bottom;
  }
  td {
    border-top: 1px solid ${colors.separator};
  }
  td.details {
    padding-top: 0;
    border-top: 0;
    font-size: ${typography.badge.fontSize}px;
  }
  tbody:not(.long),
  tbody:not(.long) .cell {
    break-inside: avoid;
  }
  .left {
    text-align: left;
  }
  .right {
    text-align: right;
    font-variant-numeric: tabular-nums;
  }

  .field {
    padding: ${spacing.sm}px 0;
    border-top: 1px solid ${colors.separator};
    break-inside: avoid;
  }
  .field.long {
    break-inside: auto;
  }
  .field::after {
    content: '';
    display: block;
    clear: both;
  }
  dt {
    float: left;
    width: 27%;
    color: ${colors.textSecondary};
  }
  dd {
    margin-left: 30%;
  }

  .photos {
    margin-right: -${spacing.sm}px;
    font-size: 0;
  }
  .photo {
    display: inline-block;
    width: calc((99.9% / var(--column-count) - ${spacing.sm}px) * var(--width-fraction));
    margin: 0 ${spacing.sm}px ${spacing.sm}px 0;
    border-radius: ${radii.sm}px;
    vertical-align: top;
    break-inside: avoid;
  }
  .photo.missing {
    display: inline-flex;
    align-items: center;
    justify-content: center;
    aspect-ratio: 4 / 3;
    padding: ${spacing.xs}px;
    background: ${colors.background};
    text-align: center;
    --width-fraction: 1;
  }
</style>`;
