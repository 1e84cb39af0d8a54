import type { Feature } from '../../core/feature';

export const community: Feature = { handlers: [] };
