import type { ServeSettings } from '../core/config';
import { s3Store } from '../core/files/s3-store';
import type { FileStore } from '../core/files/store';
import { productionLog } from '../core/log';
import { smtpMailer } from '../core/mail/smtp';
import type { PaymentProvider } from '../core/payments';
import { pushSenderFor } from '../core/push/settings';
import type { Services } from '../core/services';
import { openServices } from '../server';
import { openFileStore } from './data-folder';
import { connectPostgres } from './databases';
import { refuseOtherStore } from './file-store-checks';
import { claimForServe } from './installation';
import { type Address, checkAddress } from './listening';

export function fileStoreOf(settings: ServeSettings): FileStore {
  const { S3_URL: url, S3_REGION: region, S3_ACCESS_KEY_ID = '', S3_SECRET_ACCESS_KEY = '' } = settings;
  return url
    ? s3Store({ url, region, accessKeyId: S3_ACCESS_KEY_ID, secretAccessKey: S3_SECRET_ACCESS_KEY })
    : openFileStore(settings.DATA_DIR);
}

/** Stripe's SDK is large, and is loaded only where it is used. */
export async function paymentsOf(settings: ServeSettings): Promise<PaymentProvider | undefined> {
  const {
    STRIPE_SECRET_KEY: secretKey,
    STRIPE_WEBHOOK_SECRET: webhookSecret,
    STRIPE_API_URL: apiUrl,
  } = settings;
  if (!secretKey || !webhookSecret) return undefined;
  const { stripeProvider } = await import('../features/rent/stripe');
  return stripeProvider({ secretKey, webhookSecret, apiUrl });
}

export async function metricsAddress({
  METRICS_HOST: host,
  METRICS_PORT: port,
}: ServeSettings): Promise<Address | undefined> {
  return port === undefined ? undefined : checkAddress({ host, port }, 'METRICS_');
}

/** The real outside services, for `serve` and `worker` alike. */
export async function openProduction(settings: ServeSettings): Promise<Services> {
  const fileStore = fileStoreOf(settings);
  const log = productionLog(settings.LOG_LEVEL);
  const database = await connectPostgres(settings.DATABASE_URL, log);
  await claimForServe(database);
  await refuseOtherStore(database, fileStore, settings);

  const clock = (): Date => new Date();
  return openServices({
    database,
    clock,
    log,
    secret: settings.SECRET,
    publicUrl: settings.PUBLIC_URL,
    mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    push: pushSenderFor(settings, clock),
    payments: await paymentsOf(settings),
    fileStore,
    phones: settings,
    sampleAccounts: [],
  });
}
