import type { Feature } from '../../core/feature';
import { parcelPhotos } from './files';
import { handlers } from './handlers';
import { remindOfPackages } from './jobs';
import { reactions } from './lifecycle';
import { personalData } from './personal-data';

export const packages: Feature = {
  handlers,
  jobs: [remindOfPackages],
  fileOwners: [parcelPhotos],
  on: reactions,
  personalData,
};
