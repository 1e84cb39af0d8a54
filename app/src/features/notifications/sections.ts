import type { Section } from '../../core/sections';

export const notificationsSections: Section[] = [];
