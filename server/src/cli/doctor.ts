import { randomUUID } from 'node:crypto';
import { pino } from 'pino';
import { readSettings, type ServeSettings, serveSettings } from '../core/config';
import { pendingMigrations } from '../core/database/migrate';
import { verifySmtp } from '../core/mail/smtp';
import { pushSenderFor } from '../core/push/settings';
import { reasonOf } from '../core/reason';
import { connectPostgres } from './databases';
import { refuseOtherMode } from './installation';
import { fileStoreOf, paymentsOf } from './production';

/** Says what it found, gives null for a service that is not set up, or throws. It changes nothing that lasts. */
type Check = (settings: ServeSettings) => Promise<string | null>;

const database: Check = async ({ DATABASE_URL }) => {
  const opened = await connectPostgres(DATABASE_URL, pino({ level: 'silent' }));
  try {
    await refuseOtherMode(opened, 'serve');
    const { length } = await pendingMigrations(opened);
    return length === 0 ? 'Up to date' : 'Ready, and the next start will migrate it';
  } finally {
    await opened.close();
  }
};

const files: Check = async (settings) => {
  const store = fileStoreOf(settings);
  // No upload's name starts like this, so a run as root leaves no folder that the server needs and cannot write.
  const name = `doctor-${randomUUID()}`;
  await store.put(name, Buffer.from(name));
  const read = await store.get(name);
  const isPublic = settings.S3_URL !== undefined && (await fetch(`${settings.S3_URL}/${name}`)).ok;
  await store.remove(name);
  if (read.toString() !== name) throw new Error('A file came back changed.');
  if (isPublic) throw new Error('Anyone can read the bucket in S3_URL. Make it private.');
  return `Wrote, read and removed a file in ${settings.S3_URL ?? settings.DATA_DIR}`;
};

const mail: Check = async ({ SMTP_URL }) => {
  await verifySmtp(SMTP_URL);
  return 'The server in SMTP_URL accepts the connection';
};

const payments: Check = async (settings) => {
  const provider = await paymentsOf(settings);
  await provider?.lookUp('cs_doctor');
  return provider ? 'Stripe accepts the key in STRIPE_SECRET_KEY' : null;
};

/** Sends to a token that no device has. A service complains of the token only once it accepts the sender. */
function push(platform: 'ios' | 'android', aboutToken: RegExp): Check {
  return async (settings) => {
    const transport = pushSenderFor(settings, () => new Date()).transports[platform];
    if (!transport) return null;
    const payload = { type: 'doctor', id: '', title: '', body: '', path: '' };
    const outcome = await transport({
      to: '',
      token: '0'.repeat(64),
      keys: null,
      payload,
      urgent: false,
      collapseId: 'doctor',
    });
    if ('reason' in outcome && !aboutToken.test(outcome.reason)) throw new Error(outcome.reason);
    return 'The service accepts the key';
  };
}

const webPush: Check = ({ WEB_PUSH_PRIVATE_KEY }) =>
  Promise.resolve(
    WEB_PUSH_PRIVATE_KEY ? 'The key is well formed. Only a subscribed browser can try it' : null,
  );

const checks: Record<string, Check> = {
  Database: database,
  Files: files,
  Mail: mail,
  APNs: push('ios', /BadDeviceToken/),
  FCM: push('android', /registration token/i),
  'Web Push': webPush,
  Payments: payments,
};

export async function doctor(): Promise<void> {
  const settings = readSettings(serveSettings);
  const examine = async ([name, check]: [string, Check]): Promise<string> => {
    const [verdict, finding] = await check(settings).then(
      (found) => (found === null ? ['off', 'Not set up'] : ['ok', found]),
      (error: unknown) => ['FAILED', reasonOf(error)],
    );
    if (verdict === 'FAILED') process.exitCode = 1;
    return `${verdict?.padEnd(8)}${name.padEnd(10)}${finding}`;
  };
  console.log((await Promise.all(Object.entries(checks).map(examine))).join('\n'));
}
