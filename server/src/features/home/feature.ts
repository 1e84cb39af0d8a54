import type { Feature } from '../../core/feature';
import { handlers } from './handlers';

export const home: Feature = { handlers };
