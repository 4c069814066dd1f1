import { max, min } from 'simple-statistics';

import type { PrintDocument } from '@/modules/device/pdf-printer';
import { getPaperSize, PAGE_LAYOUTS } from '@/modules/export/report/page-layout';
import { splitNoteLines } from '@/modules/export/report/report-options';
import type { Formatters } from '@/modules/format/formatters';
import type { Test } from '@/modules/model/test-record';

import type { ReportContent, ReportContext } from '../report-content';
import { renderBanner, renderCaption, renderFigures } from './blocks';
import { html, type Html } from './html';
import { renderMethodPage } from './method-page';
import { renderStyleSheet } from './report-styles';

/** The iOS WebView would otherwise run scripts and load remote content. */
const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

function describeDates({ formatDate }: Formatters, tests: readonly Test[]): string | null {
  if (tests.length === 0) return null;
  const firstDate = formatDate(min(tests.map(({ startedAt }) => startedAt)));
  const lastDate = formatDate(max(tests.map(({ startedAt, endedAt }) => endedAt ?? startedAt)));
  return firstDate === lastDate ? firstDate : `${firstDate} – ${lastDate}`;
}

function renderNote(note: string): Html | null {
  const lines = splitNoteLines(note).map((line) => html`<p dir="auto">${line}</p>`);
  return lines.length === 0 ? null : html`<div class="block note">${lines}</div>`;
}

export function renderDocument(
  context: ReportContext,
  title: string,
  content: ReportContent,
): PrintDocument {
  const { author, note } = context.options;
  const pageLayout = PAGE_LAYOUTS[getPaperSize(context.services.locale)];
  const caveats = content.caveats.filter(Boolean).join(' ');
  const body = [
    html`<div class="masthead">
      <span class="brand">Wayping</span>
      <span class="secondary">${describeDates(context.formatters, content.tests)}</span>
    </div>`,
    html`<h1>${title}</h1>`,
    author !== '' && html`<p class="secondary">Prepared by ${author}</p>`,
    renderBanner(content.conclusion),
    renderFigures(content.figures),
    caveats !== '' && renderCaption(caveats),
    renderNote(note),
    content.sections,
    renderMethodPage(context, content),
  ];
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
        <title>${title}</title>
        ${renderStyleSheet(pageLayout)}
      </head>
      <body>
        ${body}
      </body>
    </html>`;
  return { html: page.toString(), pageLayout };
}
