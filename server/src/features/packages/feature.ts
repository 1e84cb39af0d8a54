import type { Feature } from '../../core/feature';

export const packages: Feature = { handlers: [] };
