import type { Feature } from '../../core/feature';

export const rent: Feature = { handlers: [] };
