import { languages, loadLanguage } from '@resident/domain/core/text';
import type { FastifyInstance } from 'fastify';
import { accessTokens } from './core/access/tokens';
import { kyselyOn } from './core/database/database';
import type { Feature } from './core/feature';
import { eraseFile } from './core/files/discard';
import { dropUnusedUploads } from './core/files/jobs';
import { createApp, type HttpOptions } from './core/http/app';
import { openQueue } from './core/jobs/queue';
import { sendMail } from './core/mail/mailer';
import type { Environment, Services } from './core/services';
import { accounts } from './features/accounts/feature';
import { amenities } from './features/amenities/feature';
import { community } from './features/community/feature';
import { staffConsole } from './features/console/feature';
import { documents } from './features/documents/feature';
import { home } from './features/home/feature';
import { imports } from './features/imports/feature';
import { maintenance } from './features/maintenance/feature';
import { moveIn } from './features/move-in/feature';
import { notifications } from './features/notifications/feature';
import { office } from './features/office/feature';
import { operations } from './features/operations/feature';
import { packages } from './features/packages/feature';
import { portfolio } from './features/portfolio/feature';
import { rent } from './features/rent/feature';
import { stores } from './features/stores/feature';
import { updates } from './features/updates/feature';

const features: Feature[] = [
  accounts,
  home,
  staffConsole,
  maintenance,
  portfolio,
  documents,
  notifications,
  updates,
  moveIn,
  packages,
  amenities,
  rent,
  imports,
  community,
  office,
  operations,
  stores,
];

export const jobs = [
  sendMail,
  dropUnusedUploads,
  eraseFile,
  ...features.flatMap((feature) => feature.jobs ?? []),
];

/** What requests, jobs and commands work with. The database must be migrated. */
export async function openServices(environment: Environment): Promise<Services> {
  const { database, secret, log } = environment;
  await Promise.all(languages.map(loadLanguage));
  return {
    ...environment,
    db: kyselyOn(database.pool),
    tokens: accessTokens(secret),
    queue: await openQueue(database, jobs, log),
    features,
  };
}

export async function closeServices({ queue, database }: Services): Promise<void> {
  await queue.stop();
  await database.close();
}

/** The whole HTTP app, not yet listening. */
export function createServer(services: Services, options: HttpOptions = {}): Promise<FastifyInstance> {
  return createApp(services, features, options);
}
