import type { LucideIcon } from 'lucide-react-native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleEqual from 'lucide-react-native/icons/circle-equal';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import RouteOff from 'lucide-react-native/icons/route-off';
import Timer from 'lucide-react-native/icons/timer';

import type { Tone } from '@/components/ui/theme';
import type { MetricChange } from '@/modules/analysis/comparison/change';
import type { Comparison } from '@/modules/analysis/comparison/comparison';

export const OUTCOME_PRESENTATIONS: Record<
  Comparison['outcome'],
  { icon: LucideIcon; tone: Tone }
> = {
  better: { icon: CircleCheck, tone: 'good' },
  same: { icon: CircleEqual, tone: 'none' },
  worse: { icon: OctagonX, tone: 'poor' },
  mixed: { icon: ArrowUpDown, tone: 'accent' },
  inconclusive: { icon: CircleQuestionMark, tone: 'none' },
  tooShort: { icon: Timer, tone: 'none' },
  noOverlap: { icon: RouteOff, tone: 'none' },
};

export const CHANGE_LABELS: Record<MetricChange, string> = {
  better: 'Better',
  same: 'No clear change',
  worse: 'Worse',
  inconclusive: 'Can’t tell',
};
