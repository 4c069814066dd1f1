import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;

/** White space, and the zero-width and direction marks that come along with pasted text. */
const INVISIBLE_CHARACTER_PATTERN = /[\s\u200b-\u200f\u202a-\u202e]/g;

/** NFKC turns the full-width characters of East Asian keyboards into ASCII. */
function normalizeEmail(text: string): string {
  return text.normalize('NFKC').replace(INVISIBLE_CHARACTER_PATTERN, '').toLowerCase();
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
