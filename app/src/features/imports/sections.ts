import type { Section } from '../../core/sections';

export const importsSections: Section[] = [];
