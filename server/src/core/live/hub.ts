import { closeCodes, type ServerFrame } from '@resident/domain/core/live';
import type { WebSocket } from 'ws';
import type { Caller } from '../access/tokens';
import type { LiveEvent, Revocation } from './events';

export interface Subscription {
  client: Client;
  membershipId?: string;
  /** The room that the client asked for by name, if any. */
  room?: string;
  rooms: string[];
}

export interface Client extends Caller {
  socket: WebSocket;
  subscriptions: Set<Subscription>;
}

const mostUnreadBytes = 256 * 1024;
const mostRoomsRemembered = 20_000;

/** A client that stops reading must not grow our memory. It will reconnect and refetch. */
export function dropIfStalled(socket: WebSocket): boolean {
  const stalled = socket.bufferedAmount > mostUnreadBytes;
  if (stalled) socket.terminate();
  return stalled;
}

export function send(socket: WebSocket, frame: ServerFrame | Buffer): void {
  if (!dropIfStalled(socket))
    socket.send(Buffer.isBuffer(frame) ? frame : JSON.stringify(frame), { binary: false });
}

const crowd = { above: 20, msEach: 10, longestMs: 30_000, restMs: 1000 };

/** A hint to a crowd is spread over time, or every phone in the building would refetch at once. */
function paced(frame: ServerFrame, listeners: number): ServerFrame {
  if (frame.type !== 'hint' || listeners <= crowd.above) return frame;
  return { ...frame, withinMs: Math.min(crowd.longestMs, listeners * crowd.msEach) };
}

/** The sockets of this process, by room. */
export class Hub {
  readonly #clients = new Set<Client>();
  readonly #rooms = new Map<string, Set<Subscription>>();
  /** Hints that a crowd has just had, and whether each has come again since. */
  readonly #resting = new Map<string, boolean>();
  /** When each room last had an event, for those that had one since `#rememberedSince`. */
  readonly #lastEvents = new Map<string, number>();
  #rememberedSince = performance.now();

  add(socket: WebSocket, caller: Caller): Client {
    const client = { ...caller, socket, subscriptions: new Set<Subscription>() };
    this.#clients.add(client);
    return client;
  }

  remove(client: Client): void {
    for (const subscription of client.subscriptions) this.leave(subscription);
    this.#clients.delete(client);
  }

  /**
   * The subscription exists before `admit` asks the database, so that a revocation arriving meanwhile
   * finds it. Resolves to whether it still stands.
   */
  async join(wanted: Omit<Subscription, 'rooms'>, admit: () => Promise<string[]>): Promise<boolean> {
    const subscription: Subscription = { ...wanted, rooms: [] };
    const { subscriptions } = wanted.client;
    if (this.#clients.has(wanted.client)) subscriptions.add(subscription);
    const rooms = await admit();
    if (rooms.length === 0) subscriptions.delete(subscription);
    if (!subscriptions.has(subscription)) return false;

    subscription.rooms = rooms;
    for (const room of rooms) this.#rooms.set(room, (this.#rooms.get(room) ?? new Set()).add(subscription));
    return true;
  }

  leave(subscription: Subscription): void {
    subscription.client.subscriptions.delete(subscription);
    for (const room of subscription.rooms) {
      const members = this.#rooms.get(room);
      members?.delete(subscription);
      if (members?.size === 0) this.#rooms.delete(room);
    }
  }

  /** For how many milliseconds there has been nothing for this client to hear. */
  quietFor({ subscriptions }: Client): number {
    const times = [...subscriptions].flatMap(({ rooms }) =>
      rooms.map((room) => this.#lastEvents.get(room) ?? 0),
    );
    return Math.floor(performance.now() - Math.max(this.#rememberedSince, ...times));
  }

  #forgetEvents(): void {
    this.#lastEvents.clear();
    this.#rememberedSince = performance.now();
  }

  deliver(event: LiveEvent): void {
    if ('revoke' in event) {
      this.#revoke(event.revoke);
      return;
    }
    if (this.#lastEvents.size > mostRoomsRemembered) this.#forgetEvents();
    for (const room of event.rooms) this.#lastEvents.set(room, performance.now());
    if (!event.rooms.some((room) => this.#rooms.has(room))) return;
    const key = event.frame.type === 'hint' ? JSON.stringify(event) : undefined;
    if (key !== undefined && this.#resting.has(key)) {
      this.#resting.set(key, true);
      return;
    }
    const members = event.rooms.flatMap((room) => [...(this.#rooms.get(room) ?? [])]);
    const sockets = new Set(members.map(({ client }) => client.socket));
    const bytes = Buffer.from(JSON.stringify(paced(event.frame, sockets.size)));
    for (const socket of sockets) send(socket, bytes);
    if (key !== undefined && sockets.size > crowd.above) this.#rest(key, event);
  }

  /** A busy thread would otherwise write to every socket in the building for each message. */
  #rest(key: string, hint: LiveEvent): void {
    this.#resting.set(key, false);
    setTimeout(() => {
      const again = this.#resting.get(key);
      this.#resting.delete(key);
      if (again) this.deliver(hint);
    }, crowd.restMs).unref();
  }

  /** Revocations may have been missed too, so every client must be admitted afresh. */
  resync(): void {
    this.#forgetEvents();
    for (const client of this.#clients) this.#close(client, closeCodes.resync);
  }

  #close(client: Client, code: number): void {
    this.remove(client);
    client.socket.close(code);
  }

  #revoke(revocation: Revocation): void {
    for (const client of this.#clients) {
      if ('membershipId' in revocation) {
        const held = [...client.subscriptions].some(
          ({ membershipId }) => membershipId === revocation.membershipId,
        );
        if (held) this.#close(client, closeCodes.accessEnded);
      } else if (
        'userId' in revocation
          ? client.userId === revocation.userId
          : client.sessionId === revocation.sessionId
      ) {
        this.#close(client, closeCodes.signedOut);
      }
    }
  }
}
