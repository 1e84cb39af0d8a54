import { maintenanceApi, type RequestDetail } from '@resident/domain/features/maintenance/contract';
import { canRate, nextStatuses } from '@resident/domain/features/maintenance/rules';
import type { ReactNode } from 'react';
import { ActionButton } from '../../core/ActionButton';
import { useStanding } from '../../core/membership';
import { Submit } from '../../core/Submit';
import { useAction } from '../../core/useAction';
import { useForm } from '../../core/useForm';
import { Stars } from '../../ui/Stars';
import { t } from '../../ui/translate';

export function ResidentActions({ request }: { request: RequestDetail }): ReactNode {
  const standing = useStanding();
  if (canRate(request)) return <RatingForm requestId={request.id} />;
  if (!nextStatuses(request.status, standing).includes('cancelled')) return null;
  return (
    <ActionButton
      kind="secondary"
      label={t('maintenance.detail.cancel')}
      endpoint={maintenanceApi.cancel}
      params={{ requestId: request.id }}
      confirm={{
        title: t('maintenance.detail.cancelTitle'),
        hint: t('maintenance.detail.cancelHint'),
        cancel: t('maintenance.detail.keep'),
      }}
    />
  );
}

function RatingForm({ requestId }: { requestId: string }): ReactNode {
  const rate = useAction(maintenanceApi.rate);
  const form = useForm({
    schema: maintenanceApi.rate.body,
    initial: { rating: null as number | null },
    submit: (body) => rate.run({ params: { requestId }, body }),
  });
  return (
    <>
      <Stars label={t('maintenance.detail.rateTitle')} {...form.field('rating')} />
      <Submit form={form} label={t('maintenance.detail.sendRating')} />
    </>
  );
}
