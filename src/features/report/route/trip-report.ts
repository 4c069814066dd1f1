import { sum } from 'simple-statistics';

import { describeSurveyConclusion } from '@/components/domain/analysis/survey-conclusion';
import { findDegradedSegmentsInSteps } from '@/modules/analysis/outages/degraded-segments';
import { listTripEnds } from '@/modules/export/report/position-mask';
import { findPathMiddle } from '@/modules/location/path-geometry';
import { buildTrackInSteps, type TrackPoint } from '@/modules/location/track';
import type { Coordinates } from '@/modules/model/position';
import { getMedianSpeed } from '@/modules/model/survey-summary';
import type { RouteSurvey } from '@/modules/model/test-record';

import { readCompleteEvents } from '../complete-events';
import { renderHeading } from '../document/blocks';
import { renderTable } from '../document/table';
import type { ReportContent, ReportContext } from '../report-content';
import {
  createTripEndMask,
  describeMask,
  listOutageColumns,
  ROUTE_METHOD,
} from './outage-positions';
import { renderRouteChart } from './route-chart';

/** A path is drawn in one time slice, so a long one continues in another. */
const MAX_PATH_LENGTH = 1000;

function listPaths(track: readonly TrackPoint[]): Coordinates[][] {
  const paths: Coordinates[][] = [];
  for (const { position } of track) {
    if (position === null) continue;
    if (position.isStart || paths.length === 0) paths.push([]);
    const pathLength = paths.at(-1)?.push(position.vertex);
    if (pathLength === MAX_PATH_LENGTH) paths.push([position.vertex]);
  }
  return paths;
}

/** One walk or drive, on any network. */
export async function buildTripReport(
  context: ReportContext,
  test: RouteSurvey,
): Promise<ReportContent> {
  const { formatters, timeSlicer } = context;
  const { surveySummary } = test;
  const events = await readCompleteEvents(context, test);
  context.onProgress(0.5);

  const track = await timeSlicer.runSteps(buildTrackInSteps(events));
  const segments = await timeSlicer.runSteps(findDegradedSegmentsInSteps(test, events, track));

  const outages = segments.filter(({ kind }) => kind === 'outage');
  const slowSegments = segments.filter(({ kind }) => kind === 'slow');
  const paths = listPaths(track);
  const mask = createTripEndMask(context, listTripEnds(paths));
  const columns = listOutageColumns(context, mask);
  const download = getMedianSpeed(surveySummary, 'download');

  return {
    tests: [test],
    conclusion: describeSurveyConclusion(formatters, test),
    figures: [
      { label: 'Distance', ...formatters.formatDistance(surveySummary.distanceM) },
      {
        label: 'Offline',
        value: formatters.formatDuration(sum(outages.map(({ durationMs }) => durationMs))),
      },
      { label: 'Typical latency', ...formatters.formatLatency(surveySummary.medianLatencyMs) },
      ...(download.value === null
        ? []
        : [
            {
              label: 'Typical download',
              ...formatters.formatSpeed(download.value, download.isLowerBound),
            },
          ]),
    ],
    caveats: ['One trip can’t show what repeats.', await describeMask(context, mask, outages)],
    sections: [
      await renderRouteChart(context, {
        mask,
        paths,
        outages: await timeSlicer.mapItems(outages, ({ path }) => ({
          path,
          middle: findPathMiddle(path),
        })),
        outageLabel: 'No connection',
        slowPaths: slowSegments.map(({ path }) => path),
      }),
      await renderTable(context, {
        heading: renderHeading('Outages'),
        items: outages,
        columns: [{ label: 'No.', width: 0.3, renderCell: (_, index) => index + 1 }, ...columns],
      }),
      await renderTable(context, {
        heading: renderHeading('Slow stretches'),
        items: slowSegments,
        columns,
      }),
    ],
    methodParagraphs: [ROUTE_METHOD],
  };
}
