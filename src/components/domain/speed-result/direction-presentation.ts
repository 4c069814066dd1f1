import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';

import type { Tone } from '@/components/ui/theme';
import type { SpeedTestOptions, TransferDirection } from '@/modules/model/speed-result';

type DirectionPresentation = { label: string; icon: LucideIcon; tone: Tone };

export const DIRECTION_PRESENTATIONS: Record<TransferDirection, DirectionPresentation> = {
  download: { label: 'Download', icon: ArrowDown, tone: 'accent' },
  upload: { label: 'Upload', icon: ArrowUp, tone: 'upload' },
};

export function listDirections({ direction }: SpeedTestOptions): TransferDirection[] {
  return direction === 'both' ? ['download', 'upload'] : [direction];
}
