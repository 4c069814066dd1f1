import {
  describePass,
  describeDeadZones,
  describeZoneExtent,
  describeZoneFrequency,
  describeZoneStatus,
  getCarrierLabel,
  getPeriodLabel,
} from '@/components/domain/dead-zones/dead-zone-presentation';
import {
  type DeadZone,
  type DeadZoneAnalysis,
  isFrequentZone,
} from '@/modules/analysis/dead-zones/dead-zones';
import { listTripEnds, type PositionMask } from '@/modules/export/report/position-mask';
import type { Formatters } from '@/modules/format/formatters';
import { getTestCarrier, isSameCarrier, listCarriers } from '@/modules/model/carrier';
import type { RouteSurvey } from '@/modules/model/test-record';
import { filterTrips, type TripFilter } from '@/modules/trips/trip-filter';
import type { Trip } from '@/modules/trips/trip-record';

import { renderHeading, renderSubheading, type ReportConclusion } from '../document/blocks';
import { html, type Html, type HtmlContent } from '../document/html';
import { type Column, renderTable } from '../document/table';
import type { ReportContent, ReportContext } from '../report-content';
import { renderCarrierSections } from './carrier-section';
import {
  createTripEndMask,
  describeMask,
  describePosition,
  listOutageColumns,
  ROUTE_METHOD,
} from './outage-positions';
import { renderRouteChart } from './route-chart';

/** The passes of a year of commutes would otherwise fill hundreds of pages. */
const MAX_DETAILED_ZONE_COUNT = 10;
const MAX_PASS_COUNT = 25;
const DEAD_ZONE_METHOD =
  'A dead zone is ground where at least two trips lost connection, in either direction. Its count includes only the trips that measured there on cellular: not those that turned off earlier, were paused or were on Wi-Fi. Carriers are compared only on ground that both measured.';

async function loadTrips(
  { stores, signal, timeSlicer, onProgress }: ReportContext,
  totalCount: number,
): Promise<Trip[]> {
  const unsubscribe = stores.tripStore.subscribe(({ recordsById }) =>
    onProgress(recordsById.size / totalCount),
  );
  const trips = await stores.tripStore.getState().loadTrips(signal);
  unsubscribe();
  await timeSlicer.yieldIfDue();
  return trips;
}

/** Gives each carrier one label, however its trips spell it. */
function createCarrierLabeler(
  { redactor }: ReportContext,
  trips: readonly Trip[],
): (carrier: TripFilter['carrier']) => string {
  const labels = listCarriers(trips.map(({ test }) => test)).map((name) => ({
    name,
    label: redactor.redactName(name, 'Carrier'),
  }));
  return (carrier) =>
    getCarrierLabel(
      carrier && (labels.find(({ name }) => isSameCarrier(name, carrier))?.label ?? null),
    );
}

function describeAnalysis(formatters: Formatters, analysis: DeadZoneAnalysis): ReportConclusion {
  const { title, evidence } = describeDeadZones(formatters, analysis);
  const [worstZone] = analysis.zones;
  if (worstZone !== undefined) {
    const frequency = describeZoneFrequency(formatters, worstZone);
    return {
      tone: isFrequentZone(worstZone) ? 'poor' : 'fair',
      title,
      evidence: `Zone 1 lost connection on ${frequency}. ${describeZoneExtent(formatters, worstZone)}.`,
    };
  }
  if (analysis.oneOffOutages.length > 0) return { tone: 'fair', title, evidence };
  return { tone: analysis.tripCount > 1 ? 'good' : 'none', title, evidence };
}

function renderZoneTable(
  context: ReportContext,
  zones: readonly DeadZone[],
  mask: PositionMask,
): Promise<Html | null> {
  const { formatters } = context;
  return renderTable(context, {
    heading: renderHeading('Dead zones, worst first'),
    items: zones,
    columns: [
      { label: 'No.', width: 0.15, renderCell: (_, index) => index + 1 },
      {
        label: 'Lost connection on',
        renderCell: (zone) =>
          html`<b>${describeZoneFrequency(formatters, zone)}</b>
            <p class="secondary">${describeZoneExtent(formatters, zone)}</p>`,
      },
      {
        label: 'Coordinates',
        renderCell: (zone) => describePosition(mask, zone, zone.isPositionEstimated),
      },
      {
        label: 'Last outage',
        renderCell: (zone) =>
          html`${formatters.formatDate(zone.lastOutageTimestamp)}
            <p class="secondary">${describeZoneStatus(formatters, zone).title}</p>`,
      },
    ],
  });
}

async function renderPassTables(
  context: ReportContext,
  zones: readonly DeadZone[],
  carrierColumn: Column<{ test: RouteSurvey }>,
): Promise<HtmlContent> {
  const { formatDateTime, formatInteger } = context.formatters;
  const tables: HtmlContent[] = [];
  for (const { passes } of zones.slice(0, MAX_DETAILED_ZONE_COUNT)) {
    const scope =
      passes.length > MAX_PASS_COUNT
        ? `the last ${MAX_PASS_COUNT} of ${formatInteger(passes.length)} passes`
        : 'every pass';
    tables.push(
      await renderTable(context, {
        heading: renderSubheading(`Zone ${tables.length + 1}: ${scope}`),
        items: passes.slice(0, MAX_PASS_COUNT),
        columns: [
          { label: 'Time', renderCell: ({ timestamp }) => formatDateTime(timestamp) },
          { ...carrierColumn, width: 1 },
          {
            label: 'Result',
            renderCell: (pass) => describePass(context.formatters, pass),
          },
        ],
      }),
    );
  }
  return tables;
}

/** `tests` are all walks and drives. Carriers are compared over the filter's period, whatever its carrier. */
export async function buildDeadZoneReport(
  context: ReportContext,
  tests: readonly RouteSurvey[],
  filter: TripFilter,
): Promise<ReportContent> {
  const { formatters, services, stores } = context;
  const nowMs = services.clock.getWallTimeMs();
  const periodTrips = filterTrips(
    await loadTrips(context, tests.length),
    { periodDays: filter.periodDays },
    nowMs,
  );
  const trips = filterTrips(periodTrips, filter, nowMs);
  const { getDeadZonesInSteps, recordsById } = stores.tripStore.getState();
  const analysis = await context.timeSlicer.runSteps(getDeadZonesInSteps(trips));
  const { zones } = analysis;
  const unreadableCount = tests.filter(({ id }) => recordsById.get(id) === null).length;

  const mask = createTripEndMask(
    context,
    trips.flatMap(({ paths }) => listTripEnds(paths)),
  );
  const getLabel = createCarrierLabeler(context, periodTrips);
  const carrierColumn: Column<{ test: RouteSurvey }> = {
    label: 'Carrier',
    width: 1.2,
    renderCell: ({ test }) => getLabel(getTestCarrier(test)),
  };

  return {
    tests: trips.map(({ test }) => test),
    conclusion: describeAnalysis(formatters, analysis),
    figures: [
      { label: 'Trips', value: formatters.formatInteger(analysis.tripCount) },
      { label: 'Distance', ...formatters.formatDistance(analysis.distanceM) },
      { label: 'Offline', value: formatters.formatDuration(analysis.outageDurationMs) },
      { label: 'One-off outages', value: formatters.formatInteger(analysis.oneOffOutages.length) },
    ],
    caveats: [
      `${getLabel(filter.carrier)}, ${getPeriodLabel(filter.periodDays).toLowerCase()}.`,
      unreadableCount > 0 &&
        `Wayping couldn’t read ${formatters.formatCount(unreadableCount, 'trip')}, so outages may be missing.`,
      await describeMask(
        context,
        mask,
        trips.flatMap(({ outages }) => outages),
      ),
    ],
    sections: [
      await renderRouteChart(context, {
        mask,
        paths: trips.flatMap(({ paths }) => paths),
        outages: zones.map((zone) => ({ path: zone.path, middle: zone })),
        outageLabel: 'Dead zone',
      }),
      await renderZoneTable(context, zones, mask),
      await renderPassTables(context, zones, carrierColumn),
      await renderCarrierSections(context, periodTrips, getLabel),
      await renderTable(context, {
        heading: renderHeading('One-off outages, longest first'),
        items: analysis.oneOffOutages,
        columns: [...listOutageColumns(context, mask), carrierColumn],
      }),
    ],
    methodParagraphs: [ROUTE_METHOD, DEAD_ZONE_METHOD],
  };
}
