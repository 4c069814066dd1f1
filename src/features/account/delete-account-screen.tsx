import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { SwitchRow } from '@/components/ui/switch-row';
import { useStores } from '@/hooks/app-context';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { type AccountDeletion, deleteAccountFormSchema } from '@/modules/account/account-forms';

import { AccountFailureNotice } from './account-failure-notice';
import { PasswordField } from './credential-fields';
import { FormIntroduction } from './form-introduction';
import { useAccountSubmission } from './use-account-submission';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const { account, deleteAccount } = useStore(useStores().accountStore);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(deleteAccountFormSchema),
    defaultValues: { password: '', shouldKeepTests: true },
  });
  const { field: keepTestsField } = useController({ control, name: 'shouldKeepTests' });
  const { submitInput, isSubmitting, failure } = useAccountSubmission(
    async (deletion: AccountDeletion) => {
      const result = await deleteAccount(deletion);
      if (result === 'invalidCredentials') setError('password', { message: 'Wrong password.' });
      return result;
    },
    'Account data deleted',
  );

  return (
    <Screen header={<StackHeader title="Delete account" onBack={navigation.goBack} />}>
      <FormIntroduction
        icon={Trash}
        tone="poor"
        title="Delete your account data?"
        message="This permanently deletes your login, tests and routes from Wayping’s servers."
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
      {failure !== null && failure !== 'invalidCredentials' && (
        <AccountFailureNotice failure={failure} />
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
    </Screen>
  );
}
