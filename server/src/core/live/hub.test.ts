import { expect, onTestFinished, test, vi } from 'vitest';
import { Hub } from './hub';

test('a crowd gets every message, but a repeated hint once now and once after the last', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const hub = new Hub();
  const heard = Array.from({ length: 21 }, () => []);
  for (const types of heard) {
    const socket = { bufferedAmount: 0, send: (bytes) => types.push(JSON.parse(bytes).type) };
    const client = hub.add(socket, { userId: 'u', sessionId: 's' });
    await hub.join({ client }, () => Promise.resolve(['room']));
  }
  for (let turn = 0; turn < 3; turn++) {
    hub.deliver({ rooms: ['room'], frame: { type: 'message', room: 'room', message: {} } });
    hub.deliver({ rooms: ['room'], frame: { type: 'hint', topic: 'threads' } });
  }
  expect(heard[20]).toEqual(['message', 'hint', 'message', 'message']);
  vi.runAllTimers();
  expect(heard[20].slice(4)).toEqual(['hint']);
});
