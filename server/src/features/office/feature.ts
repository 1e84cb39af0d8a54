import type { Feature } from '../../core/feature';
import { roomGuard } from '../community/surface';
import { handlers } from './handlers';
import { reactions } from './lifecycle';
import { personalData } from './personal-data';

export const office: Feature = {
  handlers,
  rooms: { office: roomGuard('office') },
  on: reactions,
  personalData,
};
