import type { Membership } from '@resident/domain/features/accounts/contract';
import type { ScreenEntry, Section } from '../core/sections';
import { accountsScreens } from '../features/accounts/sections';
import { amenitiesSections } from '../features/amenities/sections';
import { communitySections } from '../features/community/sections';
import { consoleSections, todaySection } from '../features/console/sections';
import { documentsSections } from '../features/documents/sections';
import { homeSections } from '../features/home/sections';
import { importsSections } from '../features/imports/sections';
import { maintenanceSections } from '../features/maintenance/sections';
import { moveInSections } from '../features/move-in/sections';
import { notificationsScreens, notificationsSections } from '../features/notifications/sections';
import { officeSections } from '../features/office/sections';
import { operationsScreens } from '../features/operations/sections';
import { packagesSections } from '../features/packages/sections';
import { portfolioScreens, portfolioSections } from '../features/portfolio/sections';
import { rentSections } from '../features/rent/sections';
import { storesScreens } from '../features/stores/sections';
import { updatesSections } from '../features/updates/sections';
import type { Layout } from '../ui/useLayout';

export const screensOutsidePlaces: ScreenEntry[] = [
  ...accountsScreens,
  ...notificationsScreens,
  ...portfolioScreens,
  ...operationsScreens,
  ...storesScreens,
];

/** In the order in which residents see them. */
export const allSections: Section[] = [
  homeSections,
  portfolioSections,
  updatesSections,
  communitySections,
  maintenanceSections,
  rentSections,
  packagesSections,
  amenitiesSections,
  officeSections,
  documentsSections,
  moveInSections,
  importsSections,
  consoleSections,
  notificationsSections,
].flat();

/** Staff see the day's work first. */
const staffOrder = new Set([
  todaySection,
  ...maintenanceSections.filter(({ path }) => path === 'maintenance'),
  ...[packagesSections, maintenanceSections, portfolioSections, moveInSections, updatesSections].flat(),
  ...[amenitiesSections, rentSections, officeSections].flat(),
  ...allSections,
]);

export function sectionsFor(membership: Membership): Section[] {
  const ordered = membership.role === 'resident' ? allSections : [...staffOrder];
  return ordered.filter(({ isFor }) => isFor(membership));
}

/** A phone's tab bar holds three or four sections and More, which lists the rest. A sidebar holds them all. */
export function menuFor(
  membership: Membership,
  { wide, tight }: Layout,
): { bar: Section[]; more: Section[] } {
  const listed = sectionsFor(membership).filter(({ unlisted }) => !unlisted);
  const room = wide ? listed.length : tight ? 3 : 4;
  return { bar: listed.slice(0, room), more: listed.slice(room) };
}
