import type { Feature } from '../../core/feature';
import { mountAssociations } from './associations';
import { handlers } from './handlers';
import { mountPages } from './pages';

export const stores: Feature = {
  handlers,
  routes(app, services) {
    mountPages(app, services);
    mountAssociations(app, services.phones ?? {});
  },
};
