import type { Conversation } from '@resident/domain/features/community/shapes';
import { t } from '../../../ui/translate';
import { nameOf, placeOf } from '../describe';

export function headingOf(
  { kind, title, topic, person, unit }: Conversation,
  membershipId: string,
): { title: string; eyebrow?: string } {
  if (title !== null && topic !== null) return { title, eyebrow: t(`community.topic.${topic}`) };
  if (kind === 'office' && person.id === membershipId) return { title: t('community.chat.office') };
  return {
    title: nameOf(person),
    eyebrow: unit ? t('portfolio.unit', { label: unit.label }) : placeOf(person),
  };
}
