import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Mail from 'lucide-react-native/icons/mail';
import { type ComponentProps, type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormField } from '@/components/ui/form-field';
import { IconButton } from '@/components/ui/icon-button';

type FieldProps<Input extends FieldValues, Output> = ComponentProps<
  typeof FormField<Input, Output>
>;

export function EmailField<Input extends FieldValues, Output>(
  fieldProps: Omit<FieldProps<Input, Output>, 'label'>,
): ReactElement {
  return (
    <FormField
      label="Email"
      icon={Mail}
      placeholder="name@example.com"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      // iOS offers saved logins for `username`, and contact addresses for `emailAddress`.
      textContentType="username"
      {...fieldProps}
    />
  );
}

export function PasswordField<Input extends FieldValues, Output>(
  fieldProps: Omit<FieldProps<Input, Output>, 'label'>,
): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormField
      label="Password"
      icon={LockKeyhole}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={isVisible ? 'Hide password' : 'Show password'}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
