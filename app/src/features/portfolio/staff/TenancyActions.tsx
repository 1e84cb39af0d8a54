import { addDays, dateIn } from '@resident/domain/core/calendar';
import type { Tenancy } from '@resident/domain/features/portfolio/contract';
import { turnoverApi } from '@resident/domain/features/portfolio/turnover-contract';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { FormButton } from '../../../core/FormButton';
import { useMembership, useNow } from '../../../core/membership';
import { useAction } from '../../../core/useAction';
import { Banner } from '../../../ui/Banner';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { space } from '../../../ui/theme';
import { toast } from '../../../ui/toast';
import { t } from '../../../ui/translate';
import { HouseholdPicker, type Place } from '../surface';
import { InviteForm } from './InviteForm';
import { MoveOutEffects } from './MoveOutEffects';
import { MoveOutForm } from './MoveOutForm';
import { TenancyForm } from './TenancyForm';

function TransferForm({ tenancyId, onDone }: { tenancyId: string; onDone: () => void }): ReactNode {
  const [place, setPlace] = useState<Place | null>(null);
  const transfer = useAction(turnoverApi.transfer);
  return (
    <TenancyForm
      initial={{ startsOn: dateIn(useMembership().building.timezone, useNow()), leaseEndsOn: null }}
      label={t('portfolio.transfer.submit')}
      blocked={place ? undefined : t('portfolio.transfer.chooseUnit')}
      effects={(startsOn) =>
        place && <MoveOutEffects isTransfer tenancyId={tenancyId} lastDay={addDays(startsOn, -1)} />
      }
      submit={async (dates) => {
        await transfer.run({ params: { tenancyId }, body: { ...dates, unitId: place?.unitId ?? '' } });
        toast(t('portfolio.transfer.done'));
        onDone();
      }}
    >
      <Text>{t('portfolio.transfer.hint')}</Text>
      <HouseholdPicker label={t('portfolio.transfer.unit')} value={place} onChange={setPlace} />
      {place?.tenancyId && place.tenancyId !== tenancyId && (
        <Banner tone="warning" message={t('portfolio.transfer.occupied')} />
      )}
    </TenancyForm>
  );
}

export function TenancyActions({ tenancy }: { tenancy: Tenancy }): ReactNode {
  const { id: tenancyId, phase, lastDay, members, invites } = tenancy;
  const save = useAction(turnoverApi.saveTenancy);
  const ended = phase === 'ended';
  const actions = {
    invite: !ended && (
      <FormButton
        kind={members.length + invites.length === 0 ? 'primary' : 'secondary'}
        icon={UserPlus}
        label={t('portfolio.invite.add')}
      >
        {(close) => <InviteForm tenancyId={tenancyId} onDone={close} />}
      </FormButton>
    ),
    dates: !ended && (
      <FormButton label={t('portfolio.tenancy.edit')}>
        {(close) => (
          <TenancyForm
            initial={tenancy}
            label={t('common.save')}
            submit={(body) => save.run({ params: { tenancyId }, body }).then(close)}
          />
        )}
      </FormButton>
    ),
    moveOut: (
      <FormButton label={t(`portfolio.moveOut.${ended ? 'correct' : lastDay ? 'change' : 'schedule'}`)}>
        {(close) => <MoveOutForm tenancy={tenancy} onDone={close} />}
      </FormButton>
    ),
    transfer: !ended && lastDay === null && (
      <FormButton label={t('portfolio.transfer.title')}>
        {(close) => <TransferForm tenancyId={tenancyId} onDone={close} />}
      </FormButton>
    ),
  };
  return (
    <Stack row wrap gap={space.sm} style={{ padding: space.lg }}>
      {Object.entries(actions).map(
        ([name, action]) =>
          action && (
            <View key={name} style={{ flexGrow: 1, flexShrink: 1, minWidth: '40%' }}>
              {action}
            </View>
          ),
      )}
    </Stack>
  );
}
