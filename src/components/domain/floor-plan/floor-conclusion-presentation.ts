import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';

import type { ConclusionText, ConclusionPresentation } from '@/components/ui/conclusion-banner';
import { MIN_GRADED_POINT_COUNT } from '@/modules/analysis/floors/floor-assessment';
import type { FloorConclusion } from '@/modules/analysis/floors/floor-conclusion';
import type { NodeAdvice } from '@/modules/analysis/floors/node-advice';
import type { Formatters } from '@/modules/format/formatters';
import { pluralizeNoun } from '@/modules/format/number-formatters';
import type { MeasurementPoint } from '@/modules/model/measurement-point';

import { getRegionName } from './plan-geometry';
import { formatPointMetric } from './point-presentation';
import { GRADE_PRESENTATIONS } from '../grade-presentation';

/** Labels that read well after "the", unlike "Sam’s desk" or "By the window". */
const ROOM_NAME_PATTERN = /^[a-z]+( room)?$/i;

const TOO_FEW_POINTS_TEXT = {
  title: 'Too few points to tell',
  evidence: `Measure at least ${MIN_GRADED_POINT_COUNT} points: one beside the router, and one in each room.`,
};

function describeLocation(point: MeasurementPoint, areaLabel = point.label): string {
  if (areaLabel === null) return `at the plan’s ${getRegionName(point.position)}`;
  const isRoomName = ROOM_NAME_PATTERN.test(areaLabel);
  const area = isRoomName ? `the ${areaLabel}` : `“${areaLabel}”`;
  if (point.label === null) return `near ${area}`;
  return `${isRoomName ? 'in' : 'at'} ${area}`;
}

function describeUnmeasuredPoints({ totals }: FloorConclusion): string {
  return `${totals.unmeasuredCount} of ${totals.pointCount} ${pluralizeNoun('point', totals.pointCount)} couldn’t be measured.`;
}

function describeLowDownload(
  formatters: Formatters,
  { advice, areaLabel, referencePoint }: FloorConclusion,
  point: MeasurementPoint,
): ConclusionText {
  const location = describeLocation(point, areaLabel);
  const download = formatPointMetric(formatters, point, 'download').text;
  const evidence = `The slowest point gets ${download}.`;
  if (point.isDownLowerBound) {
    return {
      title: `Downloads may be slow ${location}`,
      evidence: `${evidence} Its full speed couldn’t be measured, so try it again.`,
    };
  }
  if (advice?.kind === 'uniformSpeed' || advice?.kind === 'problemAtRouter') {
    return { title: 'Slow even beside the router', evidence };
  }
  if (advice?.kind === 'needsReference' || advice?.kind === 'routerUnmarked')
    return { title: `Downloads are slow ${location}`, evidence };
  return {
    title: `Wi-Fi fades ${location}`,
    evidence: referencePoint
      ? `You get ${download} there, and ${formatPointMetric(formatters, referencePoint, 'download').text} beside the router.`
      : `You get ${download} there.`,
  };
}

function describeFinding(formatters: Formatters, conclusion: FloorConclusion): ConclusionText {
  const { finding, totals, weakestPoint: point } = conclusion;
  if (finding === 'pointsUnmeasured') {
    const measuredCount = totals.pointCount - totals.unmeasuredCount;
    return {
      title:
        measuredCount < MIN_GRADED_POINT_COUNT
          ? 'Too little was measured to tell'
          : `No problem at the ${measuredCount} measured points`,
      evidence: `${describeUnmeasuredPoints(conclusion)} The speed server failed or the network changed, which says nothing about the Wi-Fi there.`,
    };
  }
  if (point === null) return TOO_FEW_POINTS_TEXT;

  const location = describeLocation(point, conclusion.areaLabel);
  switch (finding) {
    case 'noConnection':
      return {
        title: `No connection ${location}`,
        evidence: `Wi-Fi didn’t work at ${totals.noConnectionCount === 1 ? 'one point' : `${totals.noConnectionCount} points`}.`,
      };
    case 'loss':
      return {
        title: `The connection is patchy ${location}`,
        evidence: `${formatters.formatPercent(point.lossRatio)} of the checks there got no reply.`,
      };
    case 'lowDownload':
      return describeLowDownload(formatters, conclusion, point);
    case 'lowUpload':
      return {
        title: `Uploads are slow ${location}`,
        evidence: `They run at ${formatPointMetric(formatters, point, 'upload').text} there, which limits video calls.`,
      };
    case 'delay':
      return {
        title: `Slow to respond ${location}`,
        evidence: `Replies take ${formatPointMetric(formatters, point, 'latency').text} there.`,
      };
    case 'weakPointsSkipped':
      return {
        title: 'The weak spots weren’t checked again',
        evidence: `The measured points are fine, but you skipped ${totals.skippedWeakPointCount === 1 ? 'one' : totals.skippedWeakPointCount} that had a problem last time.`,
      };
    case 'tooFewPoints':
      return TOO_FEW_POINTS_TEXT;
    case 'noProblem':
      return {
        title: `Good Wi-Fi at all ${totals.pointCount} points`,
        evidence: `It’s slowest ${location}, with ${formatPointMetric(formatters, point, 'download').text}.`,
      };
  }
}

function describeAdvice(formatters: Formatters, advice: NodeAdvice, isGood: boolean): string {
  switch (advice.kind) {
    case 'addNode':
      return `${isGood ? 'For more speed, try' : 'Try'} a mesh node ${advice.point.label === null ? 'at the marked point' : describeLocation(advice.point)}, where you still get ${formatPointMetric(formatters, advice.point, 'download').text}.`;
    case 'uniformSpeed':
      return 'Every point is about as fast as beside the router, so a mesh node would not help.';
    case 'problemAtRouter':
      return 'The problem starts at the router or beyond it, so a mesh node would not fix it.';
    case 'routerUnmarked':
      return 'No measured point here suits a mesh node. Look for one nearer the router.';
    case 'needsReference':
      return 'Measure beside the router to see whether a mesh node would help.';
    case 'needsIntermediatePoint':
      return 'Measure between there and the router to find a spot for a mesh node.';
  }
}

/** Names the worst problem, then the remedy, then what was not measured. */
export function describeFloorConclusion(
  formatters: Formatters,
  conclusion: FloorConclusion,
): ConclusionPresentation {
  const { grade, problem, advice, missedRoamingPoint, totals } = conclusion;
  const { title, evidence } = describeFinding(formatters, conclusion);
  const sentences = [
    evidence,
    advice && describeAdvice(formatters, advice, grade === 'good'),
    missedRoamingPoint &&
      `Your phone stayed on a distant access point ${describeLocation(missedRoamingPoint)}: turn Wi-Fi off and on there, then measure again.`,
    problem !== null && totals.unmeasuredCount > 0 ? describeUnmeasuredPoints(conclusion) : null,
  ];
  // A measured problem keeps its warning when another point leaves the floor without a grade.
  const tone = grade ?? (problem === null ? 'none' : 'fair');
  return {
    icon: tone === 'none' ? CircleQuestionMark : GRADE_PRESENTATIONS[tone].icon,
    tone,
    title,
    evidence: sentences.filter((sentence) => sentence !== null).join(' '),
  };
}
