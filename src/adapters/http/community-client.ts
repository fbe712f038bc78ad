import { communityChartSchema } from '../../domain/community/protocol';
import type { CommunityClient } from '../../ports/community-client';
import type { SendRequest } from './send-request';

export function createCommunityClient(sendRequest: SendRequest): CommunityClient {
  return {
    // The fields are named, so that nothing else on a queued object can leave the device.
    submitWheel: ({ id, blendId, flavors }) =>
      sendRequest({
        method: 'POST',
        path: '/community/wheels',
        body: JSON.stringify({ id, blendId, flavors }),
      }),

    getChart: (blendId) =>
      sendRequest({
        method: 'GET',
        path: `/community/blends/${encodeURIComponent(blendId)}`,
        replySchema: communityChartSchema,
      }),
  };
}
