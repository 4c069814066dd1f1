import type { SpeedTest, Test } from '@/modules/model/test-record';

import type { VerdictGrade } from './activity-verdicts';
import { type Bottleneck, locateBottleneck } from './bottleneck';
import type { ConnectionProblem } from './connection-conclusion';
import { type FailureCause, getFailureCause } from './failure-cause';
import type { ProblemCause } from './problem-cause';
import { getResultMeasurements } from './result-measurements';
import { getServerScope } from './server-scope';
import { assessSpeedResult, type SpeedAssessment } from './speed-assessment';

export type NextStep =
  | { kind: 'referenceTest'; originalTest: SpeedTest }
  | { kind: 'remedies'; cause: ProblemCause }
  | { kind: 'newTest' | 'fullTest' | 'share' };

export type SpeedConclusion = { nextStep: NextStep } & (
  | { kind: 'failure'; cause: FailureCause }
  | { kind: 'single'; assessment: SpeedAssessment }
  | { kind: 'pair'; problem: ConnectionProblem; bottleneck: Bottleneck }
);

/** A test that did not complete has no grade, because its missing phases could be the worst. */
export function gradeSpeedTest({ status, speedResult }: SpeedTest): VerdictGrade | null {
  return status === 'completed' ? assessSpeedResult(speedResult).grade : null;
}

function findOriginalTest({ originalTestId }: SpeedTest, tests: readonly Test[]): SpeedTest | null {
  const originalTest = tests.find(({ id }) => id === originalTestId);
  return originalTest?.type === 'speed' ? originalTest : null;
}

function findReferenceTest({ id }: SpeedTest, tests: readonly Test[]): SpeedTest | null {
  const speedTests = tests.filter((test) => test.type === 'speed');
  return (
    speedTests.find((test) => test.originalTestId === id && test.status === 'completed') ?? null
  );
}

function getCauseBeyondRouter(
  { speedResult }: SpeedTest,
  { requirement }: ConnectionProblem,
): ProblemCause {
  if (getServerScope(speedResult) === 'local') return 'localServer';
  if (requirement.metric === 'latency') return 'distantServer';
  return requirement.metric === 'loadedLatency' ? 'bufferbloat' : 'provider';
}

function selectStepForProblem(
  test: SpeedTest,
  problem: ConnectionProblem,
  { diagnosis }: SpeedAssessment,
): NextStep {
  if (test.networkType === 'cellular') return { kind: 'remedies', cause: 'cellular' };
  const cause = getCauseBeyondRouter(test, problem);
  if (test.networkType !== 'wifi' || test.isReferenceMeasurement)
    return { kind: 'remedies', cause };

  const isMinorDelay = problem.kind === 'delay' && problem.grade === 'fair';
  if (!isMinorDelay || diagnosis === null) return { kind: 'referenceTest', originalTest: test };
  return { kind: 'remedies', cause: diagnosis.cause === 'beyondRouter' ? cause : 'wifi' };
}

function selectNextStep(test: SpeedTest, assessment: SpeedAssessment): NextStep {
  if (assessment.problem !== null)
    return selectStepForProblem(test, assessment.problem, assessment);
  const { mode, direction } = test.speedResult;
  const isFullTest = mode === 'tcp' && direction === 'both';
  return { kind: assessment.grade === null && !isFullTest ? 'fullTest' : 'share' };
}

function concludePair(test: SpeedTest, tests: readonly Test[]): SpeedConclusion | null {
  const originalTest = test.isReferenceMeasurement ? findOriginalTest(test, tests) : test;
  const referenceTest = test.isReferenceMeasurement ? test : findReferenceTest(test, tests);
  if (originalTest === null || referenceTest === null) return null;
  const { problem } = assessSpeedResult(originalTest.speedResult);
  if (problem === null) return null;

  const bottleneck = locateBottleneck(
    problem.requirement,
    getResultMeasurements(referenceTest.speedResult),
  );
  const cause = bottleneck.location === 'wifi' ? 'wifi' : getCauseBeyondRouter(test, problem);
  const nextStep: NextStep =
    bottleneck.location === 'unknown' ? { kind: 'newTest' } : { kind: 'remedies', cause };
  return { kind: 'pair', problem, bottleneck, nextStep };
}

/** `tests` is the history, newest first, in which the other test of a pair is looked up. */
export function concludeSpeedTest(test: SpeedTest, tests: readonly Test[]): SpeedConclusion {
  const cause = getFailureCause(test);
  if (cause !== null) {
    const originalTest = findOriginalTest(test, tests);
    const nextStep: NextStep =
      originalTest === null ? { kind: 'newTest' } : { kind: 'referenceTest', originalTest };
    return { kind: 'failure', cause, nextStep };
  }
  const assessment = assessSpeedResult(test.speedResult);
  return (
    concludePair(test, tests) ?? {
      kind: 'single',
      assessment,
      nextStep: selectNextStep(test, assessment),
    }
  );
}
