import { pino } from 'pino';
import { readSettings, serveSettings } from '../core/config';
import { smtpMailer } from '../core/mail/smtp';
import { createServer, openServices } from '../server';
import { openFileStore } from './data-folder';
import { connectPostgres } from './databases';
import { claimForServe } from './installation';
import { checkAddress, start, stop, stopSignal } from './listening';

export async function serve(webRoot?: string): Promise<void> {
  const settings = readSettings(serveSettings);
  const stopping = stopSignal();
  const address = await checkAddress({ host: settings.HOST, port: settings.PORT });
  const fileStore = openFileStore(settings.DATA_DIR);
  const log = pino({ level: settings.LOG_LEVEL });
  const database = await connectPostgres(settings.DATABASE_URL, log);
  await claimForServe(database);

  const services = await openServices({
    database,
    clock: () => new Date(),
    log,
    secret: settings.SECRET,
    publicUrl: settings.PUBLIC_URL,
    mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    push: { transports: {} },
    fileStore,
    sampleAccounts: [],
  });
  const app = await createServer(services, { webRoot, trustProxy: settings.TRUST_PROXY });
  await start(app, services, address);
  log.info(`Resident is ready at ${services.publicUrl}`);

  await stopping;
  await stop(app, services);
}
