import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ListCard } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useStores } from '@/hooks/app-context';

import { SignedInCards } from './signed-in-cards';
import { SignedOutCard } from './signed-out-card';
import { UnfinishedDeletionCard } from './unfinished-deletion-card';

function PendingCard({ title }: { title: string }): ReactElement {
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={UserRound} tone="none" />}
        title={title}
        subtitle="You can run tests in the meantime."
      />
    </ListCard>
  );
}

function AccountCards(): ReactElement {
  const { accountStore, accountDeletionStore, syncStore } = useStores();
  const { isRestoring, account, session } = useStore(accountStore);
  const isDeleting = useStore(accountDeletionStore, (state) => state.phase === 'deleting');
  const hasDeletionStarted = useStore(syncStore, (state) => state.status === 'accountDeleted');

  if (isRestoring) return <PendingCard title="Checking your account…" />;
  if (isDeleting) return <PendingCard title="Deleting your account…" />;
  if (account === null) return <SignedOutCard session={session} />;
  if (hasDeletionStarted || session?.pendingDeletion)
    return <UnfinishedDeletionCard account={account} />;
  return <SignedInCards account={account} />;
}

/** The account and sync rows of Settings. */
export function AccountSection(): ReactElement {
  return (
    <Section title="Account">
      <AccountCards />
    </Section>
  );
}
