import type { Household } from '@resident/domain/features/rent/books-contract';
import { joined } from '../../../ui/joined';
import { t } from '../../../ui/translate';

export function householdName({ names, movedOut }: Household): string {
  return joined(names.join(', '), movedOut && t('rent.books.movedOut')) || t('rent.books.nobody');
}
