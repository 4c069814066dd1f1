import { raw } from 'hono/html';

import { lightTheme } from '@/components/ui/theme';
import type { PageLayout } from '@/modules/device/pdf-printer';

import type { Html } from './html';

/** The width of every SVG's view box. It is scaled to the page, which is about this many pixels wide. */
export const CONTENT_WIDTH = 676;

const { colors, tones } = lightTheme;
/** A WebView cannot use the app's own fonts. */
const FONT_FAMILY = '-apple-system, Roboto, Helvetica, Arial, sans-serif';

const STYLES = `
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { color: ${colors.text}; font: 13px/1.45 ${FONT_FAMILY}; overflow-wrap: anywhere; }
h1 { font-size: 30px; letter-spacing: -0.025em; line-height: 1.2; margin-top: 14px; }
h2 { font-size: 17px; font-weight: 600; letter-spacing: -0.01em; padding: 22px 0 6px; }
h3 { font-size: 13px; font-weight: 600; padding-top: 14px; }
svg { display: block; overflow: visible; }
svg text { font-size: 11px; }
.block { break-inside: avoid; page-break-inside: avoid; }
.new-page { break-before: page; page-break-before: always; }
.secondary { color: ${colors.textSecondary}; fill: ${colors.textSecondary}; }
.caption { color: ${colors.textSecondary}; font-size: 12px; padding-top: 8px; }
.paragraph { padding-bottom: 8px; }
.masthead { display: flex; justify-content: space-between; align-items: baseline; }
.brand { color: ${tones.accent.text}; font-size: 16px; font-weight: 600; }
.banner { border-radius: 18px; font-size: 14px; margin-top: 14px; padding: 16px 18px; }
.banner-title { display: flex; font-size: 21px; font-weight: 600; gap: 10px; letter-spacing: -0.02em; line-height: 26px; padding-bottom: 6px; }
.banner-title svg { flex: none; }
.note { border-left: 3px solid ${colors.border}; margin-top: 16px; padding-left: 12px; }
.figures { display: flex; flex-wrap: wrap; gap: 8px 16px; padding-top: 16px; }
.figures > div { flex: 1 0 22%; white-space: nowrap; }
.figures b { font-size: 23px; letter-spacing: -0.025em; line-height: 1.25; }
.chart { width: 100%; }
.legend { display: flex; flex-wrap: wrap; gap: 2px 16px; }
.legend > span { align-items: center; display: flex; gap: 6px; }
table { border-collapse: collapse; table-layout: fixed; width: 100%; }
.row { border-bottom: 1px solid ${colors.border}; display: flex; gap: 10px; padding: 6px 0; }
`;

/**
 * iOS takes its margins from the print call, so the `@page` rule excludes it: no other platform
 * supports `-webkit-touch-callout`. Only Chromium prints the rule's footer.
 */
export function renderStyleSheet({ marginPt }: PageLayout): Html {
  const footerStyle = `color: ${colors.textSecondary}; font: 11px ${FONT_FAMILY};`;
  return raw(`<style>${STYLES}
@supports not (-webkit-touch-callout: none) {
  @page {
    margin: ${marginPt}pt;
    @bottom-left { content: 'Measured on a phone. The method is on the last page.'; ${footerStyle} }
    @bottom-right { content: counter(page) ' of ' counter(pages); ${footerStyle} }
  }
}</style>`);
}
