import type { FastifyInstance } from 'fastify';
import type { FileOwner } from './files/attachments';
import type { Handler } from './http/handler';
import type { Job } from './jobs/job';
import type { Sweep } from './jobs/sweep';
import type { PersonalData, Reactions } from './lifecycle';
import type { RoomGuard } from './live/socket';
import type { Services } from './services';

/** What a feature gives the server. */
export interface Feature {
  handlers: Handler[];
  jobs?: Job<never>[];
  sweeps?: Sweep[];
  fileOwners?: FileOwner[];
  on?: Reactions;
  personalData?: PersonalData;
  /** Who may join the socket rooms `{kind}.{id}`, by kind. */
  rooms?: Record<string, RoomGuard>;
  /** Routes that outside services call in their own formats, such as webhooks. */
  routes?: (app: FastifyInstance, services: Services) => void;
}
