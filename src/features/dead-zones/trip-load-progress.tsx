import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { radii, spacing, useTheme } from '@/components/ui/theme';
import { useFormatters } from '@/hooks/app-context';
import type { TripLoad } from '@/hooks/use-trips';
import type { Formatters } from '@/modules/format/formatters';

export function describeProgress(
  { formatInteger }: Formatters,
  { loadedCount, totalCount }: TripLoad,
): string {
  return `Reading trip ${formatInteger(loadedCount + 1)} of ${formatInteger(totalCount)}`;
}

export function TripLoadProgress({ tripLoad }: { tripLoad: TripLoad }): ReactElement {
  const { colors, tones } = useTheme();
  const label = describeProgress(useFormatters(), tripLoad);
  const width = `${(100 * tripLoad.loadedCount) / tripLoad.totalCount}%` as const;
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.container}>
      <IconTile icon={Route} />
      <Text variant="heading" isCentered>
        {label}
      </Text>
      <View style={[styles.track, { backgroundColor: colors.border }]}>
        <View style={[styles.fill, { backgroundColor: tones.accent.fill, width }]} />
      </View>
      <Text color="secondary" isCentered>
        You can leave. Wayping continues from here when you come back.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.large,
    justifyContent: 'center',
    padding: spacing.large,
  },
  track: { alignSelf: 'stretch', borderRadius: radii.full, height: 6, overflow: 'hidden' },
  fill: { flex: 1 },
});
