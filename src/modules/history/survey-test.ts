import type { SurveySummary } from '@/modules/model/survey-summary';
import type { SurveyType, Test } from '@/modules/model/test-record';

/** A finished coverage, drive or room survey. */
export type SurveyTest = Test & { type: SurveyType; surveySummary: SurveySummary };

export function isSurveyTest(test: Test): test is SurveyTest {
  return test.type !== 'speed' && test.surveySummary !== null;
}

export function isRouteSurvey(test: Test): test is SurveyTest & { type: 'coverage' | 'drive' } {
  return isSurveyTest(test) && test.type !== 'room';
}
