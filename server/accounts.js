import {randomUUID} from 'node:crypto';
import {Refusal} from './refusal.js';
import {newToken, sha256} from './secrets.js';

const signInAgain = () => new Refusal(401, 'Sign in again.');

/** The new account's id, or undefined if the email is taken. */
export async function createAccount(db, email, passwordHash) {
  const created = await db
    .insertInto('accounts')
    .values({id: randomUUID(), email, password_hash: passwordHash})
    .onConflict(conflict => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  return created?.id;
}

export const findAccount = (db, column, value) =>
  db.selectFrom('accounts').selectAll().where(column, '=', value).executeTakeFirst();

export const deleteAccount = (db, id) => db.deleteFrom('accounts').where('id', '=', id).execute();

export async function openSession(db, accountId) {
  const token = newToken();
  await db
    .insertInto('sessions')
    .values({token_hash: sha256(token), account_id: accountId})
    .execute();
  return {token, userId: accountId};
}

export const closeSession = (db, token) =>
  db.deleteFrom('sessions').where('token_hash', '=', sha256(token)).execute();

export async function accountIdOf(db, token) {
  const session = await db
    .selectFrom('sessions')
    .select('account_id')
    .where('token_hash', '=', sha256(token))
    .executeTakeFirst();
  if (!session) throw signInAgain();
  return session.account_id;
}

/**
 * Runs `work(transaction, account)` while no other write to the account can, in any process.
 * An update that changes nothing takes that lock on both databases.
 */
export const withAccountLocked = (db, id, work) =>
  db.transaction().execute(async transaction => {
    const account = await transaction
      .updateTable('accounts')
      .set(({ref}) => ({last_stamp: ref('last_stamp')}))
      .where('id', '=', id)
      .returning(['last_stamp', 'record_bytes', 'photo_bytes'])
      .executeTakeFirst();
    if (!account) throw signInAgain();
    return work(transaction, account);
  });
