import {mkdirSync} from 'node:fs';
import {join} from 'node:path';
import Database from 'better-sqlite3';
import {Kysely, PostgresDialect, SqliteDialect} from 'kysely';
import pg from 'pg';
import {migrate} from './migrations.js';

function postgres(connectionString) {
  const pool = new pg.Pool({connectionString});
  pool.on('error', () => {}); // An idle connection dropped; the next query opens another.
  return new PostgresDialect({pool});
}

function sqlite(dataDir) {
  if (dataDir) mkdirSync(dataDir, {recursive: true, mode: 0o700});
  const database = new Database(dataDir ? join(dataDir, 'server.sqlite') : ':memory:');
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL'); // What is acknowledged survives a power cut.
  database.pragma('secure_delete = FAST');
  return new SqliteDialect({database});
}

/** PostgreSQL at `databaseUrl`, else SQLite in `dataDir`, else SQLite in memory; fully migrated. */
export async function openDatabase({databaseUrl, dataDir}) {
  const db = new Kysely({dialect: databaseUrl ? postgres(databaseUrl) : sqlite(dataDir)});
  await migrate(db).catch(async error => {
    await db.destroy();
    throw error;
  });
  return db;
}
