import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useCallback, useState } from 'react';

import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { OfflineNotice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { SearchField } from '@/components/ui/search-field';
import { Section } from '@/components/ui/section';
import { StateView } from '@/components/ui/state-view';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { useNetworkType } from '@/hooks/use-network-type';
import { useSelectedServer } from '@/hooks/use-selected-server';
import { useServerProbes } from '@/hooks/use-server-probes';
import { useServers } from '@/hooks/use-servers';
import type { Server } from '@/modules/model/server';
import { createServerMatcher } from '@/modules/servers/server-search';

import { ServerRow } from './server-row';
import { useUpdateServers } from './use-update-servers';

function getSectionTitle({ builtIn, continent }: Server): string {
  return builtIn ? (continent ?? 'Elsewhere') : 'Your servers';
}

/** Rows are not sorted by latency, because a probe result could reorder them during a tap. */
export function ServerPickerScreen({ navigation }: ScreenProps<'ServerPicker'>): ReactElement {
  const updateServers = useUpdateServers();
  const [query, setQuery] = useState('');
  const isOffline = useNetworkType() === 'none';
  const { builtInServers, customServers } = useServers();
  // The search could hide a server that was just added or edited.
  const [searchedServers, setSearchedServers] = useState(customServers);
  if (searchedServers !== customServers) {
    setSearchedServers(customServers);
    setQuery('');
  }
  const selectedServerId = useSelectedServer().server.id;
  const matchesQuery = createServerMatcher(query);
  const rows = useServerProbes([...customServers, ...builtInServers]).filter(({ server }) =>
    matchesQuery(server),
  );
  const sectionTitles = [...new Set(rows.map(({ server }) => getSectionTitle(server)))];
  const openServerForm = (): void => navigation.navigate('ServerForm', {});

  const selectServer = useCallback(
    (server: Server) => {
      updateServers({ selectedServerId: server.id });
      navigation.goBack();
    },
    [navigation, updateServers],
  );

  return (
    <Screen
      header={
        <StackHeader
          title="Servers"
          onBack={navigation.goBack}
          trailing={<IconButton icon={Plus} label="Add server" onPress={openServerForm} />}
        />
      }
    >
      <SearchField label="Search servers" query={query} onChange={setQuery} />
      {isOffline && <OfflineNotice />}
      {sectionTitles.map((title) => (
        <Section key={title} title={title}>
          <ListCard>
            {rows
              .filter(({ server }) => getSectionTitle(server) === title)
              .map((row) => (
                <ServerRow
                  key={row.server.id}
                  {...row}
                  isSelected={row.server.id === selectedServerId}
                  onSelect={selectServer}
                />
              ))}
          </ListCard>
        </Section>
      ))}
      {rows.length === 0 && (
        <StateView
          icon={SearchX}
          title="No servers match"
          message="Try a city, a country or a provider."
        />
      )}
      <Button
        label="Add your own server"
        variant="secondary"
        icon={Plus}
        onPress={openServerForm}
      />
    </Screen>
  );
}
