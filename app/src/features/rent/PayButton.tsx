import { rentApi } from '@resident/domain/features/rent/contract';
import { payRefusal } from '@resident/domain/features/rent/rules';
import type { Charge, OnlinePayment } from '@resident/domain/features/rent/shapes';
import type { ReactNode } from 'react';
import { ActionButton } from '../../core/ActionButton';
import { leaveFor } from '../../platform/browser';
import type { ButtonKind } from '../../ui/button-look';
import { toast } from '../../ui/toast';
import { t } from '../../ui/translate';

interface Props {
  charge: Charge;
  online: OnlinePayment;
  kind?: ButtonKind;
}

/** Absent where the server would refuse it. */
export function PayButton({ charge, online, kind }: Props): ReactNode {
  if (payRefusal({ ...charge, online })) return null;
  return (
    <ActionButton
      kind={kind}
      label={t(charge.pending === 'page' ? 'rent.resume' : 'rent.pay')}
      endpoint={rentApi.pay}
      params={{ chargeId: charge.id }}
      onDone={({ url }) => void leaveFor(url).catch(() => toast(t('rent.noBrowser')))}
    />
  );
}
