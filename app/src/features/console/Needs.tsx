import { formatMoney } from '@resident/domain/core/money';
import type { Today } from '@resident/domain/features/console/contract';
import { staleDays } from '@resident/domain/features/packages/rules';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Flame from 'lucide-react-native/icons/flame';
import Inbox from 'lucide-react-native/icons/inbox';
import Package from 'lucide-react-native/icons/package';
import Receipt from 'lucide-react-native/icons/receipt';
import Shield from 'lucide-react-native/icons/shield';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useMembership } from '../../core/membership';
import { useOpenPath } from '../../core/navigation';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { t } from '../../ui/translate';
import { RequestRow } from '../maintenance/surface';
import { lateCents } from './describe';

const kinds = {
  urgent: { icon: Flame, tone: 'danger', path: 'maintenance?status=urgent' },
  unassigned: { icon: Wrench, tone: 'accent', path: 'maintenance?status=unassigned' },
  moveIns: { icon: ClipboardCheck, tone: 'accent', path: 'move-ins?status=review' },
  unanswered: { icon: Inbox, tone: 'accent', path: 'inbox?filter=waiting' },
  overdue: { icon: Receipt, tone: 'warning', path: 'books?view=arrears' },
  overpaid: { icon: Receipt, tone: 'warning', path: 'books?view=overpaid' },
  flagged: { icon: Package, tone: 'warning', path: 'package-desk?status=flagged' },
  reports: { icon: Shield, tone: 'accent', path: 'moderation' },
} as const;

export function Needs({ today }: { today: Today }): ReactNode {
  const open = useOpenPath();
  const { building } = useMembership();
  const { requests, rent, packages } = today;
  const urgent = today.urgentRequests ?? [];

  function row(
    kind: keyof typeof kinds,
    count: number | null | undefined,
    subtitle?: string | null,
  ): ReactNode {
    const { path, ...look } = kinds[kind];
    return count ? (
      <Row
        key={kind}
        {...look}
        title={t(`console.needs.${kind}`, { count })}
        subtitle={subtitle}
        onPress={() => open(path)}
      />
    ) : null;
  }

  const rows = [
    ...urgent.map((request) => (
      <RequestRow key={request.id} request={request} onPress={() => open(`maintenance/${request.id}`)} />
    )),
    requests && requests.urgent > urgent.length && row('urgent', requests.urgent),
    row('unassigned', requests?.unassigned),
    row('moveIns', today.moveInsToReview),
    row('unanswered', today.unanswered),
    row('overdue', rent?.lateCharges, rent && formatMoney(lateCents(rent), building)),
    row('overpaid', rent?.overpaidCharges),
    row('flagged', packages?.flagged, t('console.needs.flaggedHint', { days: staleDays })),
    row('reports', today.reports),
  ].filter(Boolean);

  return (
    <Section title={t('console.needs.title')}>
      <Card padded={false}>
        {rows.length > 0 ? (
          rows
        ) : (
          <Row
            icon={CircleCheck}
            title={t('console.needs.nothing')}
            subtitle={t('console.needs.nothingHint')}
          />
        )}
      </Card>
    </Section>
  );
}
