import type { Feature } from '../../core/feature';

export const office: Feature = { handlers: [] };
