import { expect, test } from '@jest/globals';
import { addDays, dateIn } from '@resident/domain/core/calendar';
import { moveInApi } from '@resident/domain/features/move-in/contract';
import { portfolioApi } from '@resident/domain/features/portfolio/contract';
import { addStep, submitStep } from '@resident/server/testing/move-in';
import { screen, waitFor } from '@testing-library/react-native';
import { addBuilding } from '../support/backstage';
import { radio } from '../support/network';
import { closeApp, press, signIn, startApp, type } from '../support/phone';

test('sign-in says when the server cannot be reached, and works once it can', async () => {
  const { resident } = await addBuilding();
  await startApp();
  await type('Email', resident.email);
  radio.on = false;
  await press('Email me a code');
  await screen.findByText("Can't sign in right now, try again").finally(() => (radio.on = true));
  await press('Email me a code');
  await screen.findByText('Check your email');
});

test('1. Invite code: it opens Home for that unit, and only once', async () => {
  const { name, asManager, resident } = await addBuilding();
  const params = { tenancyId: resident.tenancyId };
  const { inviteCode } = await asManager(portfolioApi.invite, { params, body: {} });
  async function joinAs(firstName: string) {
    await signIn(`${firstName}-${resident.email}`.toLowerCase());
    await type('Full name', `${firstName} Field`);
    await press('Continue');
    await screen.findByText('No residence linked – ask your manager for an invite code');
    await type('Invite code', inviteCode.toLowerCase());
    await press('Join');
  }

  await joinAs('Nora');
  await screen.findByText(/, Nora$/);
  expect(screen.getByText(new RegExp(`${name}.*4B`))).toBeOnTheScreen();

  await closeApp();
  await joinAs('Omar');
  await screen.findByText('Code not valid');
});

test('2. Move-in gating: a step opens once those before it are submitted', async () => {
  const { resident, manager } = await addBuilding();
  await addStep(manager, 'acknowledge', { title: 'House rules' });
  await addStep(manager, 'info', { title: 'Emergency contact' });
  const firstDate = addDays(dateIn('America/New_York', new Date()), 3);
  await manager.call(moveInApi.addSlots, {
    params: await addStep(manager, 'slot', { title: 'Elevator' }),
    body: { firstDate, startTime: '09:00', endTime: '12:00', capacity: 1 },
  });
  await signIn(resident.email);
  await press(/Finish moving in/);

  await press(/^Emergency contact/);
  await screen.findByText('First submit “House rules”');
  expect(screen.queryByRole('button', { name: 'Submit' })).toBeNull();
  await press('Back');

  await press(/^House rules/);
  await press('I have read this and agree', 'switch');
  await press('Submit');
  await press(/^Emergency contact.*To do/);
  await press('Submit');
  await screen.findByText('This is required');
  await type('Your answer', 'Ada, 212 555 0177');
  await press('Submit');

  await press(/^Elevator.*To do/);
  await press(/1 place left/, 'radio');
  await press('Book this time');
  await screen.findByText('The office is reviewing what you sent');
});

test('3. Move-in completion: the last approval takes the card off Home', async () => {
  const { resident, manager } = await addBuilding();
  const steps = [await addStep(manager, 'info'), await addStep(manager, 'info')];
  const [first, last] = [await submitStep(resident, steps[0]), await submitStep(resident, steps[1])];
  await signIn(resident.email);
  await screen.findByRole('button', { name: /Finish moving in.*0 of 2/ });

  await manager.call(moveInApi.approve, { params: first });
  await screen.findByRole('button', { name: /Finish moving in.*1 of 2/ });
  await manager.call(moveInApi.approve, { params: last });
  await waitFor(() => expect(screen.queryByText('Finish moving in')).toBeNull());
  expect(screen.getByText('Report a repair')).toBeOnTheScreen();
});
