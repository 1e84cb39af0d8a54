import { formatMoney } from '@resident/domain/core/money';
import type { Tenancy } from '@resident/domain/features/portfolio/contract';
import { turnoverApi } from '@resident/domain/features/portfolio/turnover-contract';
import Package from 'lucide-react-native/icons/package';
import Receipt from 'lucide-react-native/icons/receipt';
import type { ReactNode } from 'react';
import { useCan, useMembership } from '../../../core/membership';
import { useOpenPath } from '../../../core/navigation';
import { QueryView } from '../../../core/QueryView';
import { useRead } from '../../../core/reads';
import { Card } from '../../../ui/Card';
import { Row } from '../../../ui/Row';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { t } from '../../../ui/translate';
import { TenancyDocuments } from '../../documents/surface';
import { RequestRow } from '../../maintenance/surface';

function Listed({ title, empty, rows }: { title: string; empty: string; rows: ReactNode[] }): ReactNode {
  return (
    <Section title={title}>
      {rows.length === 0 ? <Text variant="muted">{empty}</Text> : <Card padded={false}>{rows}</Card>}
    </Section>
  );
}

/** The server leaves out what the role may not see. */
export function TenancyActivity({ tenancy: { id: tenancyId, lastDay } }: { tenancy: Tenancy }): ReactNode {
  const query = useRead(turnoverApi.getActivity, { params: { tenancyId } });
  const { building } = useMembership();
  const open = useOpenPath();
  const shelves = useCan('documents.manage');
  return (
    <QueryView query={query}>
      {({ balanceCents, hasSchedule, requests, parcels }) => (
        <>
          {balanceCents !== null && (
            <Card padded={false}>
              <Row
                icon={Receipt}
                tone={balanceCents > 0 ? 'warning' : 'accent'}
                title={t(balanceCents < 0 ? 'portfolio.tenancy.inCredit' : 'portfolio.tenancy.balance', {
                  amount: formatMoney(Math.abs(balanceCents), building),
                })}
                subtitle={t(`portfolio.tenancy.${hasSchedule || lastDay ? 'openLedger' : 'noSchedule'}`)}
                onPress={() => open(`books/ledgers/${tenancyId}`)}
              />
            </Card>
          )}
          {requests && (
            <Listed
              title={t('portfolio.tenancy.requests')}
              empty={t('portfolio.tenancy.noRequests')}
              rows={requests.map((request) => (
                <RequestRow
                  key={request.id}
                  request={request}
                  onPress={() => open(`maintenance/${request.id}`)}
                />
              ))}
            />
          )}
          {parcels && (
            <Listed
              title={t('packages.title')}
              empty={t('packages.empty.waiting')}
              rows={parcels.map(({ id, carrier, location }) => (
                <Row
                  key={id}
                  icon={Package}
                  title={carrier}
                  subtitle={location}
                  onPress={() => open(`package-desk/${id}`)}
                />
              ))}
            />
          )}
          {shelves && <TenancyDocuments tenancyId={tenancyId} />}
        </>
      )}
    </QueryView>
  );
}
