import { randomUUID } from 'node:crypto';
import type { Logger } from 'pino';
import type { Database } from '../core/database/database';
import { diskStore } from '../core/files/store';
import type { Services } from '../core/services';
import { openServices } from '../server';
import { filesIn } from './data-folder';

/** A command answers no requests and runs no jobs, so it needs none of the settings for those. */
export function commandServices(database: Database, log: Logger, dataDir: string): Promise<Services> {
  return openServices({
    database,
    clock: () => new Date(),
    log,
    secret: randomUUID(),
    publicUrl: '',
    mailer: { send: () => Promise.reject(new Error('A command queues its mail for the server')) },
    push: { transports: {} },
    fileStore: diskStore(filesIn(dataDir)),
    sampleAccounts: [],
  });
}
