import type { Feature } from '../../core/feature';
import { handlers } from './handlers';
import { eventPhotos, requestPhotos } from './photos';
import { staffHandlers } from './staff-handlers';
import { accountDeleted, personalData } from './own-data';

export const maintenance: Feature = {
  handlers: [...handlers, ...staffHandlers],
  fileOwners: [requestPhotos, eventPhotos],
  on: { accountDeleted },
  personalData,
};
