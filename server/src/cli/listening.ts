import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { OperatorError } from '../core/operator-error';
import type { Services } from '../core/services';
import { closeServices } from '../server';

export interface Address {
  host: string;
  port: number;
}

const requestGraceMs = 5000;
const stopWithinMs = 25_000;

function explain(error: unknown, { host, port }: Address, prefix = ''): never {
  const { code = '', syscall } = error as NodeJS.ErrnoException;
  if (syscall !== 'listen' && syscall !== 'getaddrinfo') throw error;
  throw new OperatorError(
    code === 'EADDRINUSE'
      ? `Port ${port} is in use. Stop what is using it, or set ${prefix}PORT to another.`
      : `Cannot listen on ${host}:${port} (${code}). Check ${prefix}HOST and ${prefix}PORT.`,
  );
}

/** Tries the address before any slow work, and turns port 0 into a free one. `prefix` starts its settings' names. */
export async function checkAddress(wanted: Address, prefix?: string): Promise<Address> {
  const probe = createServer((socket) => socket.destroy()).listen(wanted);
  await once(probe, 'listening').catch((error: unknown) => explain(error, wanted, prefix));
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return { host: wanted.host, port };
}

/** npm signals only the shell between it and us, and some shells die without passing the signal on. */
function whenNpmStops(stop: () => void): void {
  if (!['start', 'resident'].includes(process.env.npm_lifecycle_event ?? '')) return;
  const shell = process.ppid;
  setInterval(() => {
    if (process.ppid !== shell) stop();
  }, 200).unref();
}

/** Resolves at the first signal to stop. Repeats are ignored, since npm passes on the terminal's as well. */
export function stopSignal(): Promise<void> {
  return new Promise((resolve) => {
    const stop = (): void => {
      setTimeout(() => process.exit(1), stopWithinMs).unref();
      resolve();
    };
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stop);
    whenNpmStops(stop);
  });
}

export async function start(app: FastifyInstance, address: Address): Promise<void> {
  await app.listen(address).catch((error: unknown) => explain(error, address));
}

/** Lets the requests and jobs that are under way finish. */
export async function stop(app: FastifyInstance, services: Services): Promise<void> {
  const cutOff = setTimeout(() => {
    app.server.closeAllConnections();
  }, requestGraceMs);
  await app.close();
  clearTimeout(cutOff);
  await closeServices(services);
}
