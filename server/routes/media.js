import {LIMITS} from '../../src/utils/records/limits.js';
import {withAccountLocked} from '../accounts.js';
import {Refusal} from '../refusal.js';
import {sha256} from '../secrets.js';

const schema = {
  params: {type: 'object', properties: {photoKey: {type: 'string', pattern: '^[0-9a-f]{64}$'}}},
};

export async function mediaRoutes(app, {db, limits, signedIn}) {
  app.addHook('onRequest', signedIn);
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', {parseAs: 'buffer'}, (request, body, done) => done(null, body));

  app.put('/media/:photoKey', {schema, bodyLimit: LIMITS.photoBytes}, async (request, reply) => {
    const {
      accountId,
      body: bytes,
      params: {photoKey: key},
    } = request;
    if (!bytes || sha256(bytes) !== key)
      throw new Refusal(400, 'A photo’s key must be its SHA-256.');
    await withAccountLocked(db, accountId, async (transaction, account) => {
      const added = await transaction
        .insertInto('photos')
        .values({account_id: accountId, key, bytes})
        .onConflict(conflict => conflict.doNothing())
        .returning('key')
        .executeTakeFirst();
      if (!added) return;
      const total = Number(account.photo_bytes) + bytes.length;
      if (total > limits.accountPhotoBytes)
        throw new Refusal(413, 'The account has no room for more photos.');
      await transaction
        .updateTable('accounts')
        .set({photo_bytes: total})
        .where('id', '=', accountId)
        .execute();
    });
    return reply.code(204).send();
  });

  app.get('/media/:photoKey', {schema}, async ({accountId, params}, reply) => {
    const photo = await db
      .selectFrom('photos')
      .select('bytes')
      .where('account_id', '=', accountId)
      .where('key', '=', params.photoKey)
      .executeTakeFirst();
    if (!photo) throw new Refusal(404, 'That photo has not been uploaded.');
    return reply.type('image/jpeg').send(photo.bytes);
  });
}
