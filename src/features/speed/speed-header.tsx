import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { NetworkPill } from '@/components/network-pill';
import { TabHeader } from '@/components/screen-header';
import { spacing } from '@/components/theme';
import { useNetworkType } from '@/hooks/use-network-type';

export function SpeedHeader({ onClose }: { onClose?: () => void }): ReactElement {
  const networkType = useNetworkType();
  return (
    <TabHeader
      title="Speed"
      trailing={
        <View style={styles.trailing}>
          <NetworkPill networkType={networkType} />
          {onClose && <IconButton icon={X} label="Close result" onPress={onClose} hasSurface />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  trailing: { alignItems: 'center', flexDirection: 'row', gap: spacing.small },
});
