import type { Section } from '../../core/sections';

export const updatesSections: Section[] = [];
