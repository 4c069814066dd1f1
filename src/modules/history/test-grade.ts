import { gradeSpeedTest } from '@/modules/analysis/assessment/speed-conclusion';
import { assessSurvey } from '@/modules/analysis/assessment/survey-assessment';
import { assessFloor } from '@/modules/analysis/floors/floor-assessment';
import type { Grade } from '@/modules/model/grade';
import type { Test } from '@/modules/model/test-record';

/** The grade of the test's conclusion. Null unless it completed and measured enough. */
export function getTestGrade(test: Test): Grade | null {
  if (test.status !== 'completed') return null;
  if (test.type === 'floorPlan') return assessFloor(test.floorPlanSummary).grade;
  return test.type === 'speed' ? gradeSpeedTest(test) : assessSurvey(test).grade;
}
