import {credentialErrors} from '../../src/utils/records/credentials.js';
import {closeSession, createAccount, deleteAccount, findAccount, openSession} from '../accounts.js';
import {countAttempt, forgetAttempts} from '../attempts.js';
import {Refusal} from '../refusal.js';
import {hashPassword, passwordMatches} from '../secrets.js';

export async function authRoutes(app, {db, limits, passwordCost, signedIn}) {
  const count = (name, most) => countAttempt(db, name, most, limits.attemptPeriodMs);

  async function readCredentials({body, ip}) {
    const errors = credentialErrors(body ?? {});
    if (errors) throw new Refusal(400, `${Object.values(errors).join('. ')}.`);
    await count(`address ${ip}`, limits.attemptsPerAddress);
    return {email: body.email.trim().toLowerCase(), password: body.password};
  }

  async function isRightPassword(email, password, account) {
    await count(`email ${email}`, limits.attemptsPerEmail);
    // An unknown email takes as long to refuse as a wrong password.
    if (!account) await hashPassword(password, passwordCost);
    if (!account || !(await passwordMatches(password, account.password_hash))) return false;
    await forgetAttempts(db, `email ${email}`);
    return true;
  }

  app.post('/auth/sign-up', async (request, reply) => {
    const {email, password} = await readCredentials(request);
    const id = await createAccount(db, email, await hashPassword(password, passwordCost));
    if (!id) throw new Refusal(409, 'That email already has an account. Sign in instead.');
    return reply.code(201).send(await openSession(db, id));
  });

  app.post('/auth/sign-in', async request => {
    const {email, password} = await readCredentials(request);
    const account = await findAccount(db, 'email', email);
    if (!(await isRightPassword(email, password, account)))
      throw new Refusal(401, 'The email or password is wrong.');
    return openSession(db, account.id);
  });

  app.post('/auth/sign-out', {onRequest: signedIn}, async ({token}, reply) => {
    await closeSession(db, token);
    return reply.code(204).send();
  });

  app.delete('/account', {onRequest: signedIn}, async ({accountId, body}, reply) => {
    const account = await findAccount(db, 'id', accountId);
    if (!(await isRightPassword(account?.email, String(body?.password ?? ''), account))) {
      throw new Refusal(403, 'The password is wrong.');
    }
    await deleteAccount(db, accountId);
    return reply.code(204).send();
  });
}
