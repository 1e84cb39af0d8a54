import { randomUUID } from 'node:crypto';
import { email } from '@resident/domain/core/fields';
import { commandSettings, readSettings } from '../core/config';
import { diskStore } from '../core/files/store';
import { OperatorError } from '../core/operator-error';
import { inTransaction } from '../core/work';
import { addAdmin } from '../features/portfolio/admins';
import { closeServices, openServices } from '../server';
import { filesIn } from './data-folder';
import { connectPostgres } from './databases';
import { claimForServe } from './installation';
import { terminalLog } from './terminal-log';

export async function adminAdd(typed: string): Promise<void> {
  const { data: address } = email.safeParse(typed);
  if (!address) throw new OperatorError(`${JSON.stringify(typed)} is not an email address.`);
  const { DATABASE_URL, DATA_DIR, LOG_LEVEL } = readSettings(commandSettings);
  const log = terminalLog(LOG_LEVEL);
  const database = await connectPostgres(DATABASE_URL, log);
  await claimForServe(database);

  // A command answers no requests and runs no jobs, so it needs none of the settings for those.
  const services = await openServices({
    database,
    clock: () => new Date(),
    log,
    secret: randomUUID(),
    publicUrl: '',
    mailer: { send: () => Promise.reject(new Error('A command queues its mail for the server')) },
    push: { transports: {} },
    fileStore: diskStore(filesIn(DATA_DIR)),
    sampleAccounts: [],
  });
  await inTransaction(services, (work) => addAdmin(work, address));
  await closeServices(services);
  console.log(`${address} is an admin, and can sign in with that address.`);
}
