import type { Feature } from '../../core/feature';
import { documents } from './files';
import { handlers } from './handlers';
import { eraseMoveInDocuments } from './jobs';
import { reactions } from './lifecycle';
import { personalData } from './personal-data';
import { reviewHandlers } from './review-handlers';
import { stepHandlers } from './step-handlers';

export const moveIn: Feature = {
  handlers: [...handlers, ...reviewHandlers, ...stepHandlers],
  jobs: [eraseMoveInDocuments],
  fileOwners: [documents],
  on: reactions,
  personalData,
};
