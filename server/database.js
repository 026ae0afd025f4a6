import {mkdirSync} from 'node:fs';
import {join} from 'node:path';
import {Kysely, PostgresDialect, SqliteDialect} from 'kysely';
import {migrate} from './migrations.js';

async function postgres(connectionString) {
  const {default: pg} = await import('pg');
  const pool = new pg.Pool({connectionString});
  pool.on('error', () => {}); // An idle connection dropped; the next query opens another.
  return new PostgresDialect({pool});
}

async function sqlite(dataDir) {
  const {default: Database} = await import('better-sqlite3');
  if (dataDir) mkdirSync(dataDir, {recursive: true, mode: 0o700});
  const database = new Database(dataDir ? join(dataDir, 'server.sqlite') : ':memory:');
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL'); // What is acknowledged survives a power cut.
  database.pragma('secure_delete = FAST');
  return new SqliteDialect({database});
}

/** PostgreSQL at `databaseUrl`, else SQLite in `dataDir`, else SQLite in memory; fully migrated. */
export async function openDatabase({databaseUrl, dataDir}) {
  const db = new Kysely({dialect: await (databaseUrl ? postgres(databaseUrl) : sqlite(dataDir))});
  await migrate(db).catch(async error => {
    await db.destroy();
    throw error;
  });
  return db;
}
