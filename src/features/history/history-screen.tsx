import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Screen } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';
import { LoadingView, StateView } from '@/components/ui/state-view';
import { useStores } from '@/hooks/app-context';

import { HistoryBrowser } from './list/history-browser';

export function HistoryScreen(): ReactElement {
  const { historyStore } = useStores();
  const status = useStore(historyStore, (state) => state.status);
  const loadHistory = useStore(historyStore, (state) => state.loadHistory);
  if (status === 'ready') return <HistoryBrowser />;

  return (
    <Screen header={<TabHeader title="History" />}>
      {status === 'loading' ? (
        <LoadingView label="Loading your tests…" />
      ) : (
        <StateView
          icon={TriangleAlert}
          tone="fair"
          title="Couldn’t open your history"
          message="This phone’s storage didn’t respond. Nothing has been deleted."
          action={{ label: 'Try again', onPress: () => void loadHistory() }}
        />
      )}
    </Screen>
  );
}
