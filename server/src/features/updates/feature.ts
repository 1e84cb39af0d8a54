import type { Feature } from '../../core/feature';

export const updates: Feature = { handlers: [] };
