import {
  BAND_COLORS,
  HEAT_MAP_OPACITY,
  type LegendEntry,
} from '@/components/domain/floor-plan/heat-map-presentation';
import {
  areMarkersOverlapping,
  fitPlanSize,
  getMarkerPosition,
  MARKER_SIZE,
} from '@/components/domain/floor-plan/plan-geometry';
import { lightTheme } from '@/components/ui/theme';
import { buildHeatMap, type HeatMapSample } from '@/modules/analysis/heat-map/heat-map';
import type { PlanSize } from '@/modules/analysis/heat-map/plan-geometry';
import type { MeasurementPoint } from '@/modules/model/measurement-point';
import type { PlanPosition } from '@/modules/model/site';

import { type LegendItem, renderChart, renderLegend } from '../document/blocks';
import { html, type Html, type HtmlContent } from '../document/html';
import { CONTENT_WIDTH } from '../document/report-styles';

/** Keeps a marker at the plan's edge on the page. */
const INSET = 20;
const MAX_PLAN_SIZE = { width: CONTENT_WIDTH - 2 * INSET, height: 420 };

/** By band index. Each is lighter than the one before, so a greyscale print keeps their order. */
const PRINT_BAND_COLORS = ['#1E2739', '#B3122F', '#F2702F', '#F5B82E', '#BFE38A', '#B8F7DD'];

const { colors, tones } = lightTheme;

type PlanChart = {
  /** Unique within the report. */
  id: string;
  aspectRatio: number;
  imageUri: string | null;
  routerPosition: PlanPosition | null;
  /** The point that is suggested for a mesh node. */
  nodePoint?: MeasurementPoint | null;
  samples: readonly HeatMapSample[];
  bandColors: readonly string[];
  legendEntries: readonly LegendEntry[];
  /** Where labels overlap, the first is shown and the others become dots. */
  labels: readonly { point: MeasurementPoint; text: string }[];
};

function getPrintColor(screenColor = ''): string {
  return PRINT_BAND_COLORS[BAND_COLORS.indexOf(screenColor)] ?? screenColor;
}

function renderLetterSymbol(letter: string): Html {
  return html`<circle r="9" fill="${tones.accent.fill}" stroke="#FFFFFF" stroke-width="1.5" />
    <text y="4" fill="#FFFFFF" font-weight="700" text-anchor="middle">${letter}</text>`;
}

function translateContent(x: number, y: number, content: HtmlContent): Html {
  return html`<g transform="translate(${x} ${y})">${content}</g>`;
}

function renderBands({ id, samples, aspectRatio, bandColors }: PlanChart, size: PlanSize): Html {
  const heatMap = buildHeatMap(samples, aspectRatio);
  const scale = size.width / heatMap.width;
  const regions = heatMap.regions.map(
    ({ bandIndex, path }) =>
      html`<path d="${path}" fill="${getPrintColor(bandColors[bandIndex])}" />`,
  );
  return html`<g
    opacity="${HEAT_MAP_OPACITY}"
    style="mix-blend-mode: multiply"
    clip-path="url(#${id}-plan)"
    transform="scale(${scale} ${size.height / heatMap.height})"
  >
    <clipPath id="${id}-plan"
      ><rect width="${heatMap.width}" height="${heatMap.height}"
    /></clipPath>
    <clipPath id="${id}"><path d="${heatMap.outlinePath}" /></clipPath>
    <g clip-path="url(#${id})" stroke="#FFFFFF" stroke-width="${1.5 / scale}">${regions}</g>
  </g>`;
}

function renderLabel(pointNumber: number, text: string): Html {
  const { width } = MARKER_SIZE;
  return html`<rect
      x="${-width / 2}"
      y="-9"
      width="${width}"
      height="18"
      rx="9"
      fill="${colors.text}"
    />
    <text y="4" fill="#FFFFFF" font-weight="600" text-anchor="middle">${text}</text>
    <circle
      cx="${-width / 2}"
      cy="-11"
      r="7.5"
      fill="#FFFFFF"
      stroke="${colors.text}"
      stroke-width="0.5"
    />
    <text x="${-width / 2}" y="-8" style="font-size: 8px" text-anchor="middle"
      >${pointNumber}</text
    >`;
}

function renderMarkers(
  { labels, routerPosition, nodePoint }: PlanChart,
  size: PlanSize,
): HtmlContent {
  const renderAt = ({ x, y }: PlanPosition, content: HtmlContent): Html =>
    translateContent(x * size.width, y * size.height, content);
  const labelPositions: PlanPosition[] = [];
  const markers: Html[] = [];

  for (const { point, text } of labels) {
    const position = getMarkerPosition(point.position, routerPosition, size);
    const nodeSymbol =
      point === nodePoint &&
      translateContent(MARKER_SIZE.width / 2 + 4, -8, renderLetterSymbol('N'));
    if (labelPositions.some((other) => areMarkersOverlapping(position, other, size))) {
      markers.unshift(
        renderAt(point.position, [html`<circle r="2.5" fill="${colors.text}" />`, nodeSymbol]),
      );
    } else {
      labelPositions.push(position);
      markers.push(renderAt(position, [renderLabel(point.pointNumber, text), nodeSymbol]));
    }
  }
  return [markers, routerPosition && renderAt(routerPosition, renderLetterSymbol('R'))];
}

function listLegendItems({ legendEntries, routerPosition, nodePoint }: PlanChart): LegendItem[] {
  const items = legendEntries.map(({ color, label }) => ({
    symbol: html`<rect
      y="2"
      width="16"
      height="12"
      rx="3"
      fill="${getPrintColor(color)}"
      opacity="${HEAT_MAP_OPACITY}"
    />`,
    label,
  }));
  if (routerPosition)
    items.push({ symbol: translateContent(8, 8, renderLetterSymbol('R')), label: 'Router' });
  if (nodePoint)
    items.push({
      symbol: translateContent(8, 8, renderLetterSymbol('N')),
      label: 'Suggested mesh node',
    });
  return items;
}

export function renderPlanChart(chart: PlanChart): Html[] {
  const size = fitPlanSize(chart.aspectRatio, MAX_PLAN_SIZE);
  const { width, height } = size;
  const layers = [
    chart.imageUri !== null &&
      html`<image
        href="${chart.imageUri}"
        width="${width}"
        height="${height}"
        preserveAspectRatio="none"
      />`,
    renderBands(chart, size),
    html`<rect width="${width}" height="${height}" fill="none" stroke="${colors.border}" />`,
    renderMarkers(chart, size),
  ];
  return [
    renderChart(height + INSET, translateContent((CONTENT_WIDTH - width) / 2, INSET / 2, layers)),
    renderLegend(listLegendItems(chart)),
  ];
}
