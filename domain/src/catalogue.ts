import { coreMessages } from './core/messages';
import { accountsMessages } from './features/accounts/messages';
import { homeMessages } from './features/home/messages';
import { maintenanceMessages } from './features/maintenance/messages';
import { portfolioMessages } from './features/portfolio/messages';

/** Everything a person reads: screens, errors, mail and pushes. */
export const english = {
  ...coreMessages,
  accounts: accountsMessages,
  home: homeMessages,
  maintenance: maintenanceMessages,
  portfolio: portfolioMessages,
};
