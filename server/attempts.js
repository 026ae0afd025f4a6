import {sql} from 'kysely';
import {Refusal} from './refusal.js';
import {sha256} from './secrets.js';

/** Counts an attempt against `name`, in the database so that every process sees it. */
export async function countAttempt(db, name, most, periodMs) {
  const period = Math.floor(Date.now() / periodMs);
  await db.deleteFrom('attempts').where('period', '<', period).execute();
  const {count} = await db
    .insertInto('attempts')
    .values({key: sha256(name), period, count: 1})
    .onConflict(conflict => conflict.column('key').doUpdateSet({count: sql`attempts.count + 1`}))
    .returning('count')
    .executeTakeFirstOrThrow();
  if (count > most)
    throw new Refusal(
      429,
      `Too many attempts. Try again in ${Math.round(periodMs / 60_000)} minutes.`,
    );
}

export const forgetAttempts = (db, name) =>
  db.deleteFrom('attempts').where('key', '=', sha256(name)).execute();
