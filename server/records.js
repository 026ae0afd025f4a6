import {randomUUID} from 'node:crypto';
import {LIMITS} from '../src/utils/records/limits.js';
import {replaces} from '../src/utils/records/merge.js';
import {PAGE_CHARACTERS} from '../src/utils/records/protocol.js';
import {changeError} from '../src/utils/records/schema.js';
import {withAccountLocked} from './accounts.js';

const keyOf = ({type, record}) => `${type}/${record.id}`;

/** Merges `changes` in one transaction. Resolves to those refused, as `{index, reason}`. */
export function pushChanges(db, accountId, changes, {accountRecordBytes}) {
  const problems = changes.map(changeError);
  const keys = changes.filter((_, at) => !problems[at]).map(keyOf);

  return withAccountLocked(db, accountId, async (transaction, account) => {
    const found = keys.length
      ? await transaction
          .selectFrom('records')
          .select(['key', 'change'])
          .where('account_id', '=', accountId)
          .where('key', 'in', keys)
          .execute()
      : [];
    const stored = new Map(found.map(row => [row.key, row.change]));
    const rows = new Map();
    // Stamps rise strictly, and the lock makes them commit in order, so a pull skips nothing.
    let stamp = Math.max(Date.now() - 1, Number(account.last_stamp));
    let bytes = Number(account.record_bytes);

    changes.forEach((given, at) => {
      if (problems[at]) return;
      const key = keyOf(given);
      const before = stored.get(key);
      if (!replaces(given.record, before && JSON.parse(before).record)) return;
      const change = JSON.stringify({type: given.type, record: given.record});
      const growth = Buffer.byteLength(change) - Buffer.byteLength(before ?? '');
      if (growth > 0 && bytes + growth > accountRecordBytes)
        return void (problems[at] = 'The account is full');
      bytes += growth;
      stored.set(key, change);
      rows.set(key, {account_id: accountId, key, stamp: ++stamp, change});
    });

    if (rows.size) {
      await transaction
        .insertInto('records')
        .values([...rows.values()])
        .onConflict(conflict =>
          conflict.columns(['account_id', 'key']).doUpdateSet(({ref}) => ({
            stamp: ref('excluded.stamp'),
            change: ref('excluded.change'),
          })),
        )
        .execute();
      await transaction
        .updateTable('accounts')
        .set({last_stamp: stamp, record_bytes: bytes})
        .where('id', '=', accountId)
        .execute();
    }
    return problems.flatMap((reason, index) => (reason ? [{index, reason}] : []));
  });
}

/** The next page of what arrived after `since`, as JSON. Records go out as they were stored. */
export async function pullPage(db, accountId, since) {
  const {epoch} = await db.selectFrom('server').select('epoch').executeTakeFirstOrThrow();
  const rows = await db
    .selectFrom('records')
    .select(['stamp', 'change'])
    .where('account_id', '=', accountId)
    .where('stamp', '>', since)
    .orderBy('stamp')
    .limit(LIMITS.syncPage + 1)
    .execute();
  let characters = 0;
  const page = rows
    .slice(0, LIMITS.syncPage)
    .filter(({change}) => (characters += change.length) - change.length < PAGE_CHARACTERS);
  const cursor = new Date(Number(page.at(-1)?.stamp ?? since)).toISOString();
  const rest = JSON.stringify({cursor, more: page.length < rows.length, epoch});
  return `{"changes":[${page.map(row => row.change).join()}],${rest.slice(1)}`;
}

/** After a restore from backup: makes every device pull from the start and send all that it has. */
export const startNewEpoch = db => db.updateTable('server').set({epoch: randomUUID()}).execute();
