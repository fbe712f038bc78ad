import {
  CODE_LENGTH,
  emailSchema,
  verifyRequestSchema,
  type Session,
} from '../../../src/domain/account/protocol';
import { findCatalogBlend } from '../../../src/domain/catalog/catalog';
import {
  communityWheelSchema,
  createCommunityChart,
  getWheelIntensities,
  type CommunityWheel,
} from '../../../src/domain/community/protocol';
import type { RequestResult } from '../../../src/ports/request-result';
import { FakeAccount } from './fake-account';

export const OK_RESULT: RequestResult = { kind: 'ok', value: undefined };

/** The in-memory state behind `createFakeClients`. It has no clock, so nothing expires or is rate limited. */
export class FakeServer {
  readonly receivedWheels: CommunityWheel[] = [];
  private readonly accountsByEmail = new Map<string, FakeAccount>();
  private readonly codesByEmail = new Map<string, string>();
  private readonly activeSessions = new Set<Session>();
  private mailCount = 0;

  getMailedCode(email: string) {
    const code = this.codesByEmail.get(email);
    if (!code) throw new Error(`No unused code was mailed to ${email}.`);
    return code;
  }

  /** Lets a test seed or read an account's rows directly. */
  getOrCreateAccount(email: string) {
    const account = this.accountsByEmail.get(email) ?? new FakeAccount();
    this.accountsByEmail.set(email, account);
    return account;
  }

  deleteAccount(email: string) {
    this.accountsByEmail.delete(email);
  }

  /** Every signed-in device then gets `forbidden`. */
  revokeSessions() {
    this.activeSessions.clear();
  }

  mailCode(email: string): RequestResult {
    const address = emailSchema.safeParse(email).data;
    if (!address) return { kind: 'invalidRequest' };
    this.mailCount += 1;
    this.codesByEmail.set(address, String(this.mailCount).padStart(CODE_LENGTH, '7'));
    return OK_RESULT;
  }

  redeemCode(email: string, code: string): RequestResult<Session> {
    const request = verifyRequestSchema.safeParse({ email, code }).data;
    if (!request) return { kind: 'invalidRequest' };
    if (this.codesByEmail.get(request.email) !== request.code) return { kind: 'invalidCode' };
    this.codesByEmail.delete(request.email);
    const session = { userId: this.getOrCreateAccount(request.email).userId, email: request.email };
    this.activeSessions.add(session);
    return { kind: 'ok', value: session };
  }

  findSessionAccount(session: Session) {
    const account = this.accountsByEmail.get(session.email);
    return this.activeSessions.has(session) && account?.userId === session.userId ? account : undefined;
  }

  receiveWheel({ id, blendId, flavors }: CommunityWheel): RequestResult {
    const wheel = communityWheelSchema.safeParse({ id, blendId, flavors }).data;
    if (!wheel || !findCatalogBlend(blendId)) return { kind: 'invalidRequest' };
    if (!this.receivedWheels.some((received) => received.id === id)) this.receivedWheels.push(wheel);
    return OK_RESULT;
  }

  getChart(blendId: string) {
    const wheels = this.receivedWheels.filter((wheel) => wheel.blendId === blendId);
    const sums: Record<string, number> = {};
    for (const [flavorId, intensity] of wheels.flatMap((wheel) => [...getWheelIntensities(wheel)])) {
      sums[flavorId] = (sums[flavorId] ?? 0) + intensity;
    }
    return createCommunityChart(wheels.length, sums);
  }
}
