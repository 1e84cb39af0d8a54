import type { Feature } from '../../core/feature';
import { postAttachments } from './files';
import { handlers } from './handlers';
import { postClockwork } from './jobs';
import { reactions } from './lifecycle';
import { personalData } from './personal-data';
import { readershipHandlers } from './readership-handlers';

export const updates: Feature = {
  handlers: [...handlers, ...readershipHandlers],
  sweeps: [postClockwork],
  fileOwners: [postAttachments],
  on: reactions,
  personalData,
};
