import type { Endpoint } from './core/endpoint';
import { filesApi } from './core/files';
import { accountsApi } from './features/accounts/contract';
import { homeApi } from './features/home/contract';
import { maintenanceApi } from './features/maintenance/contract';
import { adminApi } from './features/portfolio/admin-contract';
import { portfolioApi } from './features/portfolio/contract';

const groups: Record<string, Record<string, Endpoint>> = {
  accounts: accountsApi,
  admin: adminApi,
  files: filesApi,
  home: homeApi,
  maintenance: maintenanceApi,
  portfolio: portfolioApi,
};

/** The whole API by name, such as `maintenance.list`. The server refuses to start with one unhandled. */
export const endpoints: ReadonlyMap<string, Endpoint> = new Map(
  Object.entries(groups).flatMap(([group, api]) =>
    Object.entries(api).map(([name, endpoint]) => [`${group}.${name}`, endpoint] as const),
  ),
);
