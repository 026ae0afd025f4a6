import {TextDecoder} from '@exodus/bytes/encoding-lite.js';

// Hermes has none. index.js imports this first, as some libraries make a decoder when they load.
globalThis.TextDecoder ??= TextDecoder;
