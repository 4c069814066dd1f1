import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { NetworkPill } from '@/components/domain/network-pill';
import { IconButton } from '@/components/ui/icon-button';
import { TabHeader } from '@/components/ui/screen-header';
import { spacing } from '@/components/ui/theme';

/** The width that the title, the network pill and both buttons need at the default text size. */
const FULL_HEADER_MIN_WIDTH = 375;

type SpeedHeaderProps = { onShare?: () => void; onClose?: () => void };

export function SpeedHeader({ onShare, onClose }: SpeedHeaderProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const hasNetworkPill = onShare === undefined || width / fontScale >= FULL_HEADER_MIN_WIDTH;
  return (
    <TabHeader
      title="Speed"
      trailing={
        <View style={styles.trailing}>
          {hasNetworkPill && <NetworkPill />}
          {onShare && (
            <IconButton icon={Share} label="Share as image" onPress={onShare} hasSurface />
          )}
          {onClose && <IconButton icon={X} label="Close result" onPress={onClose} hasSurface />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  trailing: { alignItems: 'center', flexDirection: 'row', gap: spacing.small },
});
