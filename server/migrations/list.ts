import { foundation } from './001-foundation';
import { maintenance } from './002-maintenance';
import { notifications } from './003-notifications';
import { updates } from './004-updates';
import { moveIn } from './005-move-in';
import { packages } from './006-packages';
import { amenities } from './007-amenities';
import { imports } from './008-imports';
import { rent } from './009-rent';
import { community } from './010-community';
import { stores } from './011-stores';
import { documents } from './012-documents';

/** Applied in the order of their names. A released migration never changes. */
export const migrations: Record<string, string> = {
  '001-foundation': foundation,
  '002-maintenance': maintenance,
  '003-notifications': notifications,
  '004-updates': updates,
  '005-move-in': moveIn,
  '006-packages': packages,
  '007-amenities': amenities,
  '008-imports': imports,
  '009-rent': rent,
  '010-community': community,
  '011-stores': stores,
  '012-documents': documents,
};
