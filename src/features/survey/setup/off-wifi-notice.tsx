import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { useNetworkType } from '@/hooks/use-network-type';

export function OffWifiNotice({ message }: { message: string }): ReactElement | null {
  const networkType = useNetworkType();
  if (networkType === 'wifi' || networkType === 'none') return null;
  const title = networkType === 'cellular' ? 'You’re not on Wi-Fi' : 'You may not be on Wi-Fi';
  return <Notice icon={WifiOff} tone="fair" title={title} message={message} />;
}
