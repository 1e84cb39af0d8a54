import type { english } from './catalogue';
import { coreSpanish } from './core/messages.es';
import { accountsSpanish } from './features/accounts/messages.es';
import { amenitiesSpanish } from './features/amenities/messages.es';
import { communitySpanish } from './features/community/messages.es';
import { consoleSpanish } from './features/console/messages.es';
import { documentsSpanish } from './features/documents/messages.es';
import { homeSpanish } from './features/home/messages.es';
import { importsSpanish } from './features/imports/messages.es';
import { maintenanceSpanish } from './features/maintenance/messages.es';
import { moveInSpanish } from './features/move-in/messages.es';
import { notificationsSpanish } from './features/notifications/messages.es';
import { officeSpanish } from './features/office/messages.es';
import { operationsSpanish } from './features/operations/messages.es';
import { packagesSpanish } from './features/packages/messages.es';
import { portfolioSpanish } from './features/portfolio/messages.es';
import { rentSpanish } from './features/rent/messages.es';
import { storesSpanish } from './features/stores/messages.es';
import { updatesSpanish } from './features/updates/messages.es';

/** Model-written. The register and the glossary are in docs/languages.md. */
export const spanish: typeof english = {
  ...coreSpanish,
  accounts: accountsSpanish,
  home: homeSpanish,
  console: consoleSpanish,
  maintenance: maintenanceSpanish,
  documents: documentsSpanish,
  portfolio: portfolioSpanish,
  notifications: notificationsSpanish,
  updates: updatesSpanish,
  moveIn: moveInSpanish,
  packages: packagesSpanish,
  amenities: amenitiesSpanish,
  rent: rentSpanish,
  imports: importsSpanish,
  community: communitySpanish,
  office: officeSpanish,
  operations: operationsSpanish,
  stores: storesSpanish,
};
