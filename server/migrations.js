import {randomUUID} from 'node:crypto';
import {Migrator} from 'kysely';

const required = column => column.notNull();
const ownedByAccount = column => column.notNull().references('accounts.id').onDelete('cascade');

// Never change a released migration: add the next one.
const MIGRATIONS = {
  '001': {
    async up(db) {
      await db.schema.createTable('server').addColumn('epoch', 'text', required).execute();
      await db.insertInto('server').values({epoch: randomUUID()}).execute();
      await db.schema
        .createTable('accounts')
        .addColumn('id', 'text', column => column.primaryKey())
        .addColumn('email', 'text', column => column.notNull().unique())
        .addColumn('password_hash', 'text', required)
        .addColumn('last_stamp', 'bigint', column => column.notNull().defaultTo(0))
        .addColumn('record_bytes', 'bigint', column => column.notNull().defaultTo(0))
        .addColumn('photo_bytes', 'bigint', column => column.notNull().defaultTo(0))
        .execute();
      await db.schema
        .createTable('sessions')
        .addColumn('token_hash', 'text', column => column.primaryKey())
        .addColumn('account_id', 'text', ownedByAccount)
        .execute();
      await db.schema
        .createTable('records')
        .addColumn('account_id', 'text', ownedByAccount)
        .addColumn('key', 'text', required)
        .addColumn('stamp', 'bigint', required)
        .addColumn('change', 'text', required)
        .addPrimaryKeyConstraint('records_key', ['account_id', 'key'])
        .execute();
      await db.schema
        .createIndex('records_by_stamp')
        .on('records')
        .columns(['account_id', 'stamp'])
        .execute();
      await db.schema
        .createTable('photos')
        .addColumn('account_id', 'text', ownedByAccount)
        .addColumn('key', 'text', required)
        .addColumn('bytes', 'bytea', required)
        .addPrimaryKeyConstraint('photos_key', ['account_id', 'key'])
        .execute();
      await db.schema
        .createTable('attempts')
        .addColumn('key', 'text', column => column.primaryKey())
        .addColumn('period', 'integer', required)
        .addColumn('count', 'integer', required)
        .execute();
    },
  },
};

/** Kysely refuses a database that has run a migration which this release does not have. */
export async function migrate(db) {
  const {error} = await new Migrator({
    db,
    provider: {getMigrations: async () => MIGRATIONS},
  }).migrateToLatest();
  if (error) throw error;
}
