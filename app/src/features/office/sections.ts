import type { Section } from '../../core/sections';

export const officeSections: Section[] = [];
