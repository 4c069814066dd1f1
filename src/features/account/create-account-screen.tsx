import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { useStores } from '@/hooks/app-context';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { createAccountFormSchema, MIN_PASSWORD_LENGTH } from '@/modules/account/account-forms';

import { CredentialsForm, UPLOAD_DISCLOSURE } from './credentials-form';
import { FormIntroduction } from './form-introduction';

export function CreateAccountScreen({ navigation }: ScreenProps<'CreateAccount'>): ReactElement {
  const { createAccount } = useStores().accountStore.getState();

  return (
    <Screen header={<StackHeader title="Create account" onBack={navigation.goBack} />}>
      <FormIntroduction
        icon={UserRoundPlus}
        title="Take your history with you"
        message={UPLOAD_DISCLOSURE}
      />
      <CredentialsForm
        schema={createAccountFormSchema}
        action={createAccount}
        submitLabel="Create account"
        passwordFieldProps={{
          autoComplete: 'new-password',
          passwordRules: `minlength: ${MIN_PASSWORD_LENGTH};`,
          hint: `At least ${MIN_PASSWORD_LENGTH} characters.`,
        }}
      />
      <Button
        label="I already have an account"
        variant="link"
        onPress={() => navigation.navigate('SignIn', undefined, { pop: true })}
      />
    </Screen>
  );
}
