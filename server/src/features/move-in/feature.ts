import type { Feature } from '../../core/feature';
import { handlers } from './handlers';
import { eraseMoveInDocuments, personalData, reactions } from './lifecycle';
import { documents } from './queries';
import { reviewHandlers } from './review-handlers';
import { stepHandlers } from './step-handlers';

export const moveIn: Feature = {
  handlers: [...handlers, ...reviewHandlers, ...stepHandlers],
  jobs: [eraseMoveInDocuments],
  fileOwners: [documents],
  on: reactions,
  personalData,
};
