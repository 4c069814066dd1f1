import type { ConclusionPresentation } from '@/components/ui/conclusion-banner';
import { joinPhrases } from '@/lib/utils/text';
import type { Activity } from '@/modules/analysis/assessment/activity-thresholds';
import type { ActivityVerdict } from '@/modules/analysis/assessment/activity-verdicts';
import type { Bottleneck } from '@/modules/analysis/assessment/bottleneck';
import type {
  ConnectionConclusion,
  ConnectionProblem,
} from '@/modules/analysis/assessment/connection-conclusion';
import type { MetricKind } from '@/modules/analysis/assessment/connection-measurements';
import type { Formatters } from '@/modules/format/formatters';

import { getGradeStyle } from '../grade-presentation';
import { ACTIVITY_PRESENTATIONS } from './activity-presentation';
import { describeGoodLimit, describeValue, formatMeasurement } from './metric-presentation';

const PROBLEM_TITLES: Record<
  MetricKind,
  Record<ConnectionProblem['grade'], (activities: string) => string>
> = {
  loss: {
    poor: (activities) => `Too much loss for ${activities}`,
    fair: (activities) => `Loss may disturb ${activities}`,
  },
  speed: {
    poor: (activities) => `Too slow for ${activities}`,
    fair: (activities) => `A little slow for ${activities}`,
  },
  delay: {
    poor: (activities) => `Too much lag for ${activities}`,
    fair: (activities) => `Some lag in ${activities}`,
  },
};

const CONNECTION_BOTTLENECK_TITLES: Record<MetricKind, string> = {
  loss: 'Just as much loss beside the router',
  speed: 'Just as slow beside the router',
  delay: 'Just as much lag beside the router',
};

const MAX_TITLE_ACTIVITY_COUNT = 2;
function joinActivities(activities: readonly Activity[]): string {
  return joinPhrases(activities.map((activity) => ACTIVITY_PRESENTATIONS[activity].noun));
}

function describeProblem(
  formatters: Formatters,
  { kind, grade, activities, requirement }: ConnectionProblem,
): ConclusionPresentation {
  const { noun } = ACTIVITY_PRESENTATIONS[activities[0]];
  return {
    ...getGradeStyle(grade),
    title: PROBLEM_TITLES[kind][grade](
      joinActivities(activities.slice(0, MAX_TITLE_ACTIVITY_COUNT)),
    ),
    evidence: `${describeValue(formatters, requirement)}, but for ${noun} it should be ${describeGoodLimit(formatters, requirement)}.`,
  };
}

function listActivities(
  verdicts: readonly ActivityVerdict[],
  grade: ActivityVerdict['grade'],
): Activity[] {
  return verdicts.filter((verdict) => verdict.grade === grade).map(({ activity }) => activity);
}

export function describeConnection(
  formatters: Formatters,
  { verdicts, problem }: ConnectionConclusion,
): ConclusionPresentation {
  if (problem !== null) return describeProblem(formatters, problem);

  const missingVerdict = verdicts.find(({ grade }) => grade === null);
  if (missingVerdict === undefined) {
    return {
      ...getGradeStyle('good'),
      title: 'Good for video, calls and games',
      evidence: 'It was fast enough for 4K video, and quick to respond.',
    };
  }
  const goodActivities = listActivities(verdicts, 'good');
  return {
    ...getGradeStyle(null),
    title:
      goodActivities.length > 0
        ? `Good for ${joinActivities(goodActivities)}`
        : 'Too little measured to tell',
    evidence: `${describeValue(formatters, missingVerdict.decidingRequirement)}, so there’s no verdict on ${joinActivities(listActivities(verdicts, null))}.`,
  };
}

export function describeBottleneck(
  formatters: Formatters,
  { kind, grade }: ConnectionProblem,
  { location, original, reference }: Bottleneck,
): ConclusionPresentation {
  const style = getGradeStyle(grade);
  const referenceText =
    reference === null || reference.value === null
      ? 'not measured'
      : formatMeasurement(formatters, reference.metric, reference);
  const values = `${describeValue(formatters, original)} at the first spot and ${referenceText} beside the router`;
  switch (location) {
    case 'wifi':
      return { ...style, title: 'Wi-Fi is the limit', evidence: `${values}.` };
    case 'both':
      return {
        ...style,
        title: 'Wi-Fi and the connection both fall short',
        evidence: `${values}, which is better but still poor.`,
      };
    case 'connection':
      return {
        ...style,
        title: CONNECTION_BOTTLENECK_TITLES[kind],
        evidence: `${values}, so the connection is the limit, not Wi-Fi coverage.`,
      };
    case 'unknown':
      return {
        ...getGradeStyle(null),
        title: 'These two tests don’t show the cause',
        evidence: `${values}.`,
      };
  }
}
