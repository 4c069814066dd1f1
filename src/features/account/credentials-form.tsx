import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { DiscardChangesGuard } from '@/components/ui/discard-changes-guard';
import type { TextFieldProps } from '@/components/ui/text-field';
import { useStores } from '@/hooks/app-context';
import type { CredentialsSchema } from '@/modules/account/account-forms';
import type { Credentials } from '@/modules/account/account-service';
import type { AccountAction } from '@/modules/account/account-store';

import { AccountFailureNotice } from './account-failure-notice';
import { EmailField, PasswordField } from './credential-fields';
import { useCancellableSubmission } from './use-cancellable-submission';
import { useReturnToSettings } from './use-return-to-settings';

export const UPLOAD_DISCLOSURE =
  'This phone’s tests, routes and floor plans will be uploaded to your account.';

type CredentialsFormProps = {
  schema: CredentialsSchema;
  action: AccountAction<Credentials>;
  initialEmail?: string;
  submitLabel: string;
  passwordFieldProps?: Pick<TextFieldProps, 'autoComplete' | 'hint' | 'passwordRules'>;
  /** Adds a "Forgot password?" link, and receives the current value of the email field. */
  onForgotPassword?: (email: string) => void;
};

export function CredentialsForm({
  schema,
  action,
  initialEmail = '',
  submitLabel,
  passwordFieldProps,
  onForgotPassword,
}: CredentialsFormProps): ReactElement {
  const submission = useCancellableSubmission(action);
  useReturnToSettings(submission.result === null, 'You’re signed in');
  const isSignedIn = useStore(useStores().accountStore, (state) => state.account !== null);
  const { control, formState, getValues, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: initialEmail, password: '' },
  });
  const submitForm = handleSubmit(submission.submitInput);

  return (
    <>
      <EmailField
        control={control}
        name="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        enterKeyHint="go"
        onSubmitEditing={() => void submitForm()}
        {...passwordFieldProps}
      />
      {submission.result && <AccountFailureNotice failure={submission.result} />}
      <Button
        label={submitLabel}
        isLoading={submission.isSubmitting}
        onPress={() => void submitForm()}
      />
      {onForgotPassword && (
        <Button
          label="Forgot password?"
          variant="link"
          onPress={() => onForgotPassword(getValues('email'))}
        />
      )}
      <DiscardChangesGuard hasChanges={formState.isDirty && !isSignedIn} />
    </>
  );
}
