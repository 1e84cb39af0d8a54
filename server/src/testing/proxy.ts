import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

interface Proxy {
  url: string;
  /** Connections stay open and new ones are accepted, but no byte passes. */
  freeze: () => void;
  thaw: () => void;
  close: () => void;
}

/** A TCP relay on loopback in front of a test's own database. */
export async function startProxy(databaseUrl: string): Promise<Proxy> {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port) };
  const sockets = new Set<Socket>();
  let frozen = false;

  const relay = (from: Socket, to: Socket): void => {
    const end = (): void => void to.end();
    sockets.add(
      from
        .on('data', (bytes) => to.write(bytes))
        .on('error', end)
        .on('close', end),
    );
    if (frozen) from.pause();
  };
  const server = createServer((client) => {
    const database = connect(target);
    relay(client, database);
    relay(database, client);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  url.port = String((server.address() as AddressInfo).port);

  return {
    url: url.href,
    freeze() {
      frozen = true;
      for (const socket of sockets) socket.pause();
    },
    thaw() {
      frozen = false;
      for (const socket of sockets) socket.resume();
    },
    close() {
      server.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}
