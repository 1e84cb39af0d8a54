import { once } from 'node:events';
import { type ClientFrame, livePath, type ServerFrame } from '@resident/domain/core/live';
import { WebSocket } from 'ws';
import type { Client } from './client';

export interface Listening {
  socket: WebSocket;
  /** Every frame received so far. */
  frames: ServerFrame[];
  closed: Promise<number>;
  /** Sends a frame and resolves to the answer. */
  ask: (frame: ClientFrame) => Promise<ServerFrame>;
}

/** Opens the live socket as `client`, and joins its membership if it has one. */
export async function listen(client: Client): Promise<Listening> {
  const socket = new WebSocket(client.url.replace('http', 'ws') + livePath);
  const frames: ServerFrame[] = [];
  const closed = new Promise<number>((resolve) => socket.once('close', resolve));
  let answer: ((frame: ServerFrame) => void) | undefined;
  socket.on('message', (data: Buffer) => {
    const frame = JSON.parse(data.toString()) as ServerFrame;
    frames.push(frame);
    if (['ready', 'pong', 'joined', 'refused'].includes(frame.type)) answer?.(frame);
  });
  const ask: Listening['ask'] = (frame) =>
    new Promise((resolve, reject) => {
      answer = resolve;
      void closed.then((code) => {
        reject(new Error(`The socket closed with ${code}`));
      });
      socket.send(JSON.stringify(frame));
    });

  await once(socket, 'open');
  await ask({ type: 'auth', token: client.accessToken ?? '' });
  if (client.membershipId) await ask({ type: 'join', membershipId: client.membershipId });
  return { socket, frames, closed, ask };
}
