import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleOff from 'lucide-react-native/icons/circle-off';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Grade } from '@/modules/model/grade';

export const GRADE_PRESENTATIONS: Record<Grade, { label: string; icon: LucideIcon }> = {
  good: { label: 'Good', icon: CircleCheck },
  fair: { label: 'Fair', icon: TriangleAlert },
  poor: { label: 'Poor', icon: OctagonX },
  none: { label: 'Offline', icon: CircleOff },
};

/** The icon and tone of a banner, notice or tile. A null `grade` is an inconclusive result. */
export function getGradeStyle(grade: Grade | null): { icon: LucideIcon; tone: Grade } {
  if (grade === null) return { icon: CircleQuestionMark, tone: 'none' };
  return { icon: GRADE_PRESENTATIONS[grade].icon, tone: grade };
}
