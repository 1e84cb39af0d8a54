import { portfolioApi, type UnitSummary } from '@resident/domain/features/portfolio/contract';
import { type ReactNode, useState } from 'react';
import { QueryView } from '../../core/QueryView';
import { useList } from '../../core/reads';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';
import { joined } from '../../ui/joined';
import { t } from '../../ui/translate';

export { SetupCard } from './staff/SetupCard';

export interface Place {
  unitId: string;
  tenancyId: string | null;
  title: string;
  subtitle: string;
}

interface Props {
  label: string;
  value: Place | null;
  onChange: (value: Place | null) => void;
  error?: string;
}

/** One choice for each household, so that around a turnover staff say which one they mean. */
function choicesOf({ id: unitId, label, households }: UnitSummary): Place[] {
  const title = t('portfolio.unit', { label });
  if (households.length === 0) return [{ unitId, tenancyId: null, title, subtitle: t('portfolio.vacant') }];
  return households.map(({ tenancyId, names, phase }) => ({
    unitId,
    tenancyId,
    title,
    subtitle: joined(names.join(', '), t(`portfolio.phase.${phase}`)),
  }));
}

export function HouseholdPicker({ label, value, onChange, error }: Props): ReactNode {
  const [search, setSearch] = useState('');
  const units = useList(portfolioApi.listUnits, { query: { search, limit: 6 } }, { enabled: search !== '' });
  const choices = search === '' ? [] : (units.data ?? []).flatMap(choicesOf);

  if (value) {
    const change = <Button kind="quiet" label={t('portfolio.change')} onPress={() => onChange(null)} />;
    return (
      <Card padded={false}>
        <Row title={value.title} subtitle={value.subtitle} trailing={change} />
      </Card>
    );
  }
  return (
    <Stack>
      <TextField
        label={label}
        placeholder={t('portfolio.search')}
        value={search}
        onChange={setSearch}
        error={error}
      />
      {search !== '' && (
        <QueryView query={units}>
          {() => (
            <Card padded={false}>
              {choices.length === 0 && <Row title={t('portfolio.noMatches')} />}
              {choices.map((place) => (
                <Row
                  key={place.tenancyId ?? place.unitId}
                  title={place.title}
                  subtitle={place.subtitle}
                  onPress={() => onChange(place)}
                />
              ))}
            </Card>
          )}
        </QueryView>
      )}
    </Stack>
  );
}
