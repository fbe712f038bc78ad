import { credentialsSchema, otpRequestSchema, verifyRequestSchema } from '../../src/domain/account/protocol';
import { ERROR_REPLIES, NO_CONTENT_REPLIES, type Api, type Dependencies } from '../http/api';
import { ApiError } from '../http/api-error';
import { PUBLIC_ROUTE } from '../http/authentication';
import { RecipientRefusedError } from '../mail/mailer';
import { createSession } from './sessions';
import { createSignInCodes } from './sign-in-codes';

const otpSchema = {
  ...PUBLIC_ROUTE,
  summary: 'Mail a one-time sign-in code',
  body: otpRequestSchema,
  response: NO_CONTENT_REPLIES,
};

const verifySchema = {
  ...PUBLIC_ROUTE,
  summary: 'Exchange a code for a session',
  body: verifyRequestSchema,
  response: { 200: credentialsSchema, ...ERROR_REPLIES },
};

export function registerSignInRoutes(api: Api, { pool, mailer, settings, logError }: Dependencies): void {
  const codes = createSignInCodes(pool, settings.authSecret);
  const config = { rateLimit: { max: settings.signInRequestsPerHour, timeWindow: '1 hour' } };

  api.post('/auth/otp', { schema: otpSchema, config }, async ({ body: { email } }, reply) => {
    const code = await codes.issueCode(email);
    if (code === null) throw new ApiError('rateLimited');
    await mailer.sendSignInCode(email, code).catch(async (cause: unknown) => {
      // Every address gets the same reply, whether or not its mailbox exists.
      if (cause instanceof RecipientRefusedError) return logError('POST /auth/otp', cause);
      await codes.revokeCode(email, code);
      throw new ApiError('mailUnavailable', { cause });
    });
    return reply.code(204).send();
  });

  api.post('/auth/verify', { schema: verifySchema, config }, async ({ body: { email, code } }) => {
    if (!(await codes.redeemCode(email, code))) throw new ApiError('invalidCode');
    return createSession(pool, email);
  });
}
