import type { Section } from '../../core/sections';

export const rentSections: Section[] = [];
