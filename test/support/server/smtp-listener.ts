import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { CODE_LENGTH } from '../../../src/domain/account/protocol';

const CODE_LINE = new RegExp(`^\\d{${CODE_LENGTH}}$`, 'm');

/** A real SMTP server on an ephemeral loopback port that keeps what it receives. */
export async function startSmtpListener(options: SMTPServerOptions = {}) {
  const messages: { recipients: string[]; source: string }[] = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    greetingDelay: 0,
    closeTimeout: 1,
    onData(stream, session, callback) {
      readText(stream).then((source) => {
        messages.push({ recipients: session.envelope.rcptTo.map(({ address }) => address), source });
        callback();
      }, callback);
    },
    ...options,
  });
  // A killed client resets its connection, which is an `error` event here.
  smtpServer.on('error', () => undefined);
  await new Promise<void>((resolve) => smtpServer.listen(0, '127.0.0.1', resolve));
  return {
    url: `smtp://127.0.0.1:${(smtpServer.server.address() as AddressInfo).port}`,
    messages,
    /** The latest code mailed to `email`. It has arrived by the time `POST /auth/otp` replies. */
    getMailedCode(email: string) {
      const code = messages.findLast(({ recipients }) => recipients.includes(email))?.source.match(CODE_LINE);
      if (!code) throw new Error(`No code was mailed to ${email}.`);
      return code[0];
    },
    stop: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}
