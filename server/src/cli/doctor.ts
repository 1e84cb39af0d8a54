import { appName } from '@resident/domain/core/app-name';
import { pino } from 'pino';
import { readSettings, type ServeSettings, serveSettings } from '../core/config';
import { pendingMigrations } from '../core/database/migrate';
import { smtpMailer, verifySmtp } from '../core/mail/smtp';
import { OperatorError } from '../core/operator-error';
import { pushSenderFor } from '../core/push/settings';
import { reasonOf } from '../core/reason';
import { connectPostgres } from './databases';
import { refuseOtherStore, tryFileStore } from './file-store-checks';
import { refuseOtherMode } from './installation';
import { fileStoreOf, paymentsOf } from './production';

interface Options {
  mailTo?: string;
}

/** Says what it found, gives null for a service that is not set up, or throws. It changes nothing that lasts. */
type Check = (settings: ServeSettings, options: Options) => Promise<string | null>;

const silent = pino({ level: 'silent' });

const database: Check = async ({ DATABASE_URL }) => {
  const opened = await connectPostgres(DATABASE_URL, silent);
  try {
    await refuseOtherMode(opened, 'serve');
    const { length } = await pendingMigrations(opened);
    return length === 0 ? 'Up to date' : 'Ready, and the next start will migrate it';
  } finally {
    await opened.close();
  }
};

const files: Check = async (settings) => {
  const { S3_URL, DATA_DIR, DATABASE_URL } = settings;
  const store = fileStoreOf(settings);
  await tryFileStore(store, async (name) => {
    if (S3_URL && (await fetch(`${S3_URL}/${name}`)).ok)
      throw new Error('Anyone can read the bucket in S3_URL. Make it private.');
  });
  // The database's own check reports one that cannot be reached.
  const opened = await connectPostgres(DATABASE_URL, silent).catch(() => undefined);
  if (opened) await refuseOtherStore(opened, store, settings).finally(opened.close);
  return `Wrote, read and removed a file in ${S3_URL ?? DATA_DIR}`;
};

function explainTls(error: unknown): never {
  if (!reasonOf(error).includes('wrong version number')) throw error;
  throw new Error('That port does not start with TLS. Use smtp:// and port 587, or smtps:// and port 465.');
}

// A server that takes the connection may still refuse the sender, or every mail without a login.
const mail: Check = async ({ SMTP_URL, MAIL_FROM }, { mailTo: to }) => {
  await verifySmtp(SMTP_URL).catch(explainTls);
  if (!to) return 'The server in SMTP_URL accepts the connection. To try sending, add --mail-to ADDRESS';
  const trial = {
    to,
    subject: `${appName} can send mail`,
    text: 'You asked for this with "resident doctor".',
  };
  await smtpMailer(SMTP_URL, MAIL_FROM).send(trial);
  return `The server in SMTP_URL took a mail to ${to}. See that it arrives`;
};

/** The server itself speaks only HTTP, so an https address means that there is a proxy. */
const proxy: Check = ({ PUBLIC_URL, TRUST_PROXY }) => {
  if (TRUST_PROXY) return Promise.resolve(`Callers' addresses are believed from ${TRUST_PROXY}`);
  if (!PUBLIC_URL.startsWith('https:')) return Promise.resolve(null);
  return Promise.reject(
    new Error("Set TRUST_PROXY to your proxy's address, or one caller can use up everyone's sign-in tries."),
  );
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
  Proxy: proxy,
  APNs: push('ios', /BadDeviceToken/),
  FCM: push('android', /registration token/i),
  'Web Push': webPush,
  Payments: payments,
};

export async function doctor(options: Options): Promise<void> {
  const settings = readSettings(serveSettings);
  const examine = async ([name, check]: [string, Check]): Promise<string> => {
    const [verdict, finding] = await check(settings, options).then(
      (found) => (found === null ? ['off', 'Not set up'] : ['ok', found]),
      (error: unknown) => ['FAILED', reasonOf(error)],
    );
    return `${verdict?.padEnd(8)}${name.padEnd(10)}${finding}`;
  };
  const findings = await Promise.all(Object.entries(checks).map(examine));
  console.log(findings.join('\n'));
  if (findings.some((finding) => finding.startsWith('FAILED')))
    throw new OperatorError(
      'Mend what failed, and run this again. "resident settings" describes each setting.',
    );
}
