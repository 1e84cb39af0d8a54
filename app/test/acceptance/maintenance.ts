import { existsSync } from 'node:fs';
import { expect, test } from '@jest/globals';
import { maintenanceApi } from '@resident/domain/features/maintenance/contract';
import { report } from '@resident/server/testing/maintenance';
import { screen, waitFor, within } from '@testing-library/react-native';
import { addBuilding, sentPushes } from '../support/backstage';
import { press, signIn, type } from '../support/phone';
import { temporaryPhoto } from '../support/photos';
import { describeLeak, onlyRequest, takePhoto } from '../support/maintenance';

test('5. Request validation and tracking: from a refused form to a rated repair', async () => {
  const building = await addBuilding({ devices: true });
  const { asManager, resident } = building;
  await signIn(resident.email);
  await describeLeak('Leaks');
  await press('Send request');
  await screen.findByText('Enter at least 10 characters');
  expect((await asManager(maintenanceApi.list)).items).toEqual([]);

  await type('What is wrong?', 'The kitchen tap leaks at the base');
  const photo = temporaryPhoto('tap.jpg');
  await takePhoto(photo);
  await screen.findByLabelText('Photo 1');
  await waitFor(() => expect(existsSync(photo)).toBe(false));
  await press('Send request');

  const request = await onlyRequest(building);
  const params = { requestId: request.id };
  expect(request).toMatchObject({ status: 'submitted', unitLabel: '4B', photoKeys: [expect.any(String)] });
  const timeline = within(await screen.findByLabelText('Timeline'));
  expect(timeline.getByText('Submitted')).toBeOnTheScreen();

  await asManager(maintenanceApi.note, { params, body: { text: 'Bill the plumber for this' } });
  await asManager(maintenanceApi.setStatus, { params, body: { status: 'in_progress', text: 'On our way' } });
  await timeline.findByText('On our way');
  expect(timeline.getByText('In progress')).toBeOnTheScreen();
  expect(await sentPushes(resident.email)).toMatchObject([{ title: 'Request 1001: In progress' }]);
  expect(screen.queryByText('Bill the plumber for this')).toBeNull();
  expect(screen.queryByText('How was the repair?', { includeHiddenElements: true })).toBeNull();

  await type('Add a comment', 'Thank you, I am at home');
  await press('Send');
  await timeline.findByText('Sam Okafor commented');

  await asManager(maintenanceApi.setStatus, { params, body: { status: 'resolved' } });
  await press('4 stars', 'radio');
  await press('Send rating');
  await screen.findByText('Rated 4 of 5');
  expect((await asManager(maintenanceApi.get, { params })).rating).toBe(4);

  await press('Not fixed?');
  await type('What is wrong?', 'It drips again this morning');
  await press('Send request');
  await screen.findByText('Request 1002');
  expect((await asManager(maintenanceApi.get, { params })).followUp?.number).toBe(1002);
});

test('6. Cancel limit: a request in progress has no cancel option', async () => {
  const { asManager, resident } = await addBuilding();
  const { requestId } = await report(resident);
  await signIn(resident.email);
  await press(/The tap leaks/);
  await screen.findByRole('button', { name: 'Cancel request' });

  await asManager(maintenanceApi.setStatus, { params: { requestId }, body: { status: 'in_progress' } });
  await within(screen.getByLabelText('Timeline')).findByText('In progress');
  expect(screen.queryByRole('button', { name: 'Cancel request' })).toBeNull();
});
