import { expect, jest, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { addBill, runJobs } from '../support/backstage';
import { moveApp, openLink } from '../support/device';
import { press, signIn } from '../support/phone';

/** Taps Pay on a charge of 1,500.00, which takes the person to the browser. Gives the page's address. */
async function leaveToPay() {
  await signIn((await addBill()).email);
  await screen.findByText('$1,500.00');
  await press('Pay');
  await waitFor(() => expect(Linking.openURL).toHaveBeenCalledTimes(1));
  moveApp('background');
  return jest.mocked(Linking.openURL).mock.calls[0][0];
}

test('7. Payment return: processing, then paid, and in the history', async () => {
  const page = await leaveToPay();
  const paid = await fetch(`${page}/card`, { method: 'POST', redirect: 'manual' });
  openLink(paid.headers.get('location'));
  moveApp('active');
  await screen.findByRole('heading', { name: 'Charge' });
  await screen.findByText('Processing');

  // Only a job acts on the provider's confirmation.
  await waitFor(async () => {
    await runJobs();
    expect(screen.getByText('Paid')).toBeOnTheScreen();
  });
  await press('Back');
  await press('Payment history', 'radio');
  await screen.findByRole('button', { name: /Paid by card.*\$1,500\.00/s });
});

test('8. Payment abandoned: back to due once the page expires', async () => {
  const page = await leaveToPay();
  moveApp('active');
  await press(/Rent due.*Processing/);
  await screen.findByRole('button', { name: 'Continue paying' });

  await fetch(`${page}/expire`, { method: 'POST', redirect: 'manual' });
  await waitFor(async () => {
    await runJobs();
    expect(screen.queryAllByText('Processing')).toEqual([]);
  });
  await screen.findAllByText('Due');
  expect(screen.getByRole('button', { name: 'Pay' })).toBeEnabled();
});
