import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NetworkPill } from '@/components/domain/network-pill';
import { IconButton } from '@/components/ui/icon-button';
import { TabHeader } from '@/components/ui/screen-header';
import { spacing } from '@/components/ui/theme';

export function SpeedHeader({ onClose }: { onClose?: () => void }): ReactElement {
  return (
    <TabHeader
      title="Speed"
      trailing={
        <View style={styles.trailing}>
          <NetworkPill />
          {onClose && <IconButton icon={X} label="Close result" onPress={onClose} hasSurface />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  trailing: { alignItems: 'center', flexDirection: 'row', gap: spacing.small },
});
