import {connect, createServer} from 'node:net';

const ANDROID_CHUNK_BYTES = 16 * 1024;

/**
 * react-native-tcp-socket over real sockets: small chunks, errors that are strings, and writes that
 * seem to succeed after a close. `wire` collects what crosses, and `cutAfter` bytes drop the link.
 */
export function fakeSockets() {
  const sockets = {wire: [], cutAfter: Infinity};

  const wrap = socket => ({
    destroy: () => socket.destroy(),
    on(event, listener) {
      if (event === 'error') return socket.on(event, error => listener(error.message));
      if (event !== 'data') return socket.on(event, listener);
      socket.on(event, data => {
        for (let at = 0; at < data.length; at += ANDROID_CHUNK_BYTES)
          listener(data.subarray(at, at + ANDROID_CHUNK_BYTES));
      });
    },
    write(bytes) {
      if (socket.destroyed || socket.writableEnded) return true;
      const allowed = bytes.subarray(0, Math.max(0, Math.min(bytes.length, sockets.cutAfter)));
      sockets.cutAfter -= bytes.length;
      sockets.wire.push(allowed);
      return sockets.cutAfter < 0
        ? socket.end(allowed, () => socket.destroy())
        : socket.write(allowed);
    },
  });

  return Object.assign(sockets, {
    createServer: onConnection =>
      createServer({noDelay: true}, socket => onConnection(wrap(socket))),
    createConnection: ({host, port}, onConnect) =>
      wrap(connect({host, port, noDelay: true}, onConnect)),
  });
}
