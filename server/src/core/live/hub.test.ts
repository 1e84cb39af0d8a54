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

test('a client is told how long its own rooms have been quiet, and never for longer than the hub has listened', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const hub = new Hub();
  async function quietOnJoining() {
    const client = hub.add({ send() {}, close() {} }, { userId: 'u', sessionId: 's' });
    for (const room of ['own', 'home']) await hub.join({ client }, () => Promise.resolve([room]));
    return hub.quietFor(client);
  }
  const hintThenWait = (room, ms) => {
    hub.deliver({ rooms: [room], frame: { type: 'hint', topic: 'posts' } });
    vi.advanceTimersByTime(ms);
  };
  hintThenWait('next door', 500);
  expect(await quietOnJoining()).toBe(500);
  hintThenWait('own', 30);
  hintThenWait('next door', 10);
  expect(await quietOnJoining()).toBe(40);
  hub.resync();
  expect(await quietOnJoining()).toBe(0);
});
