// A page cannot open TCP sockets, so the preview's stand-in asks this bridge to, over WebSockets:
//   /sockets/listen        listens on loopback, and announces the port and each connection
//   /sockets/accept/ID     carries an announced connection
//   /sockets/connect/PORT  connects, but only to a port that the bridge itself is listening on
import {randomUUID} from 'node:crypto';
import {connect, createServer} from 'node:net';
import {createWebSocketStream, WebSocketServer} from 'ws';

const LOOPBACK = '127.0.0.1';

function carry(webSocket, socket) {
  const stream = createWebSocketStream(webSocket);
  const end = () => [webSocket.close(), socket.destroy()];
  for (const side of [stream, socket]) side.on('error', end);
  webSocket.on('close', () => socket.end());
  socket.pipe(stream).pipe(socket);
}

export function attachSocketBridge(app) {
  const webSockets = new WebSocketServer({noServer: true});
  const ports = new Set();
  const announced = new Map();

  const actions = {
    listen(webSocket) {
      const server = createServer(socket => {
        const id = randomUUID();
        announced.set(
          id,
          socket.on('error', () => {}).on('close', () => announced.delete(id)),
        );
        webSocket.send(JSON.stringify({id}));
      });
      server.listen(0, LOOPBACK, () => {
        const {port} = server.address();
        ports.add(port);
        webSocket.send(JSON.stringify({port}));
        webSocket.on('close', () => ports.delete(port) && server.close());
      });
    },
    accept: (webSocket, id) => carry(webSocket, announced.get(id)),
    connect: (webSocket, port) => carry(webSocket, connect(Number(port), LOOPBACK)),
  };

  app.server.on('upgrade', (request, socket, head) => {
    const [, action, which] = /^\/sockets\/(listen|accept|connect)\/?(.*)$/.exec(request.url) ?? [];
    const {origin, host} = request.headers;
    const isOurPage = origin === `http://${host}` && /^(127\.0\.0\.1|localhost):/.test(host);
    const isKnown = {listen: true, accept: announced.has(which), connect: ports.has(Number(which))}[
      action
    ];
    if (!isOurPage || !isKnown) return socket.destroy();
    webSockets.handleUpgrade(request, socket, head, webSocket =>
      actions[action](
        webSocket.on('error', () => {}),
        which,
      ),
    );
  });

  app.get('/sockets/ports', async () => [...ports].reverse());
  app.addHook('preClose', async () => webSockets.clients.forEach(client => client.terminate()));
}
