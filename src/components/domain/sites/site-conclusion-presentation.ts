import type { ConclusionPresentation } from '@/components/ui/conclusion-banner';
import type { RoomConclusion } from '@/modules/analysis/assessment/room-conclusion';
import type { SpotsConclusion } from '@/modules/analysis/assessment/site-conclusion';
import type { Formatters } from '@/modules/format/formatters';
import type { RoomSurvey } from '@/modules/model/test-record';

import { describeRoomConclusion } from '../analysis/room-conclusion-presentation';
import { getGradeStyle } from '../grade-presentation';

function describeGoodSpots(formatters: Formatters, spots: RoomSurvey[]): ConclusionPresentation {
  const { formatInteger, formatSpeed } = formatters;
  const speedsMbps = spots.flatMap(({ surveySummary }) => surveySummary.medianDownMbps ?? []);
  const unmeasuredCount = spots.length - speedsMbps.length;
  const subject =
    { 1: `${spots[0]?.roomSummary.spotName} is`, 2: 'Both rooms are' }[spots.length] ??
    `All ${formatInteger(spots.length)} rooms are`;
  const style = getGradeStyle('good');

  if (unmeasuredCount === 0) {
    const slowestSpeed = formatSpeed(Math.min(...speedsMbps)).text;
    return {
      ...style,
      title: `${subject} good`,
      evidence: `The connection never dropped, and downloads reached ${slowestSpeed}${spots.length > 1 ? ' or more' : ''}.`,
    };
  }
  const scope = speedsMbps.length === 0 ? '' : ` in ${formatInteger(unmeasuredCount)} of them`;
  return {
    ...style,
    title: `${subject} quick to respond`,
    evidence: `The connection never dropped, but speed wasn’t measured${scope}.`,
  };
}

function getProblemTitle(
  { test, assessment, bottleneck }: RoomConclusion,
  spotCount: number,
): string {
  const { spotName } = test.roomSummary;
  if (assessment.grade === null) return `No verdict on ${spotName} yet`;
  if (bottleneck?.location === 'wifi') return `Wi-Fi fades in ${spotName}`;
  if (bottleneck?.location === 'connection') return 'The connection is the limit';
  return spotCount > 1 ? `${spotName} is the weakest room` : `${spotName} needs attention`;
}

export function describeSpotsConclusion(
  formatters: Formatters,
  conclusion: SpotsConclusion,
): ConclusionPresentation {
  if (conclusion.kind === 'goodSpots') return describeGoodSpots(formatters, conclusion.spots);
  return {
    ...describeRoomConclusion(formatters, conclusion.room),
    title: getProblemTitle(conclusion.room, conclusion.spotCount),
  };
}
