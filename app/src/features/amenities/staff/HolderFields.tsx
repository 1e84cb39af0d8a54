import { portfolioApi } from '@resident/domain/features/portfolio/contract';
import type { ReactNode } from 'react';
import { useRead } from '../../../core/reads';
import { Choice } from '../../../ui/Choice';
import { t } from '../../../ui/translate';
import { HouseholdPicker, type Place } from '../../portfolio/surface';

export interface Holder {
  place: Place | null;
  /** Null for the household as a whole. */
  residentId: string | null;
}

export function HolderFields({
  value,
  onChange,
}: {
  value: Holder;
  onChange: (value: Holder) => void;
}): ReactNode {
  const { place, residentId } = value;
  const unit = useRead(
    portfolioApi.getUnit,
    { params: { unitId: place?.unitId } },
    { enabled: place !== null },
  );
  const members = unit.data?.tenancies.find(({ id }) => id === place?.tenancyId)?.members ?? [];
  return (
    <>
      <HouseholdPicker
        label={t('amenities.confirm.home')}
        value={place}
        onChange={(next) => onChange({ place: next, residentId: null })}
      />
      {members.length > 0 && (
        <Choice
          label={t('amenities.confirm.who')}
          options={[
            { value: '', label: t('amenities.confirm.household') },
            ...members.map(({ id, name, email }) => ({ value: id, label: name || email })),
          ]}
          value={residentId ?? ''}
          onChange={(id) => onChange({ place, residentId: id || null })}
        />
      )}
    </>
  );
}
