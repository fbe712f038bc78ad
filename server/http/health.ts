import * as z from 'zod';
import { ERROR_REPLIES, type Api, type Dependencies } from './api';
import { ApiError } from './api-error';
import { PUBLIC_ROUTE } from './authentication';

const schema = {
  ...PUBLIC_ROUTE,
  summary: 'Check the server and its database',
  response: { 200: z.object({ status: z.literal('ok') }), ...ERROR_REPLIES },
};

export function registerHealthRoute(api: Api, { pool }: Dependencies): void {
  api.get('/health', { schema }, async () => {
    await pool.query('SELECT 1').catch((cause: unknown) => {
      throw new ApiError('databaseUnavailable', { cause });
    });
    return { status: 'ok' as const };
  });
}
