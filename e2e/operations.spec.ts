import { expect } from '@playwright/test';
import { portfolioApi } from '@resident/domain/features/portfolio/contract';
import { MailRejected } from '@resident/server/core/mail/mailer';
import { addAdminPerson } from '@resident/server/testing/people';
import { newEmail } from '@resident/server/testing/sign-in';
import { audit } from './support/accessibility';
import { test } from './support/fixtures';
import { button, text } from './support/steps';

test('an admin sees an invitation fail, with the reason, and sends it again @phone', async ({
  world,
  building,
  openAs,
}) => {
  const [manager, { tenancyId }] = [await building.staff('manager'), await building.resident('4B')];
  const page = await openAs(await addAdminPerson(world));
  await page.goto('/admin/failures');
  await expect(text(page, 'Nothing has failed')).toBeVisible();

  const email = newEmail();
  const { mailer } = world.services;
  world.services.mailer = {
    send: (mail) =>
      mail.to === email ? Promise.reject(new MailRejected('552 Mailbox full')) : mailer.send(mail),
  };
  await manager.call(portfolioApi.invite, { params: { tenancyId }, body: { email, sendEmail: true } });
  await expect(text(page, 'Latest reason: 552 Mailbox full')).toBeVisible();
  await expect(text(page, '1 has given up')).toBeVisible();
  await audit(page, 'failures');

  world.services.mailer = mailer;
  await button(page, 'Retry now').click();
  await expect(text(page, 'Nothing has failed')).toBeVisible();
  await expect.poll(() => world.outbox.mail.filter(({ to }) => to === email)).toHaveLength(1);
});
