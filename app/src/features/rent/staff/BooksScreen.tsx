import { exportKinds } from '@resident/domain/features/rent/books-contract';
import { rentApi } from '@resident/domain/features/rent/contract';
import { periodOf } from '@resident/domain/features/rent/schedule-rules';
import { periodName } from '@resident/domain/features/rent/describe';
import Receipt from 'lucide-react-native/icons/receipt';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { DownloadButton } from '../../../core/files/DownloadButton';
import { FormButton } from '../../../core/FormButton';
import { useLocale } from '../../../core/membership';
import { type ScreenProps, useOpenPath } from '../../../core/navigation';
import { useRead } from '../../../core/reads';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Filters } from '../../../ui/Filters';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { SearchField } from '../../../ui/SearchField';
import { SplitView } from '../../../ui/SplitView';
import { space } from '../../../ui/theme';
import { t } from '../../../ui/translate';
import { useLayout } from '../../../ui/useLayout';
import { useToday } from './fields';
import { Figures } from './Figures';
import { LedgerView } from './LedgerView';
import { Arrears, Charges, Households } from './lists';

const views = ['ledgers', 'arrears', 'open', 'overpaid'] as const;

function ExportButton({ period }: { period: string }): ReactNode {
  const month = periodName(period, useLocale());
  const today = useToday();
  return (
    <FormButton label={t('rent.books.export')}>
      {() =>
        exportKinds.map((kind) => (
          <DownloadButton
            key={kind}
            label={t(`rent.books.exportOf.${kind}`, { month })}
            endpoint={rentApi.exportBooks}
            query={{ kind, period }}
            fileName={`${t(`rent.exports.${kind}`)} ${kind === 'arrears' ? today : period}.csv`}
            action="save"
          />
        ))
      }
    </FormButton>
  );
}

/** The list, the month and the chosen household are in the address, so a reload or a shared link keeps them. */
export function BooksScreen({ route: { params = {} }, navigation }: ScreenProps<'Books'>): ReactNode {
  const { split } = useLayout();
  const openPath = useOpenPath();
  const { search = '', tenancyId: chosenId } = params;
  const view = views.find((each) => each === params.view) ?? 'ledgers';
  const thisMonth = periodOf(useToday());
  const period = rentApi.collection.query.safeParse(params).data?.period ?? thisMonth;
  const figures = useRead(rentApi.collection, { query: { period } }).data;
  const overpaid = figures?.overpaidCharges ?? 0;

  const openCharge = (chargeId: string): void => navigation.navigate('Charge', { chargeId });
  function openLedger(tenancyId: string): void {
    if (split) navigation.setParams({ tenancyId });
    else navigation.navigate('Ledger', { tenancyId });
  }

  const list = (
    <>
      {view === 'ledgers' && (
        <>
          <SearchField
            label={t('rent.books.search')}
            value={search}
            onChange={(typed) => navigation.setParams({ search: typed })}
          />
          <Households search={search} chosenId={chosenId} onOpen={openLedger} />
        </>
      )}
      {view === 'arrears' && <Arrears chosenId={chosenId} onOpen={openLedger} />}
      {(view === 'open' || view === 'overpaid') && <Charges key={view} show={view} onOpen={openCharge} />}
    </>
  );
  const detail =
    chosenId === undefined ? (
      <Card style={{ flex: 1, marginBottom: space.lg }}>
        <Notice icon={Receipt} title={t('rent.books.choose')} />
      </Card>
    ) : (
      <ScrollView key={chosenId} contentContainerStyle={{ gap: space.md, paddingBottom: space.lg }}>
        <LedgerView tenancyId={chosenId} onOpen={openCharge} />
      </ScrollView>
    );

  return (
    <Screen
      title={t('rent.title')}
      width={split ? 'full' : 'reading'}
      scroll={false}
      actions={
        <>
          <Button
            kind="secondary"
            label={t('rent.books.import')}
            onPress={() => openPath('import?kind=charges')}
          />
          <ExportButton period={period} />
        </>
      }
      banner={
        <>
          <Figures
            period={period}
            figures={figures}
            onPeriod={(next) => navigation.setParams({ period: next })}
          />
          <Filters
            label={t('rent.show')}
            options={views
              .filter((each) => each !== 'overpaid' || overpaid > 0 || view === each)
              .map((value) => ({
                value,
                label: t(`rent.books.view.${value}`),
                count: value === 'overpaid' ? overpaid : undefined,
              }))}
            value={view}
            onChange={(next) => navigation.setParams({ view: next })}
          />
        </>
      }
    >
      {split && (view === 'ledgers' || view === 'arrears') ? <SplitView list={list} detail={detail} /> : list}
    </Screen>
  );
}
