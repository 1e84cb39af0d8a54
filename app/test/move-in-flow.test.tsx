import { expect, test } from '@jest/globals';
import { addDays, dateIn } from '@resident/domain/core/calendar';
import { moveInApi as api } from '@resident/domain/features/move-in/contract';
import { screen } from '@testing-library/react-native';
import { addBuilding } from './support/backstage';
import { press, signIn, type } from './support/phone';

test('a resident takes the steps in order, books a time, and is moved in once the office approves', async () => {
  const { resident, asManager } = await addBuilding();
  const step = { body: '', required: true };
  await asManager(api.addStep, { body: { ...step, type: 'acknowledge', title: 'House rules' } });
  await asManager(api.addStep, { body: { ...step, type: 'info', title: 'Emergency contact' } });
  const { id: stepId } = await asManager(api.addStep, { body: { ...step, type: 'slot', title: 'Elevator' } });
  const firstDate = addDays(dateIn('America/New_York', new Date()), 3);
  await asManager(api.addSlots, {
    params: { stepId },
    body: { firstDate, startTime: '09:00', endTime: '12:00', capacity: 1 },
  });

  await signIn(resident.email);
  await press(/Finish moving in/);
  expect(await screen.findAllByText('First submit “House rules”')).toHaveLength(2);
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

  const [{ id: memberId = '' } = {}] = (await asManager(api.list)).items;
  for (const { submissionId } of (await asManager(api.get, { params: { memberId } })).steps) {
    if (submissionId) await asManager(api.approve, { params: { submissionId } });
  }
  await screen.findByText("You're all moved in");
});
