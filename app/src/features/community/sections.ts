import type { Section } from '../../core/sections';

export const communitySections: Section[] = [];
