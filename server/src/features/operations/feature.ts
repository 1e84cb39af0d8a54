import type { Feature } from '../../core/feature';
import { handlers } from './handlers';

export const operations: Feature = { handlers };
