import simplify from 'simplify-js';

import { lightTheme } from '@/components/ui/theme';
import type { PositionMask } from '@/modules/export/report/position-mask';
import { METRES_PER_FOOT, METRES_PER_MILE } from '@/modules/format/number-formatters';
import { getOffset } from '@/modules/location/path-geometry';
import { calculateBoundingBox, type WorldBox, type WorldPoint } from '@/modules/map/world-geometry';
import type { Coordinates } from '@/modules/model/position';

import {
  renderBlock,
  renderChart,
  renderHeading,
  renderLegend,
  renderParagraph,
} from '../document/blocks';
import { html, type Html } from '../document/html';
import { CONTENT_WIDTH } from '../document/report-styles';
import type { ReportContext } from '../report-content';

const HEIGHT = 400;
const INSET = 44;
const MIN_EXTENT_M = 100;
const SIMPLIFICATION_TOLERANCE = 0.5;
const MARKER_RADIUS = 10;
/** A marker sits beside its position, so that it does not cover a short outage. */
const MARKER_OFFSET = 15;
const MAX_SCALE_BAR_WIDTH = 140;
const ROUND_NUMBERS = [1, 10, 100, 1000, 10_000, 100_000].flatMap((power) => [
  power,
  2 * power,
  5 * power,
]);
const METRIC_SCALE_LENGTHS_M = ROUND_NUMBERS.map((count) => count * 10);
const IMPERIAL_SCALE_LENGTHS_M = [
  ...[50, 100, 200, 500].map((feet) => feet * METRES_PER_FOOT),
  ...ROUND_NUMBERS.slice(1).map((count) => (count / 10) * METRES_PER_MILE),
];

const { colors, tones } = lightTheme;
/** Width and lightness tell the lines apart on a greyscale print. */
const LINE_STYLES = {
  route: { color: tones.accent.fill, width: 2 },
  slow: { color: tones.fair.fill, width: 5 },
  outage: { color: '#A8142A', width: 7 },
};

type RouteChart = {
  mask: PositionMask;
  paths: readonly (readonly Coordinates[])[];
  /** Numbered from 1. `middle` is null for an outage without a position. */
  outages: readonly { path: readonly Coordinates[]; middle: Coordinates | null }[];
  outageLabel: string;
  slowPaths?: readonly (readonly Coordinates[])[];
};

type Projection = { unitsPerMetre: number; projectPosition: (position: Coordinates) => WorldPoint };

/** `boxes` are in metres east and north of `origin`. */
function createProjection(origin: Coordinates, boxes: readonly WorldBox[]): Projection {
  const { minX, minY, maxX, maxY } = calculateBoundingBox(
    boxes.flatMap((box) => [
      { x: box.minX, y: box.minY },
      { x: box.maxX, y: box.maxY },
    ]),
  );
  const unitsPerMetre = Math.min(
    (CONTENT_WIDTH - 2 * INSET) / Math.max(maxX - minX, MIN_EXTENT_M),
    (HEIGHT - 2 * INSET) / Math.max(maxY - minY, MIN_EXTENT_M),
  );
  return {
    unitsPerMetre,
    projectPosition: (position) => {
      const { x, y } = getOffset(origin, position);
      return {
        x: CONTENT_WIDTH / 2 + (x - (minX + maxX) / 2) * unitsPerMetre,
        y: HEIGHT / 2 - (y - (minY + maxY) / 2) * unitsPerMetre,
      };
    },
  };
}

/** The closing `h0` draws a path of one position as a dot. */
function createPathData(path: readonly Coordinates[], { projectPosition }: Projection): string {
  const points = simplify(path.map(projectPosition), SIMPLIFICATION_TOLERANCE);
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}h0`;
}

function renderLine(kind: keyof typeof LINE_STYLES, pathData: string): Html {
  const { color, width } = LINE_STYLES[kind];
  return html`<path
    d="${pathData}"
    fill="none"
    stroke="${color}"
    stroke-width="${width}"
    stroke-linecap="round"
    stroke-linejoin="round"
  />`;
}

/** Where markers overlap, the lowest number is shown. */
function renderMarkers({ outages, mask }: RouteChart, { projectPosition }: Projection): Html[] {
  const shownPoints: WorldPoint[] = [];
  return outages.flatMap(({ middle }, index) => {
    if (middle === null || mask.isMasked(middle)) return [];
    const { x, y } = projectPosition(middle);
    if (shownPoints.some((other) => Math.hypot(other.x - x, other.y - y) < 2 * MARKER_RADIUS))
      return [];

    shownPoints.push({ x, y });
    return html`<g transform="translate(${x + MARKER_OFFSET} ${y - MARKER_OFFSET})">
      <path d="M0 0l${-MARKER_OFFSET} ${MARKER_OFFSET}" stroke="${colors.text}" />
      <circle r="${MARKER_RADIUS}" fill="${colors.text}" stroke="#FFFFFF" />
      <text y="4" fill="#FFFFFF" font-weight="600" text-anchor="middle">${index + 1}</text>
    </g>`;
  });
}

function renderScale({ formatters, services }: ReportContext, { unitsPerMetre }: Projection): Html {
  const lengthsM = services.locale.usesMiles ? IMPERIAL_SCALE_LENGTHS_M : METRIC_SCALE_LENGTHS_M;
  const lengthM = Math.max(
    ...lengthsM.filter((candidateM) => candidateM * unitsPerMetre <= MAX_SCALE_BAR_WIDTH),
  );
  const width = lengthM * unitsPerMetre;
  return html`<path d="M18 ${HEIGHT - 22}v5h${width}v-5" fill="none" stroke="${colors.text}" />
    <text x="${width + 24}" y="${HEIGHT - 16}">${formatters.formatDistance(lengthM).text}</text>
    <text x="${CONTENT_WIDTH - 18}" y="${HEIGHT - 16}" text-anchor="end">↑ North</text>`;
}

/** The frame fits only what is outside the mask, so it does not reveal where the trips end. */
export async function renderRouteChart(context: ReportContext, chart: RouteChart): Promise<Html> {
  const { mapItems } = context.timeSlicer;
  const heading = renderHeading('The route');
  const routePaths = (await mapItems(chart.paths, chart.mask.clipPath)).flat();
  const outagePaths = (
    await mapItems(chart.outages, ({ path }) => chart.mask.clipPath(path))
  ).flat();
  const slowPaths = (await mapItems(chart.slowPaths ?? [], chart.mask.clipPath)).flat();
  const origin = routePaths[0]?.[0];
  if (origin === undefined) {
    const reason =
      chart.paths.length === 0
        ? 'No positions were recorded.'
        : 'All of it is near a start or an end, so it is not drawn.';
    return renderBlock(heading, renderParagraph(reason));
  }

  const boxes = await mapItems(routePaths, (path) =>
    calculateBoundingBox(path.map((position) => getOffset(origin, position))),
  );
  const projection = createProjection(origin, boxes);
  const joinPaths = async (paths: readonly Coordinates[][]): Promise<string> =>
    (await mapItems(paths, (path) => createPathData(path, projection))).join('');

  return renderBlock(
    heading,
    renderChart(
      HEIGHT,
      html`<rect
        width="${CONTENT_WIDTH}"
        height="${HEIGHT}"
        rx="18"
        fill="${colors.background}"
      />`,
      renderLine('route', await joinPaths(routePaths)),
      renderLine('slow', await joinPaths(slowPaths)),
      renderLine('outage', await joinPaths(outagePaths)),
      renderMarkers(chart, projection),
      renderScale(context, projection),
    ),
    renderLegend([
      { symbol: renderLine('route', 'M1 8h14'), label: 'Measured route' },
      ...(slowPaths.length > 0 ? [{ symbol: renderLine('slow', 'M3 8h10'), label: 'Slow' }] : []),
      ...(outagePaths.length > 0
        ? [{ symbol: renderLine('outage', 'M4 8h8'), label: chart.outageLabel }]
        : []),
    ]),
  );
}
