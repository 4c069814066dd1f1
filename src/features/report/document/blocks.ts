import type { TimeTick } from '@/components/charts/time-axis';
import type { ConclusionPresentation } from '@/components/ui/conclusion-banner';
import { lightTheme, type Tone } from '@/components/ui/theme';

import { html, type Html, type HtmlContent } from './html';
import { CONTENT_WIDTH } from './report-styles';

const CIRCLE_PATH = 'M2 12a10 10 0 1 0 20 0a10 10 0 1 0 -20 0';
const INFO_ICON_PATH = `${CIRCLE_PATH}M12 16.5V11.5M12 8v-.1`;
/** The shape tells the grade on a greyscale print. */
const ICON_PATHS: Record<Tone, string> = {
  good: `${CIRCLE_PATH}M8 12l3 3l5 -6`,
  fair: 'M12 3L22.5 21H1.5ZM12 10v4M12 17.5v.1',
  poor: 'M8 2h8l6 6v8l-6 6H8l-6 -6V8ZM9 9l6 6M15 9l-6 6',
  none: INFO_ICON_PATH,
  accent: INFO_ICON_PATH,
  upload: INFO_ICON_PATH,
};
/** A centred label this close to the end of its axis would extend past it. */
const EDGE_LABEL_RATIO = 0.04;

export type ReportConclusion = Omit<ConclusionPresentation, 'icon'>;
export type Figure = { label: string; value: string; unit?: string };
/** `symbol` is SVG content of 16 × 16 units. */
export type LegendItem = { symbol: Html; label: string };

/** A page break never falls inside a block. */
export function renderBlock(...content: HtmlContent[]): Html {
  return html`<div class="block">${content}</div>`;
}

/** WebKit ignores `break-after: avoid`, so put a heading in one block with what follows it. */
export function renderHeading(title: string): Html {
  return html`<h2>${title}</h2>`;
}

export function renderSubheading(title: string): Html {
  return html`<h3>${title}</h3>`;
}

export function renderParagraph(text: HtmlContent): Html {
  return html`<p class="block paragraph">${text}</p>`;
}

export function renderCaption(text: string): Html {
  return html`<p class="block caption">${text}</p>`;
}

/** A conclusion within a section, as one paragraph. */
export function renderFinding({ title, evidence }: Omit<ReportConclusion, 'tone'>): Html {
  return renderParagraph(html`<b>${title}.</b> ${evidence}`);
}

export function renderBanner({ tone, title, evidence }: ReportConclusion): Html {
  const { text, tint } = lightTheme.tones[tone];
  return html`<div class="block banner" style="background: ${tint}">
    <div class="banner-title">
      <svg
        width="26"
        height="26"
        viewBox="0 0 24 24"
        stroke-linecap="round"
        stroke-linejoin="round"
      >
        <path d="${ICON_PATHS[tone]}" fill="none" stroke="${text}" stroke-width="2" />
      </svg>
      ${title}
    </div>
    ${evidence}
  </div>`;
}

export function renderFigures(figures: readonly Figure[]): Html {
  const cells = figures.map(
    ({ label, value, unit }) =>
      html`<div>
        <p class="secondary">${label}</p>
        <b>${value}</b> <span class="secondary">${unit}</span>
      </div>`,
  );
  return renderBlock(html`<div class="figures">${cells}</div>`);
}

export function renderChart(height: number, ...content: HtmlContent[]): Html {
  return html`<svg class="chart" viewBox="0 0 ${CONTENT_WIDTH} ${height}">${content}</svg>`;
}

export function renderLegend(items: readonly LegendItem[]): Html {
  const entries = items.map(
    ({ symbol, label }) => html`<span><svg width="16" height="16">${symbol}</svg>${label}</span>`,
  );
  return html`<div class="caption legend">${entries}</div>`;
}

function getTextAnchor(ratio: number): string {
  if (ratio < EDGE_LABEL_RATIO) return 'start';
  return ratio > 1 - EDGE_LABEL_RATIO ? 'end' : 'middle';
}

export function renderTimeAxis(ticks: readonly TimeTick[], width: number, y: number): Html[] {
  return ticks.map(
    ({ ratio, label }) =>
      html`<text
        class="secondary"
        x="${ratio * width}"
        y="${y}"
        text-anchor="${getTextAnchor(ratio)}"
        >${label}</text
      >`,
  );
}
