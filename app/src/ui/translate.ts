import { translator } from '@resident/domain/core/text';
import { deviceLocale } from '../platform/locale';

export const t = translator(deviceLocale);
