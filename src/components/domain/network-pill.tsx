import type { LucideIcon } from 'lucide-react-native';
import CircleOff from 'lucide-react-native/icons/circle-off';
import Network from 'lucide-react-native/icons/network';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';

import { Pill } from '@/components/ui/pill';
import { useNetworkType } from '@/hooks/use-network-type';
import type { NetworkType } from '@/modules/model/network';

export const NETWORK_PRESENTATIONS: Record<NetworkType, { label: string; icon: LucideIcon }> = {
  wifi: { label: 'Wi-Fi', icon: Wifi },
  cellular: { label: 'Cellular', icon: RadioTower },
  other: { label: 'Other network', icon: Network },
  none: { label: 'Offline', icon: CircleOff },
};

/** The phone's current network type. */
export function NetworkPill(): ReactElement {
  return <Pill {...NETWORK_PRESENTATIONS[useNetworkType()]} />;
}
