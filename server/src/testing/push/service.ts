import { once } from 'node:events';
import type { AddressInfo, Server, Socket } from 'node:net';

export interface Answer {
  status: number;
  body?: object;
  headers?: Record<string, string>;
}

export interface Received {
  token: string;
  collapseId: string;
  headers: Record<string, unknown>;
  message: Record<string, unknown>;
}

/** A local push service. It checks each request as the real one does, and refuses in its words. */
export interface PushService {
  url: string;
  received: Received[];
  /** Every credential that it has accepted. */
  credentials: Set<string>;
  /** By token: answers to give, one for each request, before it accepts again. */
  script: Map<string, Answer[]>;
  /** Stops listening and cuts every connection, until `resume`. */
  close: () => Promise<void>;
  resume: () => Promise<void>;
}

export async function listenAsPushService(server: Server): Promise<PushService> {
  const sockets = new Set<Socket>();
  server.on('connection', (socket) => sockets.add(socket.on('close', () => sockets.delete(socket))));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    url: `http://127.0.0.1:${port}`,
    received: [],
    credentials: new Set(),
    script: new Map(),
    async close() {
      const closed = once(server.close(), 'close');
      for (const socket of sockets) socket.destroy();
      await closed;
    },
    async resume() {
      await once(server.listen(port, '127.0.0.1'), 'listening');
    },
  };
}

/** The scripted answer if there is one. Otherwise the push is kept. */
export function accept(service: PushService, push: Received, success: Answer): Answer {
  const scripted = service.script.get(push.token)?.shift();
  if (!scripted) service.received.push(push);
  return scripted ?? success;
}
