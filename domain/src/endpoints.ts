import type { Endpoint } from './core/endpoint';
import { filesApi } from './core/files';
import { accountsApi } from './features/accounts/contract';
import { amenitiesApi } from './features/amenities/contract';
import { communityApi } from './features/community/contract';
import { consoleApi } from './features/console/contract';
import { documentsApi } from './features/documents/contract';
import { homeApi } from './features/home/contract';
import { importsApi } from './features/imports/contract';
import { maintenanceApi } from './features/maintenance/contract';
import { moveInApi } from './features/move-in/contract';
import { notificationsApi } from './features/notifications/contract';
import { officeApi } from './features/office/contract';
import { operationsApi } from './features/operations/contract';
import { packagesApi } from './features/packages/contract';
import { adminApi } from './features/portfolio/admin-contract';
import { portfolioApi } from './features/portfolio/contract';
import { rentApi } from './features/rent/contract';
import { storesApi } from './features/stores/contract';
import { updatesApi } from './features/updates/contract';

const groups: Record<string, Record<string, Endpoint>> = {
  accounts: accountsApi,
  admin: adminApi,
  files: filesApi,
  home: homeApi,
  console: consoleApi,
  maintenance: maintenanceApi,
  documents: documentsApi,
  portfolio: portfolioApi,
  notifications: notificationsApi,
  updates: updatesApi,
  moveIn: moveInApi,
  packages: packagesApi,
  amenities: amenitiesApi,
  rent: rentApi,
  imports: importsApi,
  community: communityApi,
  office: officeApi,
  operations: operationsApi,
  stores: storesApi,
};

/** The whole API by name, such as `maintenance.list`. The server refuses to start with one unhandled. */
export const endpoints: ReadonlyMap<string, Endpoint> = new Map(
  Object.entries(groups).flatMap(([group, api]) =>
    Object.entries(api).map(([name, endpoint]) => [`${group}.${name}`, endpoint] as const),
  ),
);
