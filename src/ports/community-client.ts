import type { CommunityChart, CommunityWheel } from '../domain/community/protocol';
import type { RequestResult } from './request-result';

/** Its requests carry no token, cookie or referrer. */
export interface CommunityClient {
  /** Safe to repeat: wheels with the same id count once. */
  submitWheel(wheel: CommunityWheel): Promise<RequestResult>;
  getChart(blendId: string): Promise<RequestResult<CommunityChart>>;
}
