import { once } from 'node:events';
import { expect, jest, test } from '@jest/globals';
import { updatesApi } from '@resident/domain/features/updates/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '../../src/core/cache';
import { addBuilding } from '../support/backstage';
import { moveApp } from '../support/device';
import { sockets } from '../support/network';
import { signIn } from '../support/phone';

/** Home is showing, its socket has joined, and nothing is being fetched. */
async function liveHome() {
  const { resident, asManager } = await addBuilding();
  const post = (title: string) =>
    asManager(updatesApi.create, {
      body: { category: 'notice', title, body: 'Today.', audience: 'building' },
    });
  await signIn(resident.email);
  await screen.findByText('Report a repair');
  await post('Lift service');
  await screen.findByText('Lift service');
  const socket = sockets.at(-1);
  socket.ping();
  await once(socket, 'pong');
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  return { post, socket };
}

test('a socket that died while the app was away is replaced on return, and what was missed is fetched', async () => {
  const { post, socket } = await liveHome();
  moveApp('background');
  socket.pause();
  await post('Water off');
  moveApp('active');
  await screen.findByText('Water off');
  await waitFor(() => expect(sockets.at(-1)).not.toBe(socket));
  socket.terminate();
});

test('a hint to a crowd is acted on at a random moment within its span, and not before', async () => {
  const { post, socket } = await liveHome();
  socket.pause();
  await post('Water off');

  const random = jest.spyOn(Math, 'random').mockReturnValueOnce(0.25);
  const timer = jest.spyOn(globalThis, 'setTimeout').mockReturnValueOnce(undefined);
  socket.emit('message', Buffer.from(JSON.stringify({ type: 'hint', topic: 'posts', withinMs: 8000 })));
  const [[whenDue, afterMs] = []] = timer.mock.calls;
  for (const spy of [random, timer]) spy.mockRestore();
  expect({ afterMs, fetching: queryClient.isFetching() }).toEqual({ afterMs: 2000, fetching: 0 });

  whenDue();
  await screen.findByText('Water off');
  socket.terminate();
});
