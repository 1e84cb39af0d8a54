import { expect, test } from '@jest/globals';
import { communityApi } from '@resident/domain/features/community/contract';
import { officeApi } from '@resident/domain/features/office/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { addBuilding } from '../support/backstage';
import { press, signIn, type } from '../support/phone';

test('a resident accepts the rules, starts a thread, hears a reply, answers and writes to the office', async () => {
  const { resident, asManager } = await addBuilding();
  await signIn(resident.email);

  await press(/^Community/);
  await press('New thread');
  await press('Question', 'radio');
  await type('Title', 'Where does glass go?');
  await type('Message', 'I cannot find the bin.');
  await press('Read the house rules');
  await press('I agree');
  await press('Post');
  await screen.findByLabelText('Write a reply');

  const params = { conversationId: (await asManager(communityApi.threads)).items[0]?.id };
  await asManager(communityApi.send, { params, body: { body: 'Behind the bike room.' } });
  await screen.findByText('Behind the bike room.');
  expect(screen.getByRole('button', { name: 'Dana Reyes, Staff' })).toBeOnTheScreen();

  await type('Write a reply', 'Found it');
  await press('Send');
  const latest = async () => (await asManager(communityApi.messages, { params })).items[0];
  await waitFor(async () => expect(await latest()).toMatchObject({ body: 'Found it', authorFloor: 4 }));
  await waitFor(() => expect(screen.queryByText('Sending…')).toBeNull());
  expect(screen.getAllByText('Found it')).toHaveLength(1);

  await press('Dana Reyes, Staff');
  await press('Message the office');
  await type('Write a message', 'Could I have a second fob?');
  await press('Send');
  await waitFor(async () =>
    expect((await asManager(officeApi.list)).items).toMatchObject([
      { preview: 'Could I have a second fob?', waiting: true },
    ]),
  );
});
