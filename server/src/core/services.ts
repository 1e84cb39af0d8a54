import type { TextKey } from '@resident/domain/core/text';
import type { Logger } from 'pino';
import type { AccessTokens } from './access/tokens';
import type { Database, Db } from './database/database';
import type { Feature } from './feature';
import type { FileStore } from './files/store';
import type { Queue } from './jobs/queue';
import type { Mailer } from './mail/mailer';
import type { PaymentProvider } from './payments';
import type { PhoneSettings } from './phone-settings';
import type { PushSender } from './push/sender';

/** What a run mode chooses. The demo, `serve` and the tests differ in these alone. */
export interface Environment {
  database: Database;
  /** The only source of the time. */
  clock: () => Date;
  log: Logger;
  secret: string;
  /** Where people reach the app, with no slash at the end. */
  publicUrl: string;
  mailer: Mailer;
  push: PushSender;
  /** Without one, nobody is offered Pay. */
  payments?: PaymentProvider;
  fileStore: FileStore;
  /** Absent where there are no phone apps to speak of, as in the demo. */
  phones?: PhoneSettings;
  /** Offered on the demo's sign-in screen. */
  sampleAccounts: { email: string; label: TextKey }[];
}

export interface Services extends Environment {
  db: Db;
  tokens: AccessTokens;
  queue: Queue;
  features: Feature[];
}
