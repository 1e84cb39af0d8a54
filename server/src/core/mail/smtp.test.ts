import { expect, onTestFinished, test } from 'vitest';
import { startMailServer } from '../../testing/mail-server';
import { freePort } from '../../testing/ports';
import { MailRejected } from './mailer';
import { smtpMailer } from './smtp';

const from = 'Alder House <office@example.com>';
const mail = { to: 'maya@example.com', subject: 'Schlüssel für 4B', text: '<b>Hallo</b>\n.\nQUIT\n你好\n' };
// This spelling of 127.0.0.1 reaches the test's own server, but the mailer takes it for a remote one.
const remote = '[::ffff:127.0.0.1]';

async function setUp(base: string, options = {}) {
  const port = await freePort();
  const server = await startMailServer(port, options);
  onTestFinished(server.close);
  return { server, mailer: smtpMailer(`${base}:${port}`, from) };
}

const failing = (responseCode: number) => (_what: unknown, _session: unknown, done: (error: Error) => void) =>
  done(Object.assign(new Error('No'), { responseCode }));

test('a message arrives as plain text, unchanged, with the login from the URL', async () => {
  const { server, mailer } = await setUp('smtp://office%40example.com:p%3Aa%2Fss@127.0.0.1');
  await mailer.send(mail);
  expect(server.logins).toEqual([{ username: 'office@example.com', password: 'p:a/ss' }]);
  expect(server.received).toMatchObject([
    { recipients: [mail.to], mail: { subject: mail.subject, text: mail.text, html: false } },
  ]);
  expect(server.received[0]?.mail.from?.value).toEqual([
    { name: 'Alder House', address: 'office@example.com' },
  ]);
});

test.each([
  ['offers no STARTTLS', `smtp://user:secret@${remote}`, { disabledCommands: ['STARTTLS'] }, /STARTTLS/],
  ['has an untrusted certificate', `smtp://user:secret@${remote}`, {}, /certificate/],
  ['has an untrusted certificate on smtps', `smtps://user:secret@${remote}`, { secure: true }, /certificate/],
])('a remote server that %s gets neither the password nor the message', async (_, base, options, reason) => {
  const { server, mailer } = await setUp(base, options);
  const error = await mailer.send(mail).catch((thrown) => thrown);
  expect(error.message).toMatch(reason);
  expect(error).not.toBeInstanceOf(MailRejected);
  expect(server).toMatchObject({ connections: 1, logins: [], received: [] });
});

test('line breaks in a subject add no header and no recipient', async () => {
  const { server, mailer } = await setUp('smtp://127.0.0.1');
  await mailer.send({ ...mail, subject: 'Hi\r\nBcc: other@example.com\r\nX-Added: 1\r\n\r\nBody' });
  const { recipients, mail: arrived } = server.received[0]!;
  expect(recipients).toEqual([mail.to]);
  expect([arrived.headers.has('bcc'), arrived.headers.has('x-added'), arrived.text]).toEqual([
    false,
    false,
    mail.text,
  ]);
});

test.each([
  'maya@example.com\r\nBcc: other@example.com',
  'maya@example.com, other@example.com',
  'maya@example.com>\r\nRCPT TO:<other@example.com',
])('the address %j never becomes a second recipient', async (to) => {
  const { server, mailer } = await setUp('smtp://127.0.0.1');
  await Promise.allSettled([mailer.send({ ...mail, to })]);
  await mailer.send(mail);
  expect(server.received.flatMap(({ recipients }) => recipients)).not.toContain('other@example.com');
  for (const { recipients, mail } of server.received)
    expect([recipients.length, mail.headers.has('bcc')]).toEqual([1, false]);
});

test.each([
  ['an unknown recipient', true, { onRcptTo: failing(550) }],
  [
    'refused content',
    true,
    {
      onData: (stream, session, done) => stream.resume().on('end', () => failing(554)(stream, session, done)),
    },
  ],
  ['greylisting', false, { onRcptTo: failing(451) }],
  ['a wrong password', false, { onAuth: failing(535) }],
  ['a refused sender', false, { onMailFrom: failing(553) }],
  ['a demand to log in that comes with the recipient', false, { onRcptTo: failing(530) }],
])('%s is final: %s', async (_, final, options) => {
  const { mailer } = await setUp('smtp://user:secret@127.0.0.1', options);
  const error = await mailer.send(mail).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(Error);
  expect(error instanceof MailRejected).toBe(final);
});
