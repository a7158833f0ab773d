import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';
import { onTestFinished } from 'vitest';

/** Starts a TCP proxy on loopback in front of the database of `databaseUrl`, until the test ends. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const databaseAddress = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = [];

  const server = createServer({ noDelay: true }, (clientSocket) => {
    const databaseSocket = connect(databaseAddress);
    clientSocket.on('error', () => databaseSocket.destroy());
    databaseSocket.on('error', () => clientSocket.destroy());
    clientSocket.pipe(databaseSocket).pipe(clientSocket);
    sockets.push(clientSocket, databaseSocket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
    for (const socket of sockets) socket.destroy();
  });

  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', server.address().port);
  return {
    url: url.href,
    /** Discards all further data of the open connections without closing them. New connections work. */
    dropTraffic() {
      for (const socket of sockets) socket.unpipe().resume();
    },
  };
}
