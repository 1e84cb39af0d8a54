import { addDays, dateIn } from '@resident/domain/core/calendar';
import type { Tenancy } from '@resident/domain/features/portfolio/contract';
import { turnoverApi } from '@resident/domain/features/portfolio/turnover-contract';
import { hasBegun } from '@resident/domain/features/portfolio/turnover-rules';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { ActionButton } from '../../../core/ActionButton';
import { FormButton } from '../../../core/FormButton';
import { useMembership, useNow } from '../../../core/membership';
import { useOpenPath } from '../../../core/navigation';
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

interface TransferProps {
  tenancy: Tenancy;
  today: string;
  onDone: () => void;
}

function TransferForm({ tenancy, today, onDone }: TransferProps): ReactNode {
  const tenancyId = tenancy.id;
  const begun = hasBegun(tenancy, today);
  const open = useOpenPath();
  const [place, setPlace] = useState<Place | null>(null);
  const transfer = useAction(turnoverApi.transfer);
  return (
    <TenancyForm
      initial={begun ? { startsOn: today, leaseEndsOn: null } : tenancy}
      label={t('portfolio.transfer.submit')}
      blocked={place ? undefined : t('portfolio.transfer.chooseUnit')}
      effects={(startsOn) =>
        place && begun && <MoveOutEffects isTransfer tenancyId={tenancyId} lastDay={addDays(startsOn, -1)} />
      }
      submit={async (dates) => {
        const unitId = place?.unitId ?? '';
        await transfer.run({ params: { tenancyId }, body: { ...dates, unitId } });
        toast(t('portfolio.transfer.done'));
        onDone();
        open(`residents/${unitId}`);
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
  const today = dateIn(useMembership().building.timezone, useNow());
  const actions = {
    // Someone who joined the old home now would not go along to the new one.
    invite: !ended && !tenancy.transfersTo && (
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
    moveOut:
      lastDay === null && !hasBegun(tenancy, today) ? (
        <ActionButton
          kind="secondary"
          label={t('portfolio.tenancy.callOff')}
          endpoint={turnoverApi.endTenancy}
          params={{ tenancyId }}
          confirm={{
            title: t('portfolio.tenancy.callOffTitle'),
            hint: t('portfolio.tenancy.callOffHint'),
            cancel: t('common.back'),
          }}
        />
      ) : (
        <FormButton label={t(`portfolio.moveOut.${ended ? 'correct' : lastDay ? 'change' : 'schedule'}`)}>
          {(close) => <MoveOutForm tenancy={tenancy} onDone={close} />}
        </FormButton>
      ),
    transfer: !ended && lastDay === null && (
      <FormButton label={t('portfolio.transfer.title')}>
        {(close) => <TransferForm tenancy={tenancy} today={today} onDone={close} />}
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
