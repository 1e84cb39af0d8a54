import type { BodyOf } from '@resident/domain/core/endpoint';
import { adminApi } from '@resident/domain/features/portfolio/admin-contract';
import type { Building } from '@resident/domain/features/portfolio/contract';
import { type ReactNode, useState } from 'react';
import { ActionButton } from '../../../core/ActionButton';
import { Submit } from '../../../core/Submit';
import { useAction } from '../../../core/useAction';
import { useForm } from '../../../core/useForm';
import { Card } from '../../../ui/Card';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { t } from '../../../ui/translate';
import { TextField } from '../../../ui/TextField';
import { Toggle } from '../../../ui/Toggle';
import { othersEmail } from '../keyboards';

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

function optional(
  name: 'address' | 'officeEmail' | 'officePhone' | 'officeHours' | 'emergencyPhone',
): string {
  return t('common.optional', { label: t(`portfolio.admin.${name}`) });
}

interface Props {
  /** Left out for a new building. */
  building?: Building;
  onDone: (saved: Building) => void;
}

export function BuildingForm({ building, onDone }: Props): ReactNode {
  const create = useAction(adminApi.createBuilding);
  const save = useAction(adminApi.saveBuilding);
  const schema = adminApi.createBuilding.body;
  const params = { buildingId: building?.id };
  const [unconfirmed, setUnconfirmed] = useState<BodyOf<typeof adminApi.createBuilding>>();
  const form = useForm({
    schema,
    initial: {
      name: building?.name ?? '',
      address: building?.address ?? '',
      timezone: building?.timezone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone,
      currency: schema.shape.currency.parse(building?.currency),
      locale: schema.shape.locale.parse(building?.locale),
      hasAmenities: schema.shape.hasAmenities.parse(building?.hasAmenities),
      officeEmail: building?.officeEmail ?? '',
      officePhone: building?.officePhone ?? '',
      officeHours: building?.officeHours ?? '',
      emergencyPhone: building?.emergencyPhone ?? '',
    },
    draft: `building-${building?.id ?? 'new'}`,
    async submit(body) {
      if (building?.hasAmenities && !body.hasAmenities) setUnconfirmed(body);
      else onDone(await (building ? save.run({ params, body }) : create.run({ body })));
    },
  });

  return (
    <>
      <Card>
        <TextField label={t('portfolio.admin.name')} autoCapitalize="words" {...form.field('name')} />
        <TextField label={optional('address')} autoCapitalize="words" {...form.field('address')} />
        <Toggle label={t('portfolio.admin.hasAmenities')} {...form.field('hasAmenities')} />
      </Card>
      <Card>
        <TextField
          label={t('portfolio.admin.timezone')}
          hint={t('portfolio.admin.timezoneHint')}
          {...verbatim}
          {...form.field('timezone')}
        />
        <TextField label={t('portfolio.admin.currency')} {...verbatim} {...form.field('currency')} />
        <TextField
          label={t('portfolio.admin.locale')}
          hint={t('portfolio.admin.localeHint')}
          {...verbatim}
          {...form.field('locale')}
        />
      </Card>
      <Card>
        <TextField label={optional('officeEmail')} {...othersEmail} {...form.field('officeEmail')} />
        <TextField label={optional('officePhone')} inputMode="tel" {...form.field('officePhone')} />
        <TextField label={optional('officeHours')} multiline {...form.field('officeHours')} />
        <TextField
          label={optional('emergencyPhone')}
          hint={t('portfolio.admin.emergencyHint')}
          inputMode="tel"
          {...form.field('emergencyPhone')}
        />
      </Card>
      <Submit form={form} label={t(building ? 'common.save' : 'portfolio.admin.create')} />
      <Sheet
        open={unconfirmed !== undefined}
        title={t('amenities.switchOff.title')}
        onClose={() => setUnconfirmed(undefined)}
      >
        <Text>{t('amenities.switchOff.hint')}</Text>
        <ActionButton
          kind="danger"
          label={t('amenities.switchOff.action')}
          endpoint={adminApi.saveBuilding}
          params={params}
          body={unconfirmed}
          onDone={(saved) => {
            setUnconfirmed(undefined);
            onDone(saved);
          }}
        />
      </Sheet>
    </>
  );
}
