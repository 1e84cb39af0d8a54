import type { Feature } from '../../core/feature';
import { closureHandlers } from './closure-handlers';
import { editorHandlers } from './editor-handlers';
import { handlers } from './handlers';
import { remindOfBookings } from './jobs';
import { reactions } from './lifecycle';
import { personalData } from './personal-data';

export const amenities: Feature = {
  handlers: [...handlers, ...editorHandlers, ...closureHandlers],
  jobs: [remindOfBookings],
  on: reactions,
  personalData,
};
