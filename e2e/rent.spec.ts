import { EventEmitter, once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { HOUR } from '@resident/domain/core/calendar';
import { reconcile } from '../server/src/features/rent/payment-jobs';
import { providerOf } from '../server/src/features/rent/settle';
import { addBill } from '../server/src/testing/rent';
import type { World } from '../server/src/testing/world';
import { test } from './support/fixtures';
import { button, field, goTo, text } from './support/steps';

async function downloaded(page: Page, name: string | RegExp): Promise<string> {
  const download = page.waitForEvent('download');
  await button(page, name).click();
  return readFile(await (await download).path(), 'utf8');
}

/** Keeps the provider's answers back until the result is called, however slowly the page loads. */
function holdConfirmations({ services }: World): () => void {
  const provider = providerOf(services);
  const { lookUp } = provider;
  const gate = new EventEmitter();
  const opened = once(gate, 'open');
  provider.lookUp = (sessionId) => opened.then(() => lookUp(sessionId));
  return () => gate.emit('open');
}

test('7. Payment return: processing, then paid, and in the history @phone', async ({ world, openAs }) => {
  const { resident } = await addBill(world);
  const page = await openAs(resident);
  await expect(text(page, '$1,500.00')).toBeVisible();
  await button(page, 'Pay').click();
  await expect(page.getByRole('heading', { name: '$1,500.00' })).toBeVisible();
  const confirm = holdConfirmations(world);
  await button(page, 'Complete payment').click();

  await expect(text(page, /^Processing$/)).toBeVisible();
  confirm();
  await expect(text(page, /^Paid$/)).toBeVisible();
  expect(await downloaded(page, 'Receipt')).toMatch(/Maya Chen.*Paid by card.*\$1,500\.00/s);
  await button(page, 'Back').click();
  await text(page, 'Payment history').click();
  await expect(button(page, /Paid by card.*Maya Chen.*\$1,500\.00/)).toBeVisible();
  await expect(button(page, 'Pay')).toBeHidden();
});

test('8. Payment abandoned: back to due once the page expires @phone', async ({
  world,
  building,
  openAs,
}) => {
  const { resident } = await addBill(world, { timezone: building.timezone });
  const page = await openAs(resident);
  await goTo(page, 'Rent');
  await button(page, 'Pay').click();
  await expect(button(page, 'Complete payment')).toBeVisible();
  await page.goBack();
  await expect(text(page, /^Processing$/)).toBeVisible();
  await expect(button(page, 'Continue paying')).toBeVisible();
  await expect(text(page, 'If not, this is still to be paid.')).toBeVisible();

  world.travel(HOUR);
  await reconcile.run(world.services, {});
  await expect(text(page, /^Due$/)).toBeVisible();
  await expect(button(page, 'Pay')).toBeVisible();
});

test('a manager keeps a ledger: a part payment, its reversal, a schedule, a hold and an export @desk', async ({
  world,
  openAs,
}) => {
  const { manager } = await addBill(world, { dueDate: '2020-03-01' });
  const page = await openAs(manager);
  const sheet = page.getByRole('dialog');
  async function fillIn(action: string, values: Record<string, string>): Promise<void> {
    await button(page, action).click();
    for (const [name, value] of Object.entries(values)) await field(page, name).fill(value);
    await sheet.getByRole('button', { name: action }).click();
    await expect(sheet).toBeHidden();
  }

  await goTo(page, 'Rent');
  await text(page, 'Arrears').click();
  await button(page, /4B.*Maya Chen.*Over 90 days \$1,500\.00/).click();
  await button(page, /^Rent.*Due Mar 1, 2020.*Overdue/).click();
  await fillIn('Record payment', { Amount: '500', 'Check number': '204' });
  await expect(text(page, 'left of $1,500.00')).toBeVisible();
  await fillIn('Reverse', { Reason: 'Bounced' });
  await expect(text(page, 'Payment reversed')).toBeVisible();

  await button(page, 'Open ledger').click();
  await fillIn('Add charge', { Description: '=Key', Amount: '1,024.10' });
  await expect(text(page, 'Balance $2,524.10')).toBeVisible();
  expect(await downloaded(page, 'Export ledger')).toContain(",'=Key,Charge,,,1024.10,");
  await fillIn('Add schedule', { Description: 'Parking', Amount: '75' });
  await expect(button(page, /^Parking.*Next due.*\$75\.00/)).toBeVisible();
  await fillIn('Hold online payment', { Reason: 'In court' });
  await expect(text(page, 'Online payment is on hold: In court')).toBeVisible();
});
