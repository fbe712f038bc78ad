import { NO_CONTENT_REPLIES, type Api, type Dependencies } from '../http/api';
import { getSession } from '../http/authentication';

const schema = {
  summary: 'Delete the account with all of its rows and sessions',
  response: NO_CONTENT_REPLIES,
};

export function registerAccountRoutes(api: Api, { pool, logAccountDeletion }: Dependencies): void {
  api.delete('/account', { schema }, async (request, reply) => {
    const { userId } = getSession(request);
    // Every table of account data cascades from users, so this one statement is the whole transaction.
    await pool.query('DELETE FROM users WHERE id = $1', [userId]);
    logAccountDeletion(userId);
    return reply.code(204).send();
  });
}
