import { zodResolver } from '@hookform/resolvers/zod';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { SwitchRow } from '@/components/ui/switch-row';
import { useStores } from '@/hooks/app-context';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { deleteAccountFormSchema } from '@/modules/account/account-forms';

import { AccountFailureNotice } from './account-failure-notice';
import { PasswordField } from './credential-fields';
import { FormIntroduction } from './form-introduction';
import { IncompleteDownloadDialog } from './incomplete-download-dialog';
import { useCancellableSubmission } from './use-cancellable-submission';
import { useReturnToSettings } from './use-return-to-settings';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const { accountStore, accountDeletionStore } = useStores();
  const { account, session } = useStore(accountStore);
  const { phase, deleteAccount } = useStore(accountDeletionStore);
  const { control, getValues, handleSubmit, setError } = useForm({
    resolver: zodResolver(deleteAccountFormSchema),
    defaultValues: {
      password: '',
      shouldKeepTests: session?.pendingDeletion?.shouldKeepTests ?? true,
    },
  });
  const { field: keepTestsField } = useController({ control, name: 'shouldKeepTests' });
  const { submitInput, clearResult, isSubmitting, result } =
    useCancellableSubmission(deleteAccount);
  const failure = result?.kind === 'failed' ? result.failure : null;
  // The session also shows a deletion that finished although its request timed out.
  const hasSucceeded = session?.status === 'deleted' && !isSubmitting && failure !== 'storageError';
  useReturnToSettings(hasSucceeded, 'Account data deleted');

  useEffect(() => {
    if (failure === 'invalidCredentials') setError('password', { message: 'Wrong password.' });
  }, [result, failure, setError]);

  return (
    <Screen header={<StackHeader title="Delete account" onBack={navigation.goBack} />}>
      <FormIntroduction
        icon={Trash}
        tone="poor"
        title="Delete your account data?"
        message="This permanently deletes your sign-in, tests, routes, places and floor plans from Wayping’s servers."
      />
      <ListCard>
        <SwitchRow
          title="Keep tests on this phone"
          subtitle={
            keepTestsField.value
              ? 'They stay here without an account. Other phones keep their copies.'
              : 'They will be deleted here too. Other phones keep their copies.'
          }
          isEnabled={keepTestsField.value}
          onChange={keepTestsField.onChange}
        />
      </ListCard>
      <PasswordField
        control={control}
        name="password"
        enterKeyHint="done"
        hint={account === null ? undefined : `For ${account.email}`}
      />
      {isSubmitting && phase === 'downloading' && (
        <Notice
          icon={CloudDownload}
          tone="accent"
          title="Downloading your tests first"
          message="Nothing is deleted until they are all on this phone. Go back to cancel."
        />
      )}
      {failure !== null && failure !== 'invalidCredentials' && (
        <AccountFailureNotice
          failure={failure}
          title={account && session?.pendingDeletion ? 'Deletion didn’t finish' : undefined}
        />
      )}
      {account === null && failure !== null ? (
        <Button label="Back to Settings" variant="secondary" onPress={navigation.goBack} />
      ) : (
        <Button
          label="Delete account data"
          variant="destructive"
          isLoading={isSubmitting}
          onPress={() => void handleSubmit(submitInput)()}
        />
      )}
      {result?.kind === 'downloadIncomplete' && (
        <IncompleteDownloadDialog
          missingTestCount={result.missingTestCount}
          onConfirm={() => submitInput({ ...getValues(), isLossConfirmed: true })}
          onCancel={clearResult}
        />
      )}
    </Screen>
  );
}
