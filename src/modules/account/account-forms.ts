import { z } from 'zod';

import { normalizeCharacters } from '@/lib/utils/text';

export const MIN_PASSWORD_LENGTH = 8;

function normalizeEmail(text: string): string {
  return normalizeCharacters(text).replace(/\s/g, '').toLowerCase();
}

const emailSchema = z
  .string()
  .overwrite(normalizeEmail)
  .min(1, 'Enter your email address.')
  .pipe(z.email('Enter an address like name@example.com.'));

const currentPasswordSchema = z.string().min(1, 'Enter your password.');

export const signInFormSchema = z.object({ email: emailSchema, password: currentPasswordSchema });
export type CredentialsSchema = typeof signInFormSchema;

export const createAccountFormSchema = z.object({
  email: emailSchema,
  password: z.string().min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`),
});

export const resetPasswordFormSchema = z.object({ email: emailSchema });

export const deleteAccountFormSchema = z.object({
  password: currentPasswordSchema,
  shouldKeepTests: z.boolean(),
});
export type AccountDeletion = z.infer<typeof deleteAccountFormSchema>;
