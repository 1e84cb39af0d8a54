import type { Feature } from '../../core/feature';

export const moveIn: Feature = { handlers: [] };
