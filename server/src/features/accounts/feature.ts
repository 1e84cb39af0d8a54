import type { Feature } from '../../core/feature';
import { handlers } from './handlers';
import { forgetExpired } from './jobs';
import { ownDataHandlers } from './own-data-handlers';
import { personalData } from './personal-data';

export const accounts: Feature = {
  handlers: [...handlers, ...ownDataHandlers],
  jobs: [forgetExpired],
  personalData,
};
