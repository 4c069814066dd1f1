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

import { AccountFailureNotice } from './account-failure-notice';
import { EmailField, PasswordField } from './credential-fields';
import { type AccountAction, useAccountSubmission } from './use-account-submission';

export const UPLOAD_DISCLOSURE = 'This phone’s tests and routes will be uploaded to your account.';

type CredentialsFormProps = {
  schema: CredentialsSchema;
  action: AccountAction<Credentials>;
  successMessage: string;
  submitLabel: string;
  passwordFieldProps?: Pick<TextFieldProps, 'autoComplete' | 'hint' | 'passwordRules'>;
  /** Adds a "Forgot password?" link, and receives the current value of the email field. */
  onForgotPassword?: (email: string) => void;
};

export function CredentialsForm({
  schema,
  action,
  successMessage,
  submitLabel,
  passwordFieldProps,
  onForgotPassword,
}: CredentialsFormProps): ReactElement {
  const submission = useAccountSubmission(action, successMessage);
  const isSignedIn = useStore(useStores().accountStore, (state) => state.account !== null);
  const { control, formState, getValues, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: '', password: '' },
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
      {submission.failure !== null && <AccountFailureNotice failure={submission.failure} />}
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
