import { createTransport, type NodemailerError } from 'nodemailer';
import { CODE_LIFETIME_MINUTES } from '../../src/domain/account/protocol';
import type { SmtpSettings } from '../settings';
import { RecipientRefusedError, type Mailer } from './mailer';

/** Below the app's request timeout, so that the app hears of a failure. */
const SEND_TIMEOUT_MS = 8000;

const SUBJECT = 'Your journal sign-in code';

function formatMessage(code: string): string {
  return [
    'Your sign-in code for Tobacco Pipe Tasting Journal is:',
    code,
    `It works once, within ${CODE_LIFETIME_MINUTES} minutes.`,
    'If you did not ask for it, you can ignore this message.',
  ].join('\n\n');
}

/** nodemailer's own timeouts apply to each step, so a slow server could exceed them in total. */
function limitDuration(delivery: Promise<unknown>): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const error = new Error(`SMTP delivery took more than ${SEND_TIMEOUT_MS} ms.`);
    const timer = setTimeout(() => reject(Object.assign(error, { code: 'ETIMEDOUT' })), SEND_TIMEOUT_MS);
    delivery.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

function isRecipientRefusal({ command, responseCode = 0 }: NodemailerError): boolean {
  return command === 'RCPT TO' && responseCode >= 500;
}

export function createSmtpMailer({ url, from, isTlsRequired }: SmtpSettings): Mailer {
  const transport = createTransport({
    url,
    requireTLS: isTlsRequired,
    dnsTimeout: SEND_TIMEOUT_MS,
    connectionTimeout: SEND_TIMEOUT_MS,
    greetingTimeout: SEND_TIMEOUT_MS,
    socketTimeout: SEND_TIMEOUT_MS,
  });
  return {
    async sendSignInCode(email, code) {
      const message = { from, to: { name: '', address: email }, subject: SUBJECT, text: formatMessage(code) };
      try {
        await limitDuration(transport.sendMail(message));
      } catch (error) {
        throw isRecipientRefusal(error as NodemailerError) ? new RecipientRefusedError() : error;
      }
    },
  };
}
