import { createServer, type Server } from 'node:http';
import websocket from '@fastify/websocket';
import { id } from '@resident/domain/core/fields';
import { limits } from '@resident/domain/core/limits';
import { clientFrame, type ClientFrame, closeCodes, livePath } from '@resident/domain/core/live';
import { Refusal } from '@resident/domain/core/refusal';
import type { FastifyInstance } from 'fastify';
import type { WebSocket } from 'ws';
import { resolveActor, resolveMember } from '../access/actor';
import { type Ask, asking, type Claim, type RunSql } from '../access/statement';
import { queryOnce } from '../database/database';
import { isForeignOrigin } from '../http/origin';
import type { Services } from '../services';
import { liveChannel, roomsHeardBy, roomsOf } from './events';
import { type Client, dropIfStalled, Hub, send } from './hub';
import { payloadReader } from './payloads';

/** Asked only for a membership that may use the community. */
export type RoomGuard = (ask: Ask, id: string) => Promise<boolean>;

const authWithinMs = 10_000;
const heartbeatMs = 30_000;
const mostWaitingFrames = 64;
const mostSubscriptions = 32;

function parseFrame(text: string): ClientFrame | undefined {
  try {
    return clientFrame.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

function serve(socket: WebSocket, hub: Hub, services: Services, guards: Map<string, RoomGuard>): void {
  const run: RunSql = (text, values) => queryOnce(services.database.pool, text, values);
  let client: Client | undefined;

  async function authenticate(token: string): Promise<void> {
    const caller = services.tokens.verify(token, services.clock());
    const claim: Claim = { caller, membershipId: undefined, access: 'user' };
    client = hub.add(socket, caller);
    await hub.join({ client }, async () => {
      const { userId } = await resolveActor(asking(run, claim), claim);
      return roomsOf({ userId });
    });
    clearTimeout(authTimer);
    send(socket, { type: 'ready', quietMs: hub.quietFor(client) });
  }

  async function admit(caller: Client, membershipId: string, room: string | undefined): Promise<string[]> {
    try {
      const ask = asking(run, {
        caller,
        membershipId,
        access: room === undefined ? 'live.listen' : 'community.use',
      });
      if (room === undefined)
        return roomsHeardBy(await resolveMember(ask, { userId: caller.userId, sessionId: caller.sessionId }));
      const [kind = '', ...rest] = room.split('.');
      const roomId = id.safeParse(rest.join('.')).data;
      return roomId && (await guards.get(kind)?.(ask, roomId)) ? [`${kind}.${roomId}`] : [];
    } catch (error) {
      if (error instanceof Refusal && error.status !== 401) return [];
      throw error;
    }
  }

  async function handle(frame: ClientFrame | undefined): Promise<void> {
    if (socket.readyState !== socket.OPEN) return;
    if (frame?.type === 'auth' && !client) return authenticate(frame.token);
    if (!frame || frame.type === 'auth' || !client) {
      socket.close(closeCodes.badFrame);
    } else if (frame.type === 'ping') {
      send(socket, { type: 'pong' });
    } else {
      const { membershipId, room } = frame;
      const member = client;
      for (const held of member.subscriptions) {
        if (held.membershipId === membershipId && held.room === room) hub.leave(held);
      }
      if (frame.type === 'leave') return;
      const joined =
        member.subscriptions.size < mostSubscriptions &&
        (await hub.join({ client: member, membershipId, room }, () => admit(member, membershipId, room)));
      if (joined) send(socket, { type: 'joined', membershipId, room, quietMs: hub.quietFor(member) });
      else send(socket, { type: 'refused', membershipId, room });
    }
  }

  let queue = Promise.resolve();
  let waiting = 0;
  socket.on('message', (data: Buffer) => {
    if (++waiting > mostWaitingFrames) {
      socket.terminate();
      return;
    }
    queue = queue
      .then(() => handle(parseFrame(data.toString())))
      .catch((error: unknown) => {
        if (!(error instanceof Refusal)) services.log.warn({ err: error }, 'A socket could not be served');
        socket.close(error instanceof Refusal ? closeCodes.signedOut : closeCodes.resync);
      })
      .finally(() => waiting--);
  });

  const authTimer = setTimeout(() => {
    socket.close(closeCodes.signedOut);
  }, authWithinMs);
  let answered = true;
  const heartbeat = setInterval(() => {
    if (answered) socket.ping();
    else socket.terminate();
    answered = false;
  }, heartbeatMs);
  // `ws` answers each ping by itself, and those answers pile up too.
  socket.on('ping', () => dropIfStalled(socket));
  socket.on('pong', () => (answered = true));
  socket.on('close', () => {
    clearTimeout(authTimer);
    clearInterval(heartbeat);
    if (client) hub.remove(client);
  });
}

/** Passes on upgrades of the live path. On any other route the plugin would leave the connection open for ever. */
function liveUpgrades(server: Server): Server {
  const relay = createServer();
  server.on('upgrade', (request, socket, head) => {
    if (request.method === 'GET' && request.url?.split('?', 1)[0] === livePath) {
      relay.emit('upgrade', request, socket, head);
      return;
    }
    const close = (): void => void socket.destroy();
    socket.on('error', close).end('HTTP/1.1 400 Bad Request\r\nConnection: close\r\n\r\n', close);
  });
  return relay;
}

/** The live socket. A client sends its token in the first frame, never in the URL. */
export async function mountLive(
  app: FastifyInstance,
  services: Services,
  guards: Map<string, RoomGuard>,
): Promise<void> {
  const hub = new Hub();
  let read = payloadReader();
  await services.database.listen(liveChannel, {
    onMessage: (payload) => {
      try {
        const event = read(payload);
        if (event) hub.deliver(event);
      } catch (error) {
        // Thrown from here it would end the process. It may have been a revocation, so everyone starts afresh.
        services.log.warn({ err: error }, 'A live event could not be delivered');
        hub.resync();
      }
    },
    onGap: () => {
      read = payloadReader();
      hub.resync();
    },
  });

  await app.register(websocket, {
    options: { maxPayload: limits.socketFrameBytes, server: liveUpgrades(app.server) },
    // An oversized or broken frame is the client's fault, and `ws` has already told it so.
    errorHandler: () => undefined,
  });
  app.get(livePath, { websocket: true }, (socket: WebSocket, request) => {
    if (isForeignOrigin(request, services.publicUrl)) socket.close(closeCodes.badFrame);
    else serve(socket, hub, services, guards);
  });
}
