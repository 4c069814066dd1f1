import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';

import type { Tone } from '@/components/ui/theme';
import type { Formatters } from '@/modules/format/formatters';
import type { Measurement, TransferDirection } from '@/modules/model/speed-result';

type DirectionPresentation = {
  label: string;
  /** The direction's name inside a sentence. */
  noun: string;
  icon: LucideIcon;
  tone: Tone;
};

export const DIRECTION_PRESENTATIONS: Record<TransferDirection, DirectionPresentation> = {
  download: { label: 'Download', noun: 'download', icon: ArrowDown, tone: 'accent' },
  upload: { label: 'Upload', noun: 'upload', icon: ArrowUp, tone: 'upload' },
};

/** Returns "100 Mbit/s", "at least 100 Mbit/s" or "not measured". */
export function describeSpeed(
  { formatSpeed }: Formatters,
  { value, isLowerBound }: Measurement,
): string {
  return value === null ? 'not measured' : formatSpeed(value, isLowerBound).text;
}
