import { expect, jest, test } from '@jest/globals';
import { viewDocument } from '@react-native-documents/viewer';
import { amenitiesApi } from '@resident/domain/features/amenities/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addBuilding } from '../support/backstage';
import { press, signIn } from '../support/phone';

test('a resident books a slot, adds it to the calendar, meets the limit and cancels', async () => {
  const { resident, asManager } = await addBuilding();
  const hours = { openTime: '09:00', closeTime: '11:00', slotMinutes: 60 };
  await asManager(amenitiesApi.create, {
    body: { name: 'Rooftop', rules: 'No glass.', ...hours, capacity: 1, maxActivePerUnit: 1 },
  });
  await signIn(resident.email);
  await fireEvent.press(await screen.findByText('More'));
  await press('Amenities');
  await press(/^Rooftop/);
  await screen.findByText('No glass.');
  await press('Later days');
  await press(/^9:00–10:00\sAM, Open$/);
  await screen.findByText(/^You can cancel until .* 7:00\sAM\.$/);
  await press('Confirm booking');
  await screen.findByText('Confirmed');

  await press('Add to calendar');
  await waitFor(() =>
    expect(jest.mocked(viewDocument).mock.lastCall?.[0]).toMatchObject({
      uri: expect.stringMatching(/booking\.ics$/),
    }),
  );

  await press('Back');
  expect(await screen.findByRole('button', { name: /Booked by you$/ })).toBeDisabled();
  expect(screen.getByRole('button', { name: /Your home is at its limit$/ })).toBeDisabled();

  await press('Back');
  await press('See all');
  await press(/^Rooftop.*9:00–10:00/);
  await press('Cancel booking');
  await screen.findByText('Cancel this booking?');
  await fireEvent.press(screen.getAllByRole('button', { name: 'Cancel booking' }).at(-1));
  await screen.findByText('Canceled');
  expect((await asManager(amenitiesApi.bookings)).items).toEqual([]);
});
