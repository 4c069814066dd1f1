import CloudSync from 'lucide-react-native/icons/cloud-sync';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { useStores } from '@/hooks/app-context';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { signInFormSchema } from '@/modules/account/account-forms';

import { CredentialsForm, UPLOAD_DISCLOSURE } from './credentials-form';
import { FormIntroduction } from './form-introduction';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { signIn, session } = useStores().accountStore.getState();

  return (
    <Screen header={<StackHeader title="Sign in" onBack={navigation.goBack} />}>
      <FormIntroduction
        icon={CloudSync}
        title="One history on every phone"
        message={UPLOAD_DISCLOSURE}
      />
      <CredentialsForm
        schema={signInFormSchema}
        action={signIn}
        initialEmail={session?.email}
        submitLabel="Sign in"
        onForgotPassword={(email) => navigation.navigate('ResetPassword', { email })}
      />
      <Button
        label="Create an account"
        variant="secondary"
        onPress={() => navigation.navigate('CreateAccount', undefined, { pop: true })}
      />
    </Screen>
  );
}
