import type { Section } from '../../core/sections';

export const amenitiesSections: Section[] = [];
