import {homedir} from 'node:os';
import {join} from 'node:path';

/** The settings, from the environment. Data lives in the home folder, so a reinstall keeps it. */
export const readSettings = (env = process.env) => ({
  host: env.HOST || '127.0.0.1',
  port: Number(env.PORT || 8787),
  databaseUrl: env.DATABASE_URL,
  dataDir: env.DATA_DIR || join(homedir(), '.fly-tying-materials-tracker'),
  trustProxy: env.TRUST_PROXY || false,
});
