// Android cannot read a row over about 2 MB, and a character takes at most 3 bytes.
const CHUNK_LENGTH = 400_000;

const countKey = key => `${key}:chunks`;
const chunkKeys = (key, count) => Array.from({length: count}, (_, at) => `${key}:${at}`);
const isHighSurrogate = code => code >= 0xd800 && code <= 0xdbff;

function split(text) {
  const chunks = [];
  for (let start = 0, end; start < text.length; start = end) {
    end = start + CHUNK_LENGTH;
    if (isHighSurrogate(text.charCodeAt(end - 1))) end -= 1;
    chunks.push(text.slice(start, end));
  }
  return chunks;
}

async function readChunks(storage, key) {
  const stored = await storage.getItem(countKey(key));
  if (stored === null && (await storage.getItem(`${key}:0`)) === null) return [];
  if (!/^[1-9]\d{0,3}$/.test(stored)) throw new Error('The list of saved parts is damaged.');
  const keys = chunkKeys(key, Number(stored));
  const values = await storage.getMany(keys);
  if (!keys.every(each => values[each])) throw new Error('Part of the saved data is missing.');
  return keys.map(each => values[each]);
}

function parse(text) {
  try {
    return JSON.parse(text);
  } catch {
    // The parser's own message quotes the user's records.
    throw new Error('The saved data is damaged.');
  }
}

const sameSlices = (a, b) => Object.keys(a).every(key => key === '_persist' || a[key] === b[key]);

/**
 * A redux-persist engine over AsyncStorage for one key, which takes and gives objects.
 *
 * Left alone, redux-persist answers a failed read by saving the initial state over the user's
 * data, so nothing is written before `allowWrites`. AsyncStorage does not order overlapping
 * writes, so they run one at a time, and only the newest waiting state is written.
 */
export function createChunkedStorage(storage, {onSaved, onSaveFailed}) {
  let writable = false;
  let queue = Promise.resolve();
  let saved = {state: {}, count: 0};
  let latest = null;

  async function writeLatest() {
    if (!latest || sameSlices(latest.state, saved.state)) return;
    const {key, state} = latest;
    const chunks = split(JSON.stringify(state));
    // Emptying the parts that a shorter state leaves over keeps this one atomic write.
    const keys = chunkKeys(key, Math.max(chunks.length, saved.count));
    const entries = Object.fromEntries(keys.map((each, at) => [each, chunks[at] ?? '']));
    await storage.setMany({...entries, [countKey(key)]: String(chunks.length)});
    saved = {state, count: chunks.length};
  }

  /** Resolves once the newest state is stored, trying again if its last write failed. */
  function drain() {
    const written = queue.then(writeLatest);
    queue = written.then(onSaved, onSaveFailed);
    return written;
  }

  return {
    drain,
    allowWrites() {
      writable = true;
    },
    async getItem(key) {
      const chunks = await readChunks(storage, key);
      if (!chunks.length) return null;
      const state = parse(chunks.join(''));
      if (!state?._persist) throw new Error('The saved data is damaged.');
      saved = {state, count: chunks.length};
      return state;
    },
    async setItem(key, state) {
      if (!writable) return;
      latest = {key, state: {...state}}; // redux-persist goes on changing the object.
      drain();
    },
  };
}
