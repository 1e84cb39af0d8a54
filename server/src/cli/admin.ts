import { email } from '@resident/domain/core/fields';
import { commandSettings, readSettings } from '../core/config';
import { OperatorError } from '../core/operator-error';
import { inTransaction } from '../core/work';
import { addAdmin } from '../features/portfolio/admins';
import { closeServices } from '../server';
import { commandServices } from './command-services';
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

  const services = await commandServices(database, log, DATA_DIR);
  await inTransaction(services, (work) => addAdmin(work, address));
  await closeServices(services);
  console.log(`${address} is an admin, and can sign in with that address.`);
}
