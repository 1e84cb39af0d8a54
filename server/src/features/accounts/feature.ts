import type { Feature } from '../../core/feature';
import { handlers } from './handlers';
import { forgetExpired } from './jobs';

export const accounts: Feature = { handlers, jobs: [forgetExpired] };
