import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { expect, jest, test } from '@jest/globals';
import { rentApi } from '@resident/domain/features/rent/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import Share from 'react-native-share';
import { addBuilding } from '../support/backstage';
import { press, signIn } from '../support/phone';

test('a resident opens the payment page, cancels it, and later finds a cheque and a hold', async () => {
  const { resident, asManager } = await addBuilding();
  const { tenancyId } = resident;
  const openURL = jest.mocked(Linking.openURL);
  const pageText = async () => (await fetch(openURL.mock.lastCall?.[0] ?? '')).text();
  const { id: chargeId } = await asManager(rentApi.create, {
    body: { tenancyId, description: 'Rent', amountCents: 150_000, dueDate: '2190-02-01' },
  });
  await signIn(resident.email);

  await press('Pay');
  await waitFor(() => expect(openURL).toHaveBeenCalledTimes(1));
  expect(await pageText()).toMatch(/\$1,500\.00.*Complete payment/s);
  await press(/Rent due Feb 1, 2190.*Processing/);
  await press(/^Rent.*Due Feb 1, 2190/);
  await press('Cancel payment');
  await screen.findByText('Due');
  expect(await pageText()).toContain('This payment page is closed.');

  await asManager(rentApi.record, {
    params: { chargeId },
    body: { amountCents: 50_000, method: 'cheque', paidOn: '2020-01-15', payerName: 'Sam Okafor' },
  });
  await screen.findByText('Jan 15, 2020 · Sam Okafor');
  await press('Pay');
  await waitFor(() => expect(openURL).toHaveBeenCalledTimes(2));
  expect(await pageText()).toContain('$1,000.00');

  await asManager(rentApi.hold, { params: { tenancyId }, body: { reason: 'In court' } });
  await screen.findByText('Online payment is paused for your home. Please contact the office.');
  expect(screen.queryByRole('button', { name: /^(Pay|Continue paying)$/ })).toBeNull();
});

test("a manager shares a household's ledger", async () => {
  const { resident, manager, asManager } = await addBuilding();
  await asManager(rentApi.create, {
    body: { tenancyId: resident.tenancyId, description: 'Parking', amountCents: 9000, dueDate: '2190-02-01' },
  });
  await signIn(manager.email);
  await press(/^More/);
  await press(/^Rent/);
  await press(/4B/);
  await press(/^Share .*4B\.csv$/);
  await waitFor(() => expect(Share.open).toHaveBeenCalled());
  const { url, type } = jest.mocked(Share.open).mock.lastCall[0];
  expect(type).toBe('text/csv');
  expect(readFileSync(fileURLToPath(url), 'utf8')).toContain('Parking');
});
