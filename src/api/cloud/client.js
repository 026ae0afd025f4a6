import axios from 'axios';
import {PROTOCOL_HEADER, PROTOCOL_VERSION} from '../../utils/records/protocol.js';

const TIMEOUT_MS = 15_000;
const PHOTO_TIMEOUT_MS = 60_000; // Android times the whole call, and a photo can be 5 MB.

/** An axios error holds the token and the request's body, so only its status and a message go on. */
function plainError({response, code}) {
  const unreachable =
    code === 'ECONNABORTED'
      ? 'The server took too long to answer.'
      : 'The server could not be reached.';
  const told =
    typeof response?.data?.error === 'string'
      ? response.data.error
      : `The server answered ${response?.status}.`;
  return Object.assign(new Error(response ? told : unreachable), {status: response?.status});
}

/** The backend's calls. Each takes a session, `{serverUrl, token}`, and rejects with `status`. */
export function createCloudClient({adapter} = {}) {
  const call = ({serverUrl, token}, method, url, {headers, ...config} = {}) =>
    axios({
      ...(adapter && {adapter}),
      baseURL: serverUrl,
      method,
      url,
      timeout: TIMEOUT_MS,
      headers: {
        [PROTOCOL_HEADER]: PROTOCOL_VERSION,
        ...(token && {Authorization: `Bearer ${token}`}),
        ...headers,
      },
      ...config,
    }).then(
      response => response.data,
      error => Promise.reject(plainError(error)),
    );

  return {
    signUp: (session, data) => call(session, 'post', '/auth/sign-up', {data}),
    signIn: (session, data) => call(session, 'post', '/auth/sign-in', {data}),
    signOut: session => call(session, 'post', '/auth/sign-out', {data: {}}),
    deleteAccount: (session, password) => call(session, 'delete', '/account', {data: {password}}),
    push: (session, changes) => call(session, 'post', '/sync/push', {data: {changes}}),
    pull: (session, since) => call(session, 'get', '/sync/pull', {params: {since}}),
    putPhoto: (session, key, bytes) =>
      call(session, 'put', `/media/${key}`, {
        data: new Uint8Array(bytes).buffer, // A view would send the whole buffer behind it.
        headers: {'Content-Type': 'image/jpeg'},
        timeout: PHOTO_TIMEOUT_MS,
      }),
    getPhoto: async (session, key) =>
      new Uint8Array(
        await call(session, 'get', `/media/${key}`, {
          responseType: 'arraybuffer',
          timeout: PHOTO_TIMEOUT_MS,
        }),
      ),
  };
}
