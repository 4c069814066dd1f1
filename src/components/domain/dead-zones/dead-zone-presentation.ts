import type { ConclusionText, ConclusionPresentation } from '@/components/ui/conclusion-banner';
import { hasOutage, sumOutageDurationsMs } from '@/modules/analysis/dead-zones/dead-zones';
import {
  type DeadZone,
  type DeadZoneAnalysis,
  isFrequentZone,
} from '@/modules/analysis/dead-zones/dead-zones';
import type { ZonePass } from '@/modules/analysis/dead-zones/zone-passes';
import { assessZoneStatus, type ZoneStatus } from '@/modules/analysis/dead-zones/zone-status';
import type { Formatters } from '@/modules/format/formatters';
import type { Grade } from '@/modules/model/grade';
import type { TripFilter } from '@/modules/trips/trip-filter';

import { getGradeStyle } from '../grade-presentation';

/** GPS and the 2 s between probes make a finer length meaningless. */
const LENGTH_STEP_M = 10;

const STATUS_PRESENTATIONS: Record<ZoneStatus['code'], { title: string; grade: Grade }> = {
  active: { title: 'Still losing connection here', grade: 'poor' },
  uncertain: { title: 'Too early to call it fixed', grade: 'fair' },
  cleared: { title: 'This seems to be fixed', grade: 'good' },
};

export function getCarrierLabel(carrier: TripFilter['carrier']): string {
  return carrier === undefined ? 'All carriers' : (carrier ?? 'Unknown carrier');
}

export function getPeriodLabel(periodDays: TripFilter['periodDays']): string {
  return periodDays === undefined ? 'All time' : `Last ${periodDays} days`;
}

/** "9 of 10 trips". */
export function describeZoneFrequency(formatters: Formatters, zone: DeadZone): string {
  return `${formatters.formatInteger(zone.outageTripCount)} of ${formatters.formatCount(zone.tripCount, 'trip')}`;
}

/** "About 460 m · 34 s each time". */
export function describeZoneExtent(formatters: Formatters, zone: DeadZone): string {
  const lengthM = Math.max(1, Math.round(zone.lengthM / LENGTH_STEP_M)) * LENGTH_STEP_M;
  return `About ${formatters.formatDistance(lengthM).text} · ${formatters.formatDuration(zone.typicalDurationMs)} each time`;
}

export function describePass({ formatDuration }: Formatters, pass: ZonePass): string {
  return hasOutage(pass)
    ? `No connection for ${formatDuration(sumOutageDurationsMs(pass.outages))}`
    : 'Stayed connected';
}

export function describeZoneStatus(formatters: Formatters, zone: DeadZone): ConclusionPresentation {
  const { code, clearTripCount } = assessZoneStatus(zone);
  const { title, grade } = STATUS_PRESENTATIONS[code];
  const lastOutage = `The last outage was on ${formatters.formatShortDate(zone.lastOutageTimestamp)}`;
  const evidence =
    clearTripCount === 0
      ? `${lastOutage}.`
      : `${lastOutage}, and ${formatters.formatCount(clearTripCount, 'trip')} since then stayed connected.`;
  return { ...getGradeStyle(grade), title, evidence };
}

function getAnalysisTitle({ formatInteger }: Formatters, analysis: DeadZoneAnalysis): string {
  const zoneCount = analysis.zones.filter(isFrequentZone).length;
  if (zoneCount > 1) return `${formatInteger(zoneCount)} places keep losing connection`;
  if (zoneCount === 1) return '1 place keeps losing connection';
  if (analysis.zones.length > 0) return 'No place loses connection often';
  if (analysis.tripCount === 1) return 'One trip can’t show what repeats';
  return analysis.oneOffOutages.length > 0
    ? 'No outage has repeated so far'
    : 'No outages on these trips';
}

export function describeDeadZones(
  formatters: Formatters,
  analysis: DeadZoneAnalysis,
): ConclusionText {
  const { tripCount, distanceM, outageDurationMs } = analysis;
  const parts = [
    formatters.formatCount(tripCount, 'trip'),
    formatters.formatDistance(distanceM).text,
  ];
  if (outageDurationMs > 0) parts.push(`${formatters.formatDuration(outageDurationMs)} offline`);
  return { title: getAnalysisTitle(formatters, analysis), evidence: parts.join(' · ') };
}
