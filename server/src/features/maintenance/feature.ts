import type { Feature } from '../../core/feature';
import { handlers } from './handlers';
import { reactions } from './lifecycle';
import { personalData } from './personal-data';
import { eventPhotos, requestPhotos } from './files';
import { staffHandlers } from './staff-handlers';

export const maintenance: Feature = {
  handlers: [...handlers, ...staffHandlers],
  fileOwners: [requestPhotos, eventPhotos],
  on: reactions,
  personalData,
};
