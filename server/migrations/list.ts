import { foundation } from './001-foundation';
import { maintenance } from './002-maintenance';

/** Applied in the order of their names. A released migration never changes. */
export const migrations: Record<string, string> = {
  '001-foundation': foundation,
  '002-maintenance': maintenance,
};
