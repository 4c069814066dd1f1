import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { DiscardChangesGuard } from '@/components/ui/discard-changes-guard';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { StateView } from '@/components/ui/state-view';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useStores } from '@/hooks/app-context';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { resetPasswordFormSchema } from '@/modules/account/account-forms';

import { AccountFailureNotice } from './account-failure-notice';
import { EmailField } from './credential-fields';
import { FormIntroduction } from './form-introduction';
import { useCancellableSubmission } from './use-cancellable-submission';

export function ResetPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ResetPassword'>): ReactElement {
  const submission = useCancellableSubmission(
    useStores().accountStore.getState().sendPasswordReset,
  );
  const hasSucceeded = submission.result === null;
  const { control, formState, getValues, handleSubmit } = useForm({
    resolver: zodResolver(resetPasswordFormSchema),
    defaultValues: route.params,
  });
  const submitForm = handleSubmit(submission.submitInput);
  const header = <StackHeader title="Reset password" onBack={navigation.goBack} />;
  useAnnouncement(hasSucceeded ? 'Check your inbox' : null);

  if (hasSucceeded) {
    return (
      <Screen header={header}>
        <StateView
          icon={MailCheck}
          tone="good"
          title="Check your inbox"
          message={`If ${getValues('email').trim()} has an account, a link to choose a new password is on its way.`}
          action={{ label: 'Back to sign in', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      <FormIntroduction
        icon={KeyRound}
        title="Forgot your password?"
        message="We’ll email you a link to choose a new password."
      />
      <EmailField
        control={control}
        name="email"
        enterKeyHint="send"
        readOnly={submission.isSubmitting}
        onSubmitEditing={() => void submitForm()}
      />
      {submission.result && <AccountFailureNotice failure={submission.result} />}
      <Button
        label="Send link"
        isLoading={submission.isSubmitting}
        onPress={() => void submitForm()}
      />
      <DiscardChangesGuard hasChanges={formState.isDirty} />
    </Screen>
  );
}
