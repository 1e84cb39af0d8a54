import { foundation } from './001-foundation';
import { maintenance } from './002-maintenance';
import { notifications } from './003-notifications';
import { updates } from './004-updates';
import { moveIn } from './005-move-in';
import { packages } from './006-packages';
import { amenities } from './007-amenities';
import { rent } from './008-rent';
import { imports } from './009-imports';
import { community } from './010-community';
import { stores } from './011-stores';
import { documents } from './012-documents';
import { staffConsole } from './013-console';

/** Applied in the order of their names. A released migration never changes. */
export const migrations: Record<string, string> = {
  '001-foundation': foundation,
  '002-maintenance': maintenance,
  '003-notifications': notifications,
  '004-updates': updates,
  '005-move-in': moveIn,
  '006-packages': packages,
  '007-amenities': amenities,
  '008-rent': rent,
  '009-imports': imports,
  '010-community': community,
  '011-stores': stores,
  '012-documents': documents,
  '013-console': staffConsole,
};
