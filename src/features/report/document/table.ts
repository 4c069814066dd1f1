import type { ReportContext } from '../report-content';
import { renderBlock, renderCaption } from './blocks';
import { html, type Html, type HtmlContent } from './html';

/** About 17 pages. */
const MAX_ROW_COUNT = 500;
/** A table of up to this many rows stays on one page. */
const MAX_UNBROKEN_ROW_COUNT = 5;

export type Column<Item> = {
  label: string;
  /** Relative to the other columns. The default is 1. */
  width?: number;
  renderCell: (item: Item, index: number) => HtmlContent;
};

type Table<Item> = { heading?: Html; columns: readonly Column<Item>[]; items: readonly Item[] };

/** WebKit splits table rows across pages but not blocks, so each row is a block. */
export function renderRow(cells: readonly { width?: number; content: HtmlContent }[]): Html {
  const content = cells.map(
    (cell) => html`<div style="flex: ${cell.width ?? 1}">${cell.content}</div>`,
  );
  return renderBlock(html`<div class="row">${content}</div>`);
}

/** Resolves to null without items. Chromium repeats the heading and the labels on each page. */
export async function renderTable<Item>(
  { timeSlicer, formatters }: ReportContext,
  { heading, columns, items }: Table<Item>,
): Promise<Html | null> {
  if (items.length === 0) return null;

  const labels = renderRow(columns.map(({ width, label }) => ({ width, content: label })));
  const rows = await timeSlicer.mapItems(items.slice(0, MAX_ROW_COUNT), (item, index) => {
    const cells = columns.map(({ width, renderCell }) => ({
      width,
      content: renderCell(item, index),
    }));
    return html`<tr>
      <td>${renderRow(cells)}</td>
    </tr>`;
  });
  const header = renderBlock(heading, html`<div class="secondary">${labels}</div>`);
  const table = html`<table>
    <thead>
      <tr>
        <td>${header}</td>
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
  if (items.length <= MAX_UNBROKEN_ROW_COUNT) return renderBlock(table);
  if (items.length <= MAX_ROW_COUNT) return table;

  const omittedCount = formatters.formatInteger(items.length - MAX_ROW_COUNT);
  return html`${table}${renderCaption(`And ${omittedCount} more, which the totals include.`)}`;
}
