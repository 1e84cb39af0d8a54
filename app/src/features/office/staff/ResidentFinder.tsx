import { officeApi } from '@resident/domain/features/office/contract';
import { type ReactNode, useState } from 'react';
import { QueryView } from '../../../core/QueryView';
import { useRead } from '../../../core/reads';
import { useAction } from '../../../core/useAction';
import { Banner } from '../../../ui/Banner';
import { Card } from '../../../ui/Card';
import { Row } from '../../../ui/Row';
import { SearchField } from '../../../ui/SearchField';
import { t } from '../../../ui/translate';

/** For a sheet: finds a resident, and opens their conversation with the office. */
export function ResidentFinder({ onOpen }: { onOpen: (conversationId: string) => void }): ReactNode {
  const [search, setSearch] = useState('');
  const residents = useRead(officeApi.residents, { query: { search } });
  const { run, error } = useAction(officeApi.open);
  // The banner shows a failure.
  const choose = (residentId: string): void =>
    void run({ body: { residentId } }).then(
      ({ id }) => onOpen(id),
      () => undefined,
    );
  return (
    <>
      <SearchField label={t('office.findResident')} value={search} onChange={setSearch} />
      {error && <Banner tone="danger" message={error.message} />}
      <QueryView query={residents}>
        {({ items }) => (
          <Card padded={false}>
            {items.length === 0 && <Row title={t('office.noResident')} />}
            {items.map(({ id, name, unitLabel: label }) => (
              <Row
                key={id}
                title={name}
                subtitle={t('portfolio.unit', { label })}
                onPress={() => choose(id)}
              />
            ))}
          </Card>
        )}
      </QueryView>
    </>
  );
}
