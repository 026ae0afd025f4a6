import {createHash, randomBytes, scrypt, timingSafeEqual} from 'node:crypto';
import {promisify} from 'node:util';

const COST = 2 ** 17;

const derive = (password, salt, N) =>
  promisify(scrypt)(password.normalize('NFKC'), salt, 32, {N, maxmem: 256 * 1024 * 1024});

export const sha256 = data => createHash('sha256').update(data).digest('hex');

export const newToken = () => randomBytes(32).toString('base64url');

export async function hashPassword(password, cost = COST) {
  const salt = randomBytes(16).toString('hex');
  return `scrypt:${cost}:${salt}:${(await derive(password, salt, cost)).toString('hex')}`;
}

export async function passwordMatches(password, stored) {
  const [, cost, salt, hash] = stored.split(':');
  return timingSafeEqual(await derive(password, salt, Number(cost)), Buffer.from(hash, 'hex'));
}
