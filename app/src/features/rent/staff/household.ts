import type { Household } from '@resident/domain/features/rent/books-contract';
import { t } from '../../../ui/translate';
import { joined } from '../rows';

export function householdName({ names, movedOut }: Household): string {
  return joined(names.join(', '), movedOut && t('rent.books.movedOut')) || t('rent.books.nobody');
}
