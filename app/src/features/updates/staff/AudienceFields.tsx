import { updatesApi } from '@resident/domain/features/updates/contract';
import { audiences } from '@resident/domain/features/updates/rules';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { QueryView } from '../../../core/QueryView';
import { useRead } from '../../../core/reads';
import type { Form } from '../../../core/useForm';
import { Banner } from '../../../ui/Banner';
import { Choice } from '../../../ui/Choice';
import { t } from '../../../ui/translate';
import { type Draft, homesReached } from './draft';
import { ManyChoices } from './ManyChoices';
import { UnitsField } from './UnitsField';

export function AudienceFields({ form, isNew }: { form: Form<Draft>; isNew: boolean }): ReactNode {
  const query = useRead(updatesApi.reach);
  const { audience } = form.values;
  return (
    <>
      <Choice
        label={t('updates.form.audience')}
        options={audiences.map((value) => ({ value, label: t(`updates.audience.${value}`) }))}
        {...form.field('audience')}
      />
      {audience === 'units' && <UnitsField label={t('updates.form.units')} {...form.field('unitIds')} />}
      {audience !== null && (
        <QueryView query={query}>
          {(reach) => {
            const count = homesReached(form.values, reach);
            return (
              <>
                {audience === 'floors' && (
                  <ManyChoices
                    label={t('updates.form.floors')}
                    options={reach.floors.map(({ floor }) => ({
                      value: floor,
                      label: String(floor),
                      name: t('updates.form.floor', { floor }),
                    }))}
                    {...form.field('floors')}
                  />
                )}
                {audience === 'building' && isNew && reach.otherBuildings.length > 0 && (
                  <ManyChoices
                    label={t('updates.form.otherBuildings')}
                    hint={t('updates.form.otherBuildingsHint')}
                    options={reach.otherBuildings.map(({ id, name }) => ({ value: id, label: name }))}
                    {...form.field('otherBuildingIds')}
                  />
                )}
                <Banner
                  tone={count === 0 ? 'warning' : 'accent'}
                  icon={Users}
                  message={t('updates.form.reach', { count })}
                />
              </>
            );
          }}
        </QueryView>
      )}
    </>
  );
}
