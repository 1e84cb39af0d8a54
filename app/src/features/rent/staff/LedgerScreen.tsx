import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../core/navigation';
import { Screen } from '../../../ui/Screen';
import { t } from '../../../ui/translate';
import { LedgerView } from './LedgerView';

export function LedgerScreen({ route: { params }, navigation }: ScreenProps<'Ledger'>): ReactNode {
  return (
    <Screen title={t('rent.ledger.title')} onBack={() => navigation.goBack()}>
      <LedgerView
        key={params.tenancyId}
        tenancyId={params.tenancyId}
        onOpen={(chargeId) => navigation.navigate('Charge', { chargeId })}
      />
    </Screen>
  );
}
