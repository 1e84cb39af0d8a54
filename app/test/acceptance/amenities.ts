import { expect, test } from '@jest/globals';
import { amenitiesApi } from '@resident/domain/features/amenities/contract';
import { addAmenity } from '@resident/server/testing/amenities';
import { screen } from '@testing-library/react-native';
import { addBuilding } from '../support/backstage';
import { closeApp, press, signIn } from '../support/phone';

test('10. Booking race: one is confirmed and the other sees "Slot just filled"', async () => {
  const { resident, neighbour, manager, inAWeek } = await addBuilding();
  const { id: amenityId } = await addAmenity(manager, { closeTime: '10:00' });
  await signIn(resident.email);
  await press(/^More/);
  await press('Amenities');
  await press(/^Rooftop/);
  await press('Later days');
  await press(/^9:00–10:00\sAM, Open$/);
  await screen.findByRole('button', { name: 'Confirm booking' });

  const { items } = await neighbour.call(amenitiesApi.slots, {
    params: { amenityId },
    query: { date: inAWeek },
  });
  await neighbour.call(amenitiesApi.book, { body: { amenityId, startsAt: items[0].startsAt } });
  await press('Confirm booking');
  await screen.findByText('Slot just filled');
  await press('Choose another time');
  expect(await screen.findByRole('button', { name: /Full$/ })).toBeDisabled();
  expect((await manager.call(amenitiesApi.bookings)).items).toMatchObject([
    { unitLabel: '5A', status: 'confirmed' },
  ]);
});

test('11. Hidden amenities: the entry is there only where the building has them switched on', async () => {
  for (const hasAmenities of [true, false]) {
    const { resident } = await addBuilding({ hasAmenities });
    await signIn(resident.email);
    await press(/^More/);
    await screen.findByRole('button', { name: /Profile/ });
    expect(screen.queryAllByText('Amenities')).toHaveLength(hasAmenities ? 1 : 0);
    await closeApp();
  }
});
