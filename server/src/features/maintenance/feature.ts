import type { Feature } from '../../core/feature';
import { handlers } from './handlers';
import { eventPhotos, requestPhotos } from './photos';
import { staffHandlers } from './staff-handlers';

export const maintenance: Feature = {
  handlers: [...handlers, ...staffHandlers],
  fileOwners: [requestPhotos, eventPhotos],
};
