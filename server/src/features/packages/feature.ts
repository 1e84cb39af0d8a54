import type { Feature } from '../../core/feature';
import { handlers } from './handlers';
import { remindOfPackages } from './jobs';
import { personalData, reactions } from './lifecycle';
import { parcelPhotos } from './queries';

export const packages: Feature = {
  handlers,
  jobs: [remindOfPackages],
  fileOwners: [parcelPhotos],
  on: reactions,
  personalData,
};
