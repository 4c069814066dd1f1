import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProbeStatus } from '@/components/domain/probe-status';
import { ServerSummary } from '@/components/domain/server-card';
import { IconButton } from '@/components/ui/icon-button';
import { spacing, useTheme } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/touchable';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { Server } from '@/modules/model/server';
import { describeServer } from '@/modules/servers/server-address';
import type { ProbedServer } from '@/modules/servers/server-selection';

type ServerRowProps = ProbedServer & { isSelected: boolean; onSelect: (server: Server) => void };

export const ServerRow = memo(function ServerRow({
  server,
  probe,
  isProbing,
  isSelected,
  onSelect,
}: ServerRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { colors, tones } = useTheme();

  return (
    <View style={styles.row}>
      <Touchable
        role="radio"
        aria-checked={isSelected}
        onPress={() => onSelect(server)}
        style={styles.choice}
      >
        {isSelected ? (
          <CircleDot size={22} color={tones.accent.fill} strokeWidth={3} />
        ) : (
          <Circle size={22} color={colors.textSecondary} strokeWidth={1.5} />
        )}
        <ServerSummary
          server={server}
          description={describeServer(server) + (server.supportsUdp ? '' : ' · TCP\u00a0only')}
          status={<ProbeStatus probe={probe} isProbing={isProbing} />}
        />
      </Touchable>
      {!server.builtIn && (
        <IconButton
          icon={Pencil}
          label={`Edit ${server.name}`}
          hasSurface
          onPress={() => navigation.navigate('ServerForm', { serverId: server.id })}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.medium },
  choice: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.medium,
    paddingVertical: spacing.medium,
  },
});
