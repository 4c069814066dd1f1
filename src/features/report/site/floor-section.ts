import {
  describeComparison,
  OUTCOME_PRESENTATIONS,
} from '@/components/domain/analysis/comparison-presentation';
import { describeFloorConclusion } from '@/components/domain/floor-plan/floor-conclusion-presentation';
import {
  BAND_COLORS,
  describeHeatMap,
  listLegendEntries,
  NO_CONNECTION_COLOR,
} from '@/components/domain/floor-plan/heat-map-presentation';
import {
  CHANGE_COLORS,
  describeChangeMap,
  CHANGE_BANDS,
  formatDownloadChange,
  listChangeSamples,
} from '@/components/domain/floor-plan/point-change-presentation';
import {
  describePointReading,
  formatPointMetric,
  getPointTitle,
} from '@/components/domain/floor-plan/point-presentation';
import { FAILURE_PRESENTATIONS } from '@/components/domain/speed-result/failure-presentation';
import { findPreviousFloorSurvey } from '@/modules/analysis/comparison/comparable-tests';
import { compareFloors } from '@/modules/analysis/comparison/floor-comparison';
import { concludeFloor, type FloorConclusion } from '@/modules/analysis/floors/floor-conclusion';
import { listHeatMapSamples } from '@/modules/analysis/heat-map/heat-map-bands';
import { FLOOR_ALIAS_PREFIX } from '@/modules/export/report/name-redaction';
import { getSurveyPoints } from '@/modules/model/current-points';
import type { MeasurementPoint } from '@/modules/model/measurement-point';
import { hasNoConnection } from '@/modules/model/point-totals';
import type { FloorPlanSurvey, Test } from '@/modules/model/test-record';
import { readFloorImageUri } from '@/modules/sites/floor-image-files';

import { readCompleteEvents } from '../complete-events';
import {
  renderBlock,
  renderCaption,
  renderFinding,
  renderHeading,
  renderSubheading,
} from '../document/blocks';
import type { Html, HtmlContent } from '../document/html';
import { renderTable } from '../document/table';
import type { ReportContext } from '../report-content';
import { renderPlanChart } from './plan-chart';

const NO_CONNECTION_TEXT = '×';

export type LoadedFloor = {
  test: FloorPlanSurvey;
  name: string;
  imageUri: string | null;
  points: MeasurementPoint[];
  conclusion: FloorConclusion;
  previous: { test: FloorPlanSurvey; points: MeasurementPoint[] } | null;
};

async function readPoints(
  context: ReportContext,
  test: FloorPlanSurvey,
): Promise<MeasurementPoint[]> {
  return getSurveyPoints(test, await readCompleteEvents(context, test)).map((point) =>
    point.label !== null && context.redactor.isRedacted(point.label)
      ? { ...point, label: null }
      : point,
  );
}

export async function loadFloor(
  context: ReportContext,
  test: FloorPlanSurvey,
  siteTests: readonly Test[],
): Promise<LoadedFloor> {
  const floor = context.stores.siteStore.getState().floors.find(({ id }) => id === test.floorId);
  const previousTest = findPreviousFloorSurvey(test, siteTests);
  const points = await readPoints(context, test);
  return {
    test,
    name: floor
      ? context.redactor.redactName(floor.name, FLOOR_ALIAS_PREFIX)
      : test.floorPlanSummary.floorName,
    imageUri: floor?.image
      ? await readFloorImageUri(context.services.fileStore, floor.image)
      : null,
    points,
    conclusion: concludeFloor(points, test.floorPlanSummary),
    previous: previousTest && {
      test: previousTest,
      points: await readPoints(context, previousTest),
    },
  };
}

function renderHeatMap({ formatters, services }: ReportContext, floor: LoadedFloor): Html[] {
  const { test, points, imageUri } = floor;
  const { advice, weakestPoint, referencePoint } = floor.conclusion;
  const nodePoint = advice?.kind === 'addNode' ? advice.point : null;
  // The points that the conclusion names come first, so that no other label covers theirs.
  const orderedPoints = new Set(
    [weakestPoint, nodePoint, referencePoint, ...points].flatMap((point) => point ?? []),
  );
  const legendEntries = listLegendEntries(formatters, 'download');
  if (points.some(hasNoConnection)) {
    legendEntries.unshift({
      color: NO_CONNECTION_COLOR,
      label: `${NO_CONNECTION_TEXT} No connection`,
    });
  }

  return [
    ...renderPlanChart({
      ...test.floorPlanSummary,
      id: services.createId(),
      imageUri,
      nodePoint,
      samples: listHeatMapSamples(points, 'download'),
      bandColors: BAND_COLORS,
      legendEntries,
      labels: [...orderedPoints].map((point) => ({
        point,
        text: hasNoConnection(point)
          ? NO_CONNECTION_TEXT
          : formatPointMetric(formatters, point, 'download').value,
      })),
    }),
    renderCaption(
      `${describeHeatMap(formatters, 'download')} Small numbers refer to the table of points.`,
    ),
  ];
}

function renderPointTable(
  context: ReportContext,
  { name, points }: LoadedFloor,
): Promise<Html | null> {
  const { formatters } = context;
  return renderTable(context, {
    heading: renderSubheading(`${name}: points`),
    items: points,
    columns: [
      { label: 'No.', width: 0.3, renderCell: ({ pointNumber }) => pointNumber },
      {
        label: 'Point',
        width: 2,
        renderCell: (point) =>
          [
            getPointTitle(point),
            point.isReferenceMeasurement && 'Beside the router',
            point.failureReason !== null && FAILURE_PRESENTATIONS[point.failureReason].title,
          ]
            .filter(Boolean)
            .join(' · '),
      },
      {
        label: 'Download',
        renderCell: (point) => formatPointMetric(formatters, point, 'download').text,
      },
      {
        label: 'Upload',
        renderCell: (point) => formatPointMetric(formatters, point, 'upload').text,
      },
      {
        label: 'Latency',
        width: 0.7,
        renderCell: (point) => formatPointMetric(formatters, point, 'latency').text,
      },
      {
        label: 'No reply',
        width: 0.6,
        renderCell: ({ lossRatio }) => formatters.formatPercent(lossRatio),
      },
    ],
  });
}

async function renderChange(context: ReportContext, floor: LoadedFloor): Promise<HtmlContent> {
  const { formatters, services, timeSlicer } = context;
  const { test, name, imageUri, points, previous } = floor;
  if (previous === null) return null;

  const comparison = compareFloors(previous.points, points, test.floorPlanSummary.aspectRatio);
  const changes = comparison.pointChanges;
  if (changes.length === 0) return null;
  await timeSlicer.yieldIfDue();

  return [
    renderBlock(
      renderHeading(`${name}: before and after`),
      renderFinding(
        describeComparison(formatters, {
          kind: 'floor',
          before: previous.test,
          after: test,
          ...comparison,
        }),
      ),
      renderPlanChart({
        ...test.floorPlanSummary,
        id: services.createId(),
        imageUri,
        samples: listChangeSamples(changes),
        bandColors: CHANGE_COLORS,
        legendEntries: CHANGE_BANDS,
        labels: changes.map((change) => ({
          point: change.after,
          text: hasNoConnection(change.after)
            ? NO_CONNECTION_TEXT
            : (formatDownloadChange(formatters, change) ?? '–'),
        })),
      }),
      renderCaption(describeChangeMap(formatters)),
    ),
    await renderTable(context, {
      heading: renderSubheading(`${name}: point by point`),
      items: changes,
      columns: [
        { label: 'No.', width: 0.3, renderCell: ({ after }) => after.pointNumber },
        {
          label: `Before, ${formatters.formatDateTime(previous.test.startedAt)}`,
          width: 3,
          renderCell: ({ before }) => describePointReading(formatters, before),
        },
        {
          label: `After, ${formatters.formatDateTime(test.startedAt)}`,
          width: 3,
          renderCell: ({ after }) => describePointReading(formatters, after),
        },
        {
          label: 'Change',
          width: 1.2,
          renderCell: ({ outcome }) => OUTCOME_PRESENTATIONS[outcome].label,
        },
      ],
    }),
  ];
}

/** `hasFinding` is false when the report's banner already is this floor's conclusion. */
export async function renderFloorSection(
  context: ReportContext,
  floor: LoadedFloor,
  hasFinding: boolean,
): Promise<HtmlContent> {
  await context.timeSlicer.yieldIfDue();
  return [
    renderBlock(
      renderHeading(`${floor.name} · ${context.formatters.formatDateTime(floor.test.startedAt)}`),
      hasFinding && renderFinding(describeFloorConclusion(context.formatters, floor.conclusion)),
      renderHeatMap(context, floor),
    ),
    renderBlock(await renderPointTable(context, floor)),
    await renderChange(context, floor),
  ];
}
