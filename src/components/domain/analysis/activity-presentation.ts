import type { LucideIcon } from 'lucide-react-native';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Globe from 'lucide-react-native/icons/globe';
import Tv from 'lucide-react-native/icons/tv';
import Video from 'lucide-react-native/icons/video';

import type { Activity } from '@/modules/analysis/assessment/activity-thresholds';
import type { VerdictGrade } from '@/modules/analysis/assessment/activity-verdicts';

type ActivityPresentation = {
  label: string;
  /** The activity's name inside a sentence. */
  noun: string;
  icon: LucideIcon;
  expectations: Record<VerdictGrade, string>;
};

export const ACTIVITY_PRESENTATIONS: Record<Activity, ActivityPresentation> = {
  browsing: {
    label: 'Browsing',
    noun: 'browsing',
    icon: Globe,
    expectations: {
      good: 'Pages should load quickly',
      fair: 'Pages may be slow to load',
      poor: 'Expect long waits for pages',
    },
  },
  streaming: {
    label: 'Streaming',
    noun: 'video',
    icon: Tv,
    expectations: {
      good: '4K video should play smoothly',
      fair: '1080p video should play, but 4K may not',
      poor: 'Expect buffering or a blurry picture',
    },
  },
  videoCalls: {
    label: 'Video calls',
    noun: 'calls',
    icon: Video,
    expectations: {
      good: 'Calls should be sharp and smooth',
      fair: 'Calls should work, with little to spare',
      poor: 'Expect calls to freeze or lag',
    },
  },
  gaming: {
    label: 'Gaming',
    noun: 'games',
    icon: Gamepad2,
    expectations: {
      good: 'Online games should feel responsive',
      fair: 'Fast games may lag at times',
      poor: 'Expect lag in online games',
    },
  },
};
