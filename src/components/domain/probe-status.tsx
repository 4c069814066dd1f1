import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Text } from '@/components/ui/text';
import { useTheme } from '@/components/ui/theme';
import { useFormatters } from '@/hooks/app-context';
import type { ProbedServer } from '@/modules/servers/server-selection';

/** A server's latency, or why it cannot be used now. */
export function ProbeStatus({
  probe,
  isProbing,
}: Omit<ProbedServer, 'server'>): ReactElement | null {
  const { colors } = useTheme();
  const { formatLatency } = useFormatters();
  if (isProbing) return <ActivityIndicator aria-label="Checking" color={colors.textSecondary} />;
  if (probe === null) return null;

  switch (probe.status) {
    case 'available':
      return (
        <Text variant="label" color="secondary">
          {formatLatency(probe.latencyMs).text}
        </Text>
      );
    case 'busy':
      return (
        <Text variant="label" color="fair">
          Busy
        </Text>
      );
    case 'unreachable':
      return (
        <Text variant="label" color="poor">
          Unreachable
        </Text>
      );
  }
}
