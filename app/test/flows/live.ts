import { once } from 'node:events';
import { expect, jest, test } from '@jest/globals';
import { maintenanceApi } from '@resident/domain/features/maintenance/contract';
import { updatesApi } from '@resident/domain/features/updates/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '../../src/core/cache';
import { catchUp } from '../../src/core/live';
import { addBuilding } from '../support/backstage';
import { moveApp } from '../support/device';
import { sockets } from '../support/network';
import { press, restartApp, signIn } from '../support/phone';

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
  return { resident, post, socket };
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
  expect({ afterMs, fetching: queryClient.isFetching({ type: 'active' }) }).toEqual({
    afterMs: 2000,
    fetching: 0,
  });

  whenDue();
  await screen.findByText('Water off');
  socket.terminate();
});

test('a change that overtakes a read which no screen is showing leaves it stale', async () => {
  const queryKey = ['overtaken'];
  const slowRead = queryClient.prefetchQuery({
    queryKey,
    queryFn: () => new Promise((resolve) => setTimeout(resolve, 50, 'before the change')),
  });
  await Promise.all([catchUp({ queryKey }), slowRead]);
  expect(queryClient.getQueryState(queryKey)).toMatchObject({
    data: 'before the change',
    isInvalidated: true,
  });
  queryClient.removeQueries({ queryKey });
});

/** Starts the app again, with a socket that hears nothing until Home has loaded. */
async function restartWithLateSocket() {
  const { post } = await liveHome();
  await post('Water off');
  await screen.findByText('Water off');
  const asked = jest.spyOn(globalThis, 'fetch');
  const held = [];
  const sending = jest
    .spyOn(WebSocket.prototype, 'send')
    .mockImplementation((frame) => void held.push(frame));
  await restartApp();
  await screen.findByText('Water off');
  await waitFor(() => expect([held.length, queryClient.isFetching()]).toEqual([1, 0]));
  sending.mockRestore();
  const socket = sockets.at(-1);
  async function join() {
    const joined = new Promise((resolve) =>
      socket.on('message', (data) => String(data).includes('"joined"') && resolve(undefined)),
    );
    socket.send(held[0]);
    await joined;
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    const homeLoads = asked.mock.calls.filter(([url]) => String(url).endsWith('/home')).length;
    asked.mockRestore();
    return homeLoads;
  }
  return { post, join };
}

test('Home loads once at the start', async () => {
  const { join } = await restartWithLateSocket();
  expect(await join()).toBe(1);
});

test('what happens between the first load and the socket joining is still shown', async () => {
  const { post, join } = await restartWithLateSocket();
  await post('Power off');
  await join();
  await screen.findByText('Power off');
});

test('a pull refreshes Home, and a list even when it is empty', async () => {
  const { resident, post, socket } = await liveHome();
  const pull = (over) => {
    let scroller = screen.getByText(over);
    while (!scroller.props.refreshControl) scroller = scroller.parent;
    scroller.props.refreshControl.props.onRefresh();
  };
  socket.pause();
  await post('Water off');
  pull('Report a repair');
  await screen.findByText('Water off');

  await press('Requests');
  await screen.findByText('No requests yet');
  await resident.call(maintenanceApi.create, {
    body: { category: 'other', location: 'Hall', description: 'The door sticks.', entryPermitted: true },
  });
  pull('No requests yet');
  await screen.findByText(/The door sticks/);
  socket.terminate();
});
