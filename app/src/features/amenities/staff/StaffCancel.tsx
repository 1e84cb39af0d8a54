import { amenitiesApi } from '@resident/domain/features/amenities/contract';
import { type ReactNode, useState } from 'react';
import { Submit } from '../../../core/Submit';
import { useAction } from '../../../core/useAction';
import { useForm } from '../../../core/useForm';
import { Button } from '../../../ui/Button';
import { Sheet } from '../../../ui/Sheet';
import { TextField } from '../../../ui/TextField';
import { t } from '../../../ui/translate';

export function StaffCancel({ bookingId }: { bookingId: string }): ReactNode {
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  const cancel = useAction(amenitiesApi.cancel);
  const form = useForm({
    schema: amenitiesApi.cancel.body,
    initial: { reason: '' },
    submit: (body) => cancel.run({ params: { bookingId }, body }).then(close),
  });
  return (
    <>
      <Button kind="secondary" label={t('amenities.bookings.cancel')} onPress={() => setAsking(true)} />
      <Sheet open={asking} title={t('amenities.bookings.cancelTitle')} onClose={close}>
        <TextField
          label={t('amenities.bookings.why')}
          hint={t('amenities.bookings.whyHint')}
          {...form.field('reason')}
        />
        <Submit form={form} label={t('amenities.bookings.cancel')} />
        <Button kind="secondary" label={t('amenities.bookings.keep')} onPress={close} />
      </Sheet>
    </>
  );
}
