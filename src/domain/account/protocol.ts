import * as z from 'zod';

export const CODE_LENGTH = 8;
export const CODE_LIFETIME_MINUTES = 10;
export const CODE_RESEND_INTERVAL_SECONDS = 60;

const MAX_EMAIL_LENGTH = 254;
const MAX_SECRET_LENGTH = 100;

/** Exactly one address, trimmed and in lower case. */
export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).check(z.email());

/** A pasted code may hold spaces or hyphens. Any other difference makes it a wrong code. */
const codeSchema = z
  .string()
  .max(MAX_SECRET_LENGTH)
  .overwrite((code) => code.replace(/[\s-]/g, ''));

const tokenSchema = z.string().min(1).max(MAX_SECRET_LENGTH);

export const otpRequestSchema = z.object({ email: emailSchema });
export const verifyRequestSchema = z.object({ email: emailSchema, code: codeSchema });
export const refreshRequestSchema = z.object({ refreshToken: tokenSchema });

export const sessionSchema = z.object({
  /** Random, so an account deleted and created again under the same address has another id. */
  userId: z.uuid(),
  email: z.string(),
});
export type Session = z.infer<typeof sessionSchema>;

export const credentialsSchema = sessionSchema.extend({
  accessToken: tokenSchema,
  refreshToken: tokenSchema,
});
export type Credentials = z.infer<typeof credentialsSchema>;
