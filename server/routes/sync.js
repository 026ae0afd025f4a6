import {LIMITS} from '../../src/utils/records/limits.js';
import {pullPage, pushChanges} from '../records.js';
import {Refusal} from '../refusal.js';

export async function syncRoutes(app, {db, limits, signedIn}) {
  app.addHook('onRequest', signedIn);

  app.post('/sync/push', {bodyLimit: limits.pushBytes}, async ({accountId, body}) => {
    if (!Array.isArray(body?.changes))
      throw new Refusal(400, 'Send {"changes": [{"type", "record"}]}.');
    if (body.changes.length > LIMITS.syncPage)
      throw new Refusal(413, `A push holds at most ${LIMITS.syncPage} records.`);
    return {refused: await pushChanges(db, accountId, body.changes, limits)};
  });

  app.get('/sync/pull', async ({accountId, query: {since}}, reply) => {
    const after = since ? Date.parse(since) : 0;
    if (since && (!/^\d{4}-\d\d-\d\dT/.test(since) || Number.isNaN(after))) {
      throw new Refusal(400, '"since" must be the ISO cursor of an earlier pull.');
    }
    return reply.type('application/json').send(await pullPage(db, accountId, after));
  });
}
