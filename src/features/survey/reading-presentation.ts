import type { LucideIcon } from 'lucide-react-native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Radar from 'lucide-react-native/icons/radar';

import { GRADE_PRESENTATIONS } from '@/components/domain/grade-presentation';
import type { Tone } from '@/components/ui/theme';
import type { SurveyRun } from '@/modules/measurement/survey/survey-definitions';
import type { Grade } from '@/modules/model/grade';

/** The headline of a run: its current grade, or the reason that it has none. */
type Reading = { label: string; icon: LucideIcon; tone: Tone };

const PAUSED_READING: Reading = { label: 'Paused', icon: CirclePause, tone: 'none' };
const SERVICE_ERROR_READING: Reading = { label: 'No grade', icon: CloudOff, tone: 'accent' };
const MEASURING_READING: Reading = { label: 'Measuring', icon: Radar, tone: 'accent' };
const GRADE_READINGS: Record<Grade, Reading> = {
  good: { ...GRADE_PRESENTATIONS.good, tone: 'good' },
  fair: { ...GRADE_PRESENTATIONS.fair, tone: 'fair' },
  poor: { ...GRADE_PRESENTATIONS.poor, tone: 'poor' },
  none: { ...GRADE_PRESENTATIONS.none, tone: 'none' },
};

/** Returns one of a fixed set of objects, so it can be a store selector. */
export function getReading({ status, hasProbeServiceError, grade }: SurveyRun): Reading {
  if (status === 'paused') return PAUSED_READING;
  if (hasProbeServiceError) return SERVICE_ERROR_READING;
  return grade === null ? MEASURING_READING : GRADE_READINGS[grade];
}

export function hasCurrentGrade({ status, grade }: SurveyRun): boolean {
  return status !== 'paused' && grade !== null;
}
