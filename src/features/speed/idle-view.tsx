import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProbeStatus } from '@/components/domain/probe-status';
import { ServerCard } from '@/components/domain/server-card';
import { Screen } from '@/components/ui/screen';
import { useNetworkType } from '@/hooks/use-network-type';
import { useServerProbes } from '@/hooks/use-server-probes';
import { mayUseCellularData } from '@/modules/model/network';
import { describeServer } from '@/modules/servers/server-address';

import { DataEstimateNotice } from './data-estimate-notice';
import { LastResultCard } from './last-result-card';
import { OptionsCard } from './options-card';
import { SpeedHeader } from './speed-header';
import { StartBlockedNotice } from './start-blocked-notice';
import { StartButton } from './start-button';
import { UdpUnavailableNotice } from './udp-unavailable-notice';
import { useTestSetup } from './use-test-setup';

export function IdleView(): ReactElement {
  const isFocused = useIsFocused();
  const networkType = useNetworkType();
  const { server, isPreselecting, options, canStart, startTest } = useTestSetup();
  const [probedServer] = useServerProbes(isFocused ? [server] : []);

  return (
    <Screen header={<SpeedHeader />}>
      <View style={styles.startArea}>
        <StartButton
          onPress={startTest}
          isDisabled={!canStart}
          shouldPulse={canStart && isFocused}
        />
      </View>
      <StartBlockedNotice />
      {canStart && mayUseCellularData(networkType) && <DataEstimateNotice options={options} />}
      <UdpUnavailableNotice server={server} />
      <LastResultCard />
      <ServerCard
        server={server}
        description={isPreselecting ? 'Finding the nearest server…' : describeServer(server)}
        status={probedServer && <ProbeStatus {...probedServer} />}
      />
      <OptionsCard options={options} server={server} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  startArea: { alignItems: 'center', flexGrow: 1, justifyContent: 'center' },
});
