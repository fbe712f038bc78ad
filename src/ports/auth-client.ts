import type { Session } from '../domain/account/protocol';
import type { RequestResult } from './request-result';

export type AuthStateListener = (session: Session | null) => void;

export interface AuthClient {
  /** Asks the server to mail a one-time code. */
  signInWithOtp(email: string): Promise<RequestResult>;
  /** Exchanges the code for a session and stores it. The first sign-in creates the account. */
  verifyOtp(email: string, code: string): Promise<RequestResult<Session>>;
  /**
   * The stored session, without a request. With `shouldVerify` it asks the server, and resolves to null if the server
   * refuses the session, but not if it is unreachable. A refused session stays stored until a sign-in or sign-out.
   */
  getSession(options?: { shouldVerify: boolean }): Promise<Session | null>;
  /** Calls `listener` after each sign-in and sign-out, also in another tab. Returns the unsubscribe function. */
  onAuthStateChange(listener: AuthStateListener): () => void;
  /** Removes the stored session, then revokes it on the server without waiting for the reply. */
  signOut(): Promise<RequestResult>;
}
