// CPace (draft-irtf-cfrg-cpace), suite ristretto255 with SHA-512, initiator and responder.
// It turns a short shared code into a strong key, and lets a listener test no guess at the code.
import {ristretto255, ristretto255_hasher as hasher} from '@noble/curves/ed25519.js';
import {bytesToNumberLE} from '@noble/curves/utils.js';
import {sha512} from '@noble/hashes/sha2.js';
import {concatBytes, utf8ToBytes} from '@noble/hashes/utils.js';

const DOMAIN = 'CPaceRistretto255';
const HASH_BLOCK_BYTES = 128;
const NOTHING = new Uint8Array();

// Every part here is under 128 bytes, where the draft's length prefix is one byte.
const withLengths = (...parts) =>
  concatBytes(...parts.flatMap(part => [Uint8Array.of(part.length), part]));

/** One side's secret `scalar` and the `share` that it sends. `random` is 32 random bytes. */
export function beginExchange({password, channel, sessionId, random}) {
  const padding = new Uint8Array(HASH_BLOCK_BYTES - 3 - password.length - DOMAIN.length);
  const generator = hasher.deriveToCurve(
    sha512(withLengths(utf8ToBytes(DOMAIN), password, padding, channel, sessionId)),
  );
  const scalar = bytesToNumberLE(random) % ristretto255.Point.Fn.ORDER;
  return {scalar, share: generator.multiply(scalar).toBytes()};
}

/** The key that both sides reach if their passwords agree. Throws on a share that is not valid. */
export function sessionKey({scalar, theirShare, sessionId, initiator, responder}) {
  const point = ristretto255.Point.fromBytes(theirShare).multiply(scalar);
  if (point.is0()) throw new Error('The share is the neutral element');
  return sha512(
    concatBytes(
      withLengths(utf8ToBytes(`${DOMAIN}_ISK`), sessionId, point.toBytes()),
      ...[initiator, responder].map(({share, data = NOTHING}) => withLengths(share, data)),
    ),
  );
}
