import { expect, it } from 'vitest';
import { codeFormSchema, emailFormSchema } from './sign-in-form';

it.each([
  '01234567',
  ' 0123 4567\n',
  '0123-4567',
  '0123 – 4567',
  '\u202A01234567\u202C',
  '０１２３４５６７',
  'Your code:\n\n01234567\n\n10 minutes remain.',
])('reads the code in %j', (code) => {
  expect(codeFormSchema.parse({ code })).toEqual({ code: '01234567' });
});

it.each(['', '0123456', '012345678', '0123x4567'])('asks for 8 digits when given %j', (code) => {
  expect(codeFormSchema.safeParse({ code }).error.issues[0].message).toBe(
    'Enter the 8 digits from the email',
  );
});

it('trims an address and lowers its case', () => {
  expect(emailFormSchema.parse({ email: ' Name@Example.com\u200B ' })).toEqual({ email: 'name@example.com' });
});

it.each(['', 'name', 'a@example.com, b@example.com'])('asks for one address when given %j', (email) => {
  expect(emailFormSchema.safeParse({ email }).error.issues[0].message).toMatch(/^Enter one email address/);
});
