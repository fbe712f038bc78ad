export interface Mailer {
  /** `email` is one validated address. Rejects when the message was not handed over. */
  sendSignInCode(email: string, code: string): Promise<void>;
}

/** The mail server works, but permanently refuses this recipient. */
export class RecipientRefusedError extends Error {
  override name = 'RecipientRefusedError';
}
