import type { Feature } from '../../core/feature';
import { exportHandlers } from './export-handlers';
import { handlers } from './handlers';
import { trendHandlers } from './trend-handlers';

export const staffConsole: Feature = {
  handlers: [...handlers, ...trendHandlers, ...exportHandlers],
};
