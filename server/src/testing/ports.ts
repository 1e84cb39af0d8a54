import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

/** Keeps a port from the tests that run alongside, until it is released. */
export async function reservePort(): Promise<{ port: number; release: () => Promise<unknown> }> {
  const probe = createServer((socket) => socket.destroy())
    .listen(0, '127.0.0.1')
    .unref();
  await once(probe, 'listening');
  return { port: (probe.address() as AddressInfo).port, release: () => once(probe.close(), 'close') };
}

export async function freePort(): Promise<number> {
  const { port, release } = await reservePort();
  await release();
  return port;
}
