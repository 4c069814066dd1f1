import { createAccountFormSchema, signInFormSchema } from './account-forms';

describe('signInFormSchema', () => {
  it.each([
    ['surrounding spaces', '  name@example.com '],
    ['capitals', 'Name@Example.COM'],
    ['a space that autocorrect added', 'name@example. com'],
    ['a pasted line break and zero-width space', '\u200bname@example.com\n'],
    ['full-width characters', 'name＠example．com'],
  ])('accepts an address with %s', (_, email) => {
    expect(signInFormSchema.parse({ email, password: 'x' }).email).toBe('name@example.com');
  });

  it.each([
    [' ', 'Enter your email address.'],
    ['name', 'Enter an address like name@example.com.'],
    ['name@example,com', 'Enter an address like name@example.com.'],
  ])('refuses the address "%s"', (email, message) => {
    const { error } = signInFormSchema.safeParse({ email, password: 'x' });
    expect(error?.issues).toMatchObject([{ message }]);
  });

  it('leaves the password exactly as typed', () => {
    const { password } = signInFormSchema.parse({ email: 'a@example.com', password: ' Pass ' });
    expect(password).toBe(' Pass ');
  });
});

describe('createAccountFormSchema', () => {
  it.each([
    ['1234567', false],
    ['12345678', true],
  ])('treats the password %s as valid=%s', (password, isValid) => {
    const { success } = createAccountFormSchema.safeParse({ email: 'a@example.com', password });
    expect(success).toBe(isValid);
  });
});
