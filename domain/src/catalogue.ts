import { coreMessages } from './core/messages';
import { accountsMessages } from './features/accounts/messages';
import { amenitiesMessages } from './features/amenities/messages';
import { communityMessages } from './features/community/messages';
import { consoleMessages } from './features/console/messages';
import { documentsMessages } from './features/documents/messages';
import { homeMessages } from './features/home/messages';
import { importsMessages } from './features/imports/messages';
import { maintenanceMessages } from './features/maintenance/messages';
import { moveInMessages } from './features/move-in/messages';
import { notificationsMessages } from './features/notifications/messages';
import { officeMessages } from './features/office/messages';
import { operationsMessages } from './features/operations/messages';
import { packagesMessages } from './features/packages/messages';
import { portfolioMessages } from './features/portfolio/messages';
import { rentMessages } from './features/rent/messages';
import { storesMessages } from './features/stores/messages';
import { updatesMessages } from './features/updates/messages';

/** Everything a person reads: screens, errors, mail and pushes. */
export const english = {
  ...coreMessages,
  accounts: accountsMessages,
  home: homeMessages,
  console: consoleMessages,
  maintenance: maintenanceMessages,
  documents: documentsMessages,
  portfolio: portfolioMessages,
  notifications: notificationsMessages,
  updates: updatesMessages,
  moveIn: moveInMessages,
  packages: packagesMessages,
  amenities: amenitiesMessages,
  rent: rentMessages,
  imports: importsMessages,
  community: communityMessages,
  office: officeMessages,
  operations: operationsMessages,
  stores: storesMessages,
};
