import CloudSync from 'lucide-react-native/icons/cloud-sync';
import KeyRound from 'lucide-react-native/icons/key-round';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { type ReactElement, useState } from 'react';

import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { Session } from '@/modules/account/session-file';

import { AccountPromptCard } from './account-prompt-card';
import { SignOutDialog } from './sign-out-dialog';

const FIRST_RUN_PROMPT = {
  icon: CloudSync,
  tone: 'accent',
  title: 'Sync across your phones',
  message: 'Without an account, your tests, routes and floor plans are never sent to Wayping.',
} as const;

const DELETED_PROMPT = {
  icon: UserRoundX,
  tone: 'none',
  title: 'Your account was deleted',
  message: 'Tests on this phone stay here, and upload if you sign in to another account.',
} as const;

export function SignedOutCard({ session }: { session: Session | null }): ReactElement {
  const navigation = useAppNavigation();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  const signInAction = { label: 'Sign in', onPress: () => navigation.navigate('SignIn') };

  if (session?.status !== 'active') {
    return (
      <AccountPromptCard
        {...(session?.status === 'deleted' ? DELETED_PROMPT : FIRST_RUN_PROMPT)}
        primaryAction={signInAction}
        secondaryAction={{
          label: 'Create account',
          onPress: () => navigation.navigate('CreateAccount'),
        }}
      />
    );
  }

  return (
    <>
      <AccountPromptCard
        icon={KeyRound}
        tone="fair"
        title="Sign in again to keep syncing"
        message={`Your sign-in as ${session.email} has ended. Your tests are safe on this phone.`}
        primaryAction={signInAction}
        secondaryAction={{ label: 'Sign out', onPress: () => setIsConfirmingSignOut(true) }}
      />
      {isConfirmingSignOut && (
        <SignOutDialog userId={session.userId} onClose={() => setIsConfirmingSignOut(false)} />
      )}
    </>
  );
}
