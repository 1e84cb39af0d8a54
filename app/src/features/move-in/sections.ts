import type { Section } from '../../core/sections';

export const moveInSections: Section[] = [];
