import type { Mailer } from '../../server/mail/mailer';

export const terminalMailer: Mailer = {
  sendSignInCode(email, code) {
    console.log(`Sign-in code for ${email}: ${code}`);
    return Promise.resolve();
  },
};
