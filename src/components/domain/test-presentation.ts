import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Car from 'lucide-react-native/icons/car';
import Footprints from 'lucide-react-native/icons/footprints';
import Gauge from 'lucide-react-native/icons/gauge';
import House from 'lucide-react-native/icons/house';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';

import type { DriveMode } from '@/modules/model/survey-summary';
import type { TestType } from '@/modules/model/test-record';

export const TEST_TYPE_PRESENTATIONS: Record<TestType, { label: string; icon: LucideIcon }> = {
  speed: { label: 'Speed', icon: Gauge },
  coverage: { label: 'Coverage', icon: Footprints },
  drive: { label: 'Drive', icon: Car },
  room: { label: 'Room', icon: House },
  floorPlan: { label: 'Floor plan', icon: LayoutDashboard },
  monitor: { label: 'Monitor', icon: Activity },
};

export const DRIVE_MODE_LABELS: Record<DriveMode, string> = {
  quality: 'Quality only',
  speed30: 'Speed every 30 s',
  stream: 'Streaming',
};
