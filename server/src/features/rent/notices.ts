import { formatsFor } from '@resident/domain/core/format';
import { formatMoney } from '@resident/domain/core/money';
import type { rentMessages } from '@resident/domain/features/rent/messages';
import type { Work } from '../../core/work';
import { type Notification, notifyAll } from '../notifications/surface';
import type { LockedCharge } from './locked-charge';

export type News = keyof (typeof rentMessages)['notice'];

type Subject = Pick<
  LockedCharge,
  | 'id'
  | 'buildingId'
  | 'tenancyId'
  | 'description'
  | 'dueDate'
  | 'currency'
  | 'openCents'
  | 'timezone'
  | 'locale'
>;

/** `cents` is the amount that the news is about. */
export function householdNotice(charge: Subject, news: News, cents = charge.openCents): Notification {
  return {
    buildingId: charge.buildingId,
    to: { tenancyIds: [charge.tenancyId], former: true },
    category: 'rent',
    type: 'charge',
    id: charge.id,
    path: `rent/charges/${charge.id}`,
    // Amounts and descriptions stay off lock screens.
    say(t) {
      const values = {
        description: charge.description,
        date: formatsFor(charge, t).date(charge.dueDate),
        amount: formatMoney(cents, charge),
        open: formatMoney(charge.openCents, charge),
      };
      return {
        title: t(`rent.notice.${news}.title`),
        body: t(`rent.notice.${news}.body`, values),
        mailOnly: t(cents === charge.openCents ? 'rent.mail.open' : 'rent.mail.amount', values),
      };
    },
  };
}

function officeNotice(charge: LockedCharge, news: News, cents: number): Notification {
  return {
    ...householdNotice(charge, news),
    to: { permission: 'rent.manage' },
    path: `books/charges/${charge.id}`,
    say: (t) => ({
      title: t(`rent.notice.${news}.title`),
      body: t('rent.officeNotice', {
        unit: charge.unitLabel,
        description: charge.description,
        amount: formatMoney(cents, charge),
      }),
    }),
  };
}

const forBothSides: News[] = ['bounced', 'mismatched', 'refund', 'dispute', 'reinstatement', 'overpaid'];

export function tell(work: Work, charge: LockedCharge, items: [news: News, cents: number][]): Promise<void> {
  return notifyAll(
    work,
    items.flatMap(([news, cents]) => [
      householdNotice(charge, news, cents),
      ...(forBothSides.includes(news) ? [officeNotice(charge, news, cents)] : []),
    ]),
  );
}
