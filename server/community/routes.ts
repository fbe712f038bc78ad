import * as z from 'zod';
import { findCatalogBlend } from '../../src/domain/catalog/catalog';
import { communityChartSchema, communityWheelSchema } from '../../src/domain/community/protocol';
import { ERROR_REPLIES, NO_CONTENT_REPLIES, type Api, type Dependencies } from '../http/api';
import { PUBLIC_ROUTE } from '../http/authentication';
import { insertWheel, readChart } from './wheels';

const CHART_CACHE_SECONDS = 300;

const blendIdSchema = communityWheelSchema.shape.blendId;

const submitSchema = {
  ...PUBLIC_ROUTE,
  summary: "Share a page's flavor wheels anonymously",
  body: communityWheelSchema.extend({
    blendId: blendIdSchema.refine(findCatalogBlend, 'Expected the id of a catalog blend'),
  }),
  response: NO_CONTENT_REPLIES,
};

const chartSchema = {
  ...PUBLIC_ROUTE,
  summary: "Return a blend's mean intensities",
  params: z.object({ blendId: blendIdSchema }),
  response: { 200: communityChartSchema, ...ERROR_REPLIES },
};

export function registerCommunityRoutes(api: Api, { pool, settings }: Dependencies): void {
  const config = { rateLimit: { max: settings.wheelsPerHour, timeWindow: '1 hour' } };

  api.post('/community/wheels', { schema: submitSchema, config }, async (request, reply) => {
    await insertWheel(pool, request.body);
    return reply.code(204).send();
  });

  api.get('/community/blends/:blendId', { schema: chartSchema }, async (request, reply) => {
    const chart = await readChart(pool, request.params.blendId);
    // A blend without a chart is not cached, so the chart appears as soon as it has enough pages.
    reply.header('cache-control', `public, max-age=${chart.means ? CHART_CACHE_SECONDS : 0}`);
    return chart;
  });
}
