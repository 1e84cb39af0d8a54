import { commandSettings, readSettings } from '../core/config';
import { inTransaction } from '../core/work';
import { addAdmin } from '../features/portfolio/admins';
import { closeServices } from '../server';
import { commandServices } from './command-services';
import { connectPostgres } from './databases';
import { claimForServe } from './installation';
import { terminalLog } from './terminal-log';

export async function adminAdd(address: string): Promise<void> {
  const { DATABASE_URL, DATA_DIR, LOG_LEVEL } = readSettings(commandSettings);
  const log = terminalLog(LOG_LEVEL);
  const database = await connectPostgres(DATABASE_URL, log);
  await claimForServe(database);

  const services = await commandServices(database, log, DATA_DIR);
  await inTransaction(services, (work) => addAdmin(work, address));
  await closeServices(services);
  console.log(`${address} is an admin, and can sign in with that address.`);
}
