import type { Feature } from '../../core/feature';
import { handlers } from './handlers';
import { dropOldDrafts } from './jobs';

export const imports: Feature = { handlers, jobs: [dropOldDrafts] };
