import { translator } from '@resident/domain/core/text';
import type { Category } from '@resident/domain/features/notifications/rules';
import { keyedHash } from '../../core/access/keys';
import type { Mail } from '../../core/mail/mailer';
import type { Services } from '../../core/services';
import type { Delivery } from './deliveries';

/** Proves that a link came in this person's mail. It can do one thing, so it never expires. */
export function unsubscribeProof({ secret }: Services, userId: string, category: Category): string {
  return keyedHash(secret, 'unsubscribe', `${userId}.${category}`);
}

export function titleWithBuilding({ language, building, wording }: Delivery): string {
  return translator(language)('notifications.mail.subject', { building, title: wording.title });
}

export function mailOf(services: Services, delivery: Delivery): Mail {
  const { to, userId, category, wording, urgent } = delivery;
  const t = translator(delivery.language);
  const { publicUrl } = services;
  const url = `${publicUrl}/unsubscribe/${userId}/${category}/${unsubscribeProof(services, userId, category)}`;
  const paragraphs = [
    wording.title,
    wording.body,
    wording.mailOnly,
    t('notifications.mail.open', { url: publicUrl + delivery.path }),
    urgent
      ? t('notifications.mail.urgent')
      : t('notifications.mail.unsubscribe', { category: t(`notifications.categories.${category}`), url }),
  ];
  return {
    to,
    subject: titleWithBuilding(delivery),
    text: paragraphs.filter(Boolean).join('\n\n'),
    ...(!urgent && { unsubscribeUrl: url }),
  };
}
