import type { UnitDetail } from '@resident/domain/features/portfolio/contract';
import { turnoverApi } from '@resident/domain/features/portfolio/turnover-contract';
import type { ReactNode } from 'react';
import { ActionButton } from '../../../core/ActionButton';
import { FormButton } from '../../../core/FormButton';
import { useCan } from '../../../core/membership';
import { Submit } from '../../../core/Submit';
import { useAction } from '../../../core/useAction';
import { useForm } from '../../../core/useForm';
import { NumberField } from '../../../ui/NumberField';
import { Stack } from '../../../ui/Stack';
import { TextField } from '../../../ui/TextField';
import { space } from '../../../ui/theme';
import { t } from '../../../ui/translate';

function UnitForm({ unit, onDone }: { unit: UnitDetail; onDone: () => void }): ReactNode {
  const params = { unitId: unit.id };
  const save = useAction(turnoverApi.saveUnit);
  const form = useForm({
    schema: turnoverApi.saveUnit.body,
    initial: { label: unit.label, floor: unit.floor },
    submit: (body) => save.run({ params, body }).then(onDone),
  });
  return (
    <Stack gap={space.lg}>
      <TextField label={t('portfolio.editUnit.label')} autoCorrect={false} {...form.field('label')} />
      <NumberField label={t('portfolio.editUnit.floor')} {...form.field('floor')} />
      <Submit form={form} label={t('common.save')} />
      {!unit.isRetired && unit.tenancies.every(({ phase }) => phase === 'ended') && (
        <ActionButton
          kind="secondary"
          label={t('portfolio.editUnit.retire')}
          endpoint={turnoverApi.retireUnit}
          params={params}
          confirm={{ title: t('portfolio.editUnit.retireTitle'), hint: t('portfolio.editUnit.retiredHint') }}
          onDone={onDone}
        />
      )}
    </Stack>
  );
}

export function EditUnit({ unit }: { unit: UnitDetail }): ReactNode {
  if (!useCan('tenancies.manage')) return null;
  return (
    <FormButton kind="quiet" label={t('portfolio.editUnit.title')}>
      {(close) => <UnitForm unit={unit} onDone={close} />}
    </FormButton>
  );
}
