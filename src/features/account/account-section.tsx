import CloudSync from 'lucide-react-native/icons/cloud-sync';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button, ButtonRow } from '@/components/ui/button';
import { Card, ListCard } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { spacing } from '@/components/ui/theme';
import { useStores } from '@/hooks/app-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';

import { SignedInCards } from './signed-in-cards';

function RestoringCard(): ReactElement {
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={UserRound} tone="none" />}
        title="Checking your account…"
        subtitle="You can run tests in the meantime."
      />
    </ListCard>
  );
}

function SignedOutCard(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Card style={styles.signedOutCard}>
      <ListRow
        leading={<IconTile icon={CloudSync} />}
        title="Sync across your phones"
        subtitle="Without an account, your tests and routes are never sent to Wayping."
      />
      <ButtonRow>
        <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />
        <Button
          label="Create account"
          variant="secondary"
          onPress={() => navigation.navigate('CreateAccount')}
        />
      </ButtonRow>
    </Card>
  );
}

/** The account and sync rows of Settings. */
export function AccountSection(): ReactElement {
  const { isRestoring, account } = useStore(useStores().accountStore);
  return (
    <Section title="Account">
      {isRestoring && <RestoringCard />}
      {!isRestoring && account === null && <SignedOutCard />}
      {account !== null && <SignedInCards account={account} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  signedOutCard: { gap: spacing.tiny, paddingTop: spacing.tiny },
});
