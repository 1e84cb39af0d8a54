import type { Feature } from '../../core/feature';

export const amenities: Feature = { handlers: [] };
