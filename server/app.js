import Fastify from 'fastify';
import {PROTOCOL_HEADER, PROTOCOL_VERSION} from '../src/utils/records/protocol.js';
import {accountIdOf} from './accounts.js';
import {openDatabase} from './database.js';
import {SERVER_LIMITS} from './limits.js';
import {Refusal} from './refusal.js';
import {authRoutes} from './routes/auth.js';
import {mediaRoutes} from './routes/media.js';
import {syncRoutes} from './routes/sync.js';

// A log line has the route, never the address, headers or body.
const serializers = {req: request => ({method: request.method, route: request.routeOptions.url})};

/** A parser's or a database's own message may quote the request, so neither is passed on. */
function answerError(error, request, reply) {
  const status = error.statusCode ?? 500;
  if (status >= 500) request.log.error({name: error.name, code: error.code}, 'request failed');
  const isOurs = error instanceof Refusal || error.code?.startsWith?.('FST_');
  const fallback =
    status < 500 ? 'The request could not be read.' : 'The server had a fault. Try again later.';
  reply.code(status).send({error: isOurs && status < 500 ? error.message : fallback});
}

/** The server, not yet listening. `app.db` is its database. */
export async function buildApp({
  databaseUrl,
  dataDir,
  logStream,
  trustProxy,
  passwordCost,
  limits,
} = {}) {
  const db = await openDatabase({databaseUrl, dataDir});
  const app = Fastify({
    logger: logStream ? {stream: logStream, serializers} : false,
    bodyLimit: 4096,
    requestTimeout: 120_000,
    forceCloseConnections: true,
    trustProxy,
  });
  app.decorate('db', db).decorateRequest('accountId').decorateRequest('token');
  app.setErrorHandler(answerError);
  app.addHook('onClose', () => db.destroy());

  app.addHook('onRequest', async ({headers}, reply) => {
    reply.headers({'cache-control': 'no-store', 'x-content-type-options': 'nosniff'});
    const version = Number(headers[PROTOCOL_HEADER] ?? PROTOCOL_VERSION);
    if (version !== PROTOCOL_VERSION) {
      throw new Refusal(
        426,
        `Update the ${version > PROTOCOL_VERSION ? 'server' : 'app'} to sync.`,
      );
    }
  });

  async function signedIn(request) {
    request.token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
    request.accountId = await accountIdOf(db, request.token);
  }

  app.get('/health', async () => {
    await db.selectFrom('server').selectAll().execute();
    return {ok: true, protocol: PROTOCOL_VERSION};
  });
  const options = {db, signedIn, passwordCost, limits: {...SERVER_LIMITS, ...limits}};
  for (const routes of [authRoutes, syncRoutes, mediaRoutes]) await app.register(routes, options);
  return app;
}
