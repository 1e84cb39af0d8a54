import type { Section } from '../../core/sections';

export const packagesSections: Section[] = [];
