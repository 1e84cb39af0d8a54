import { Refusal } from '@resident/domain/core/refusal';
import { validate } from '@resident/domain/core/validation';
import { adminApi, unitPlan } from '@resident/domain/features/portfolio/admin-contract';
import { unitsOfPlan } from '@resident/domain/features/portfolio/rules';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import type { ReactNode } from 'react';
import { Submit } from '../../../core/Submit';
import { useAction } from '../../../core/useAction';
import { useForm } from '../../../core/useForm';
import { Banner } from '../../../ui/Banner';
import { NumberField } from '../../../ui/NumberField';
import { Stack } from '../../../ui/Stack';
import { t } from '../../../ui/translate';
import { TextField } from '../../../ui/TextField';
import { space } from '../../../ui/theme';
import { toast } from '../../../ui/toast';

/** Nothing while the plan is unfinished: sending the form is what names its faults. */
function previewOf(plan: unknown): string | undefined {
  try {
    const labels = unitsOfPlan(validate(unitPlan, plan)).map(({ label }) => label);
    return t('portfolio.admin.preview', {
      count: labels.length,
      first: labels[0] ?? '',
      last: labels.at(-1) ?? '',
    });
  } catch (error) {
    if (error instanceof Refusal) return undefined;
    throw error;
  }
}

export function UnitsForm({ buildingId, onDone }: { buildingId: string; onDone: () => void }): ReactNode {
  const add = useAction(adminApi.addUnits);
  const form = useForm({
    schema: unitPlan,
    initial: { firstFloor: 1, lastFloor: 1, doors: '' },
    draft: `units-${buildingId}`,
    async submit(plan) {
      const { added, skipped } = await add.run({
        params: { buildingId },
        body: { units: unitsOfPlan(plan) },
      });
      const outcome = skipped.length === 0 ? 'unitsAdded' : 'unitsAddedSome';
      toast(t(`portfolio.admin.${outcome}`, { added, skipped: skipped.length }));
      onDone();
    },
  });
  const preview = previewOf(form.values);
  return (
    <Stack gap={space.lg}>
      <Stack row align="flex-start">
        <Stack grow>
          <NumberField label={t('portfolio.admin.firstFloor')} {...form.field('firstFloor')} />
        </Stack>
        <Stack grow>
          <NumberField label={t('portfolio.admin.lastFloor')} {...form.field('lastFloor')} />
        </Stack>
      </Stack>
      <TextField
        label={t('portfolio.admin.doors')}
        hint={t('portfolio.admin.doorsHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.field('doors')}
      />
      {preview !== undefined && <Banner tone="accent" icon={DoorClosed} message={preview} />}
      <Submit form={form} label={t('portfolio.admin.addUnits')} />
    </Stack>
  );
}
