import { portfolioApi } from '@resident/domain/features/portfolio/contract';
import type { ChosenUnit } from '@resident/domain/features/updates/contract';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { QueryView } from '../../../core/QueryView';
import { useList } from '../../../core/reads';
import { Card } from '../../../ui/Card';
import type { FieldProps } from '../../../ui/field';
import { Row } from '../../../ui/Row';
import { Stack } from '../../../ui/Stack';
import { TextField } from '../../../ui/TextField';
import { t } from '../../../ui/translate';
import { ManyChoices } from './ManyChoices';

export function UnitsField({ label, value, onChange, error }: FieldProps<ChosenUnit[]>): ReactNode {
  const [search, setSearch] = useState('');
  const chosen = value ?? [];
  const chosenIds = chosen.map(({ id }) => id);
  const units = useList(portfolioApi.listUnits, { query: { search, limit: 10 } }, { enabled: search !== '' });
  const matches = (units.data ?? []).filter(({ id }) => !chosenIds.includes(id));

  return (
    <Stack>
      <TextField
        label={label}
        placeholder={t('updates.form.unitSearch')}
        value={search}
        onChange={setSearch}
        error={error}
        maxLength={80}
      />
      {search !== '' && (
        <QueryView query={units}>
          {() => (
            <Card padded={false}>
              {matches.length === 0 && <Row title={t('updates.form.noUnits')} />}
              {matches.map(({ id, label, households }) => {
                const present = households.find(({ phase }) => phase === 'current');
                return (
                  <Row
                    key={id}
                    icon={Plus}
                    title={t('updates.staff.units', { count: 1, list: label })}
                    subtitle={present ? present.names.join(', ') : t('updates.form.vacant')}
                    onPress={() => {
                      onChange([...chosen, { id, label, occupied: present !== undefined }]);
                      setSearch('');
                    }}
                  />
                );
              })}
            </Card>
          )}
        </QueryView>
      )}
      {chosen.length > 0 && (
        <ManyChoices
          label={t('updates.form.chosenUnits')}
          hint={t('updates.form.chosenUnitsHint')}
          options={chosen.map((unit) => ({ value: unit.id, label: unit.label }))}
          value={chosenIds}
          onChange={(kept) => onChange(chosen.filter(({ id }) => kept.includes(id)))}
        />
      )}
    </Stack>
  );
}
