import type { Person } from '@resident/domain/features/community/shapes';
import { t } from '../../ui/translate';

export function nameOf({ name }: { name: string }): string {
  return name === '' ? t('community.person.deleted') : name;
}

export function placeOf({ floor }: Person): string {
  return floor === null ? t('community.person.staff') : t('community.person.floor', { floor });
}

export function authorOf(row: { authorId: string; authorName: string; authorFloor: number | null }): Person {
  return { id: row.authorId, name: row.authorName, floor: row.authorFloor };
}
