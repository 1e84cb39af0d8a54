import type { Feature } from '../../core/feature';
import { deliverySweeps } from './deliver';
import { handOut } from './hand-out';

export const notifications: Feature = { handlers: [], sweeps: [handOut, ...deliverySweeps] };
