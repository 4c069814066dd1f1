import { ACTIVITIES, type Activity } from './activity-thresholds';
import {
  type ActivityVerdict,
  gradeActivity,
  type Requirement,
  selectWeakerRequirement,
  type VerdictGrade,
} from './activity-verdicts';
import {
  type ConnectionMeasurements,
  getMetricKind,
  METRIC_KINDS,
  type MetricKind,
} from './connection-measurements';
import { PROBLEM_GRADES, type ProblemGrade } from './problem-grade';

export type ConnectionProblem = {
  kind: MetricKind;
  grade: ProblemGrade;
  /** The activities that this problem limits to `grade`. */
  activities: [Activity, ...Activity[]];
  /** The weakest requirement of this kind, of the first of `activities`. */
  requirement: Requirement;
};

export type ConnectionConclusion = {
  verdicts: ActivityVerdict[];
  /** The worst verdict; null when a missing verdict could be worse. */
  grade: VerdictGrade | null;
  /** Null when every verdict is good or missing. */
  problem: ConnectionProblem | null;
};

function findProblem(
  verdicts: readonly ActivityVerdict[],
  grade: ConnectionProblem['grade'],
  kind: MetricKind,
): ConnectionProblem | null {
  function isMatch(requirement: Requirement): boolean {
    return requirement.grade === grade && getMetricKind(requirement.metric) === kind;
  }

  const [firstVerdict, ...otherVerdicts] = verdicts.filter(
    (verdict) => verdict.grade === grade && verdict.requirements.some(isMatch),
  );
  if (firstVerdict === undefined) return null;
  return {
    kind,
    grade,
    activities: [firstVerdict.activity, ...otherVerdicts.map(({ activity }) => activity)],
    requirement: firstVerdict.requirements.filter(isMatch).reduce(selectWeakerRequirement),
  };
}

function getOverallGrade(verdicts: readonly ActivityVerdict[]): VerdictGrade | null {
  const grades = verdicts.map(({ grade }) => grade);
  if (grades.includes('poor')) return 'poor';
  if (grades.includes(null)) return null;
  return grades.includes('fair') ? 'fair' : 'good';
}

/** The problem is the one with the worst grade. Within a grade, loss precedes speed and delay. */
export function concludeConnection(measurements: ConnectionMeasurements): ConnectionConclusion {
  const verdicts = ACTIVITIES.map((activity) => gradeActivity(activity, measurements));
  const [problem = null] = PROBLEM_GRADES.flatMap((grade) =>
    METRIC_KINDS.flatMap((kind) => findProblem(verdicts, grade, kind) ?? []),
  );
  return { verdicts, grade: getOverallGrade(verdicts), problem };
}
