import { describe, expect, it, vi } from 'vitest';
import { createEmail, signInClients } from '../../support/server/signed-in-device';

export function describeAuthContract({ createClients, signIn, mailbox }) {
  async function requestCode() {
    const { authClient } = await createClients();
    const email = createEmail();
    await authClient.signInWithOtp(email);
    return { authClient, email, code: mailbox.getMailedCode(email) };
  }

  describe('AuthClient', () => {
    it('signs in with the mailed code', async () => {
      const { authClient, email, code } = await requestCode();
      const result = await authClient.verifyOtp(email, code);
      expect(result).toEqual({ kind: 'ok', value: { userId: expect.any(String), email } });
      expect(await authClient.getSession()).toEqual(result.value);
    });

    it('accepts an address and a code as people type them', async () => {
      const { authClient, email, code } = await requestCode();
      const result = await authClient.verifyOtp(
        ` ${email.toUpperCase()} `,
        `${code.slice(0, 4)} ${code.slice(4)}`,
      );
      expect(result).toMatchObject({ kind: 'ok', value: { email } });
    });

    it('refuses a wrong code and stays signed out', async () => {
      const { authClient, email } = await requestCode();
      expect(await authClient.verifyOtp(email, '123')).toEqual({ kind: 'invalidCode' });
      expect(await authClient.getSession()).toBeNull();
    });

    it('refuses a used code', async () => {
      const { authClient, email, code } = await requestCode();
      await authClient.verifyOtp(email, code);
      expect(await authClient.verifyOtp(email, code)).toEqual({ kind: 'invalidCode' });
    });

    it('refuses a malformed address', async () => {
      const { authClient } = await createClients();
      expect(await authClient.signInWithOtp('collector')).toEqual({ kind: 'invalidRequest' });
    });

    it('reports an unreachable server', async () => {
      const { authClient, setOnline } = await createClients();
      setOnline(false);
      expect(await authClient.signInWithOtp(createEmail())).toEqual({ kind: 'unreachable' });
    });

    it('returns the session while offline', async () => {
      const { authClient, setOnline, userId, email } = await signIn();
      setOnline(false);
      expect(await authClient.getSession()).toEqual({ userId, email });
    });

    it('verifies a session with the server', async () => {
      const { authClient, userId, email } = await signIn();
      expect(await authClient.getSession({ shouldVerify: true })).toEqual({ userId, email });
    });

    it('fails to verify the session of a deleted account', async () => {
      const { authClient, email } = await signIn();
      await (await signIn(email)).syncClient.deleteAccount();
      expect(await authClient.getSession({ shouldVerify: true })).toBeNull();
    });

    it('keeps a session that it cannot verify while offline', async () => {
      const { authClient, setOnline, userId, email } = await signIn();
      setOnline(false);
      expect(await authClient.getSession({ shouldVerify: true })).toEqual({ userId, email });
    });

    it('signs out while offline', async () => {
      const { authClient, setOnline } = await signIn();
      setOnline(false);
      expect(await authClient.signOut()).toEqual({ kind: 'ok' });
      expect(await authClient.getSession()).toBeNull();
    });

    it('notifies a listener of each sign-in and sign-out until it unsubscribes', async () => {
      const clients = await createClients();
      const listener = vi.fn();
      const unsubscribe = clients.authClient.onAuthStateChange(listener);
      const { userId, email } = await signInClients(clients, mailbox);
      await clients.authClient.signOut();
      unsubscribe();
      await signInClients(clients, mailbox);
      expect(listener.mock.calls).toEqual([[{ userId, email }], [null]]);
    });
  });
}
