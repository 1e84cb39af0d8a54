import { accountsApi } from '@resident/domain/features/accounts/contract';
import { operationsApi } from '@resident/domain/features/operations/contract';
import { operationsMessages } from '@resident/domain/features/operations/messages';
import { portfolioApi } from '@resident/domain/features/portfolio/contract';
import { sql } from 'kysely';
import { pino } from 'pino';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { jobs } from '../../server';
import { startMailServer } from '../../testing/mail-server';
import { addAdminPerson, addBuilding } from '../../testing/people';
import { freePort } from '../../testing/ports';
import { newEmail } from '../../testing/sign-in';
import { startWorld } from '../../testing/world';
import { sweepsOf } from '../jobs/sweep';
import { smtpMailer } from './smtp';

const port = await freePort();
const plain = { disabledCommands: ['STARTTLS'] };
const logged: string[] = [];
const world = await startWorld({
  mailer: smtpMailer(`smtp://127.0.0.1:${port}`, 'office@example.com'),
  log: pino({ level: 'trace' }, { write: (line) => logged.push(line) }),
});
afterAll(world.close);

const building = await addBuilding(world);
const [manager, { tenancyId }] = [await building.staff('manager'), await building.resident('4B')];
const invite = (email: string) =>
  manager.call(portfolioApi.invite, { params: { tenancyId }, body: { email, sendEmail: true } });
const askCode = (email: string) => world.anonymous.send(accountsApi.requestCode, { body: { email } });

async function mailComesUp(options = {}) {
  const server = await startMailServer(port, { ...plain, ...options });
  onTestFinished(server.close);
  return server;
}

test('during an outage sign-in says so, and the failed tries cost nothing afterwards', async () => {
  const email = newEmail();
  for (let tries = 0; tries < 7; tries++) {
    expect(await world.anonymous.refused(accountsApi.requestCode, { body: { email } })).toMatchObject({
      status: 503,
      message: "Can't sign in right now, try again",
    });
  }
  await manager.call(accountsApi.me);

  const server = await mailComesUp();
  expect((await askCode(email)).status).toBe(200);
  const code = server.received[0]!.mail.text!.match(/\d{6}/)![0];
  await world.anonymous.call(accountsApi.signIn, { body: { email, code } });
  expect(logged.join()).not.toMatch(new RegExp(`\\b${code}\\b`));
});

test('a code that has arrived survives a resend that fails', async () => {
  const email = newEmail();
  const server = await startMailServer(port, plain);
  await askCode(email);
  await server.close();
  expect((await askCode(email)).status).toBe(503);
  const code = server.received[0]!.mail.text!.match(/\d{6}/)![0];
  await world.anonymous.call(accountsApi.signIn, { body: { email, code } });
});

test('invites made during an outage go out once each when it ends', async () => {
  const emails = [newEmail(), newEmail(), newEmail()];
  for (const email of emails) await invite(email);
  await world.runJobs();
  await world.runJobs();

  const server = await mailComesUp();
  await world.runJobs();
  await world.runJobs();
  expect(server.received.flatMap(({ recipients }) => recipients).sort()).toEqual(emails.sort());
});

test('an admin sees why mail is waiting, and a retry sends it at once', async () => {
  const admin = await addAdminPerson(world);
  const email = newEmail();
  await invite(email);
  await world.runJobs();
  const { items } = await admin.call(operationsApi.listFailures);
  expect(items).toMatchObject([{ name: 'send-mail', retrying: 1, givenUp: 0 }]);
  expect(items[0].lastError).toContain('ECONNREFUSED');
  expect(JSON.stringify(items)).not.toContain(email);

  await sql`update pgboss.job set start_after = now() + interval '1 hour'`.execute(world.db);
  expect(await admin.call(operationsApi.retry, { body: { name: 'erase-file' } })).toEqual({ retried: 0 });
  expect(await admin.call(operationsApi.retry, { body: { name: 'send-mail' } })).toEqual({ retried: 1 });
  const due = await sql`select data ->> 'to' as email from pgboss.job where start_after <= now()`.execute(
    world.db,
  );
  expect(due.rows).toEqual([{ email }]);
  const server = await mailComesUp();
  await world.runJobs();
  expect(server.received).toMatchObject([{ recipients: [email] }]);
  expect((await admin.call(operationsApi.listFailures)).items).toEqual([]);
});

test('the list of failures has words for every kind of job', () => {
  const names = [...jobs, ...sweepsOf(world.services).filter(({ backlog }) => backlog)].map(
    ({ name }) => name,
  );
  expect(Object.keys(operationsMessages.kinds).sort()).toEqual(names.sort());
});

test('a rejected address is not tried again, and sign-in does not give the rejection away', async () => {
  const server = await mailComesUp({
    onRcptTo: (_address, _session, done) => done(Object.assign(new Error('Unknown'), { responseCode: 550 })),
  });
  await invite(newEmail());
  await world.runJobs();
  await world.runJobs();
  expect(server.connections).toBe(1);
  expect((await (await addAdminPerson(world)).call(operationsApi.listFailures)).items).toMatchObject([
    {
      name: 'send-mail',
      retrying: 0,
      givenUp: 1,
      lastError: expect.stringContaining('550 Unknown') as string,
    },
  ]);
  expect(await (await askCode(newEmail())).json()).toEqual({ ok: true });
});
