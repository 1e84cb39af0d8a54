import { moveInApi } from '@resident/domain/features/move-in/contract';
import { type ReactNode, useState } from 'react';
import { ActionButton } from '../../../core/ActionButton';
import { Submit } from '../../../core/Submit';
import { useAction } from '../../../core/useAction';
import { useForm } from '../../../core/useForm';
import { Button } from '../../../ui/Button';
import { Column } from '../../../ui/Column';
import { Sheet } from '../../../ui/Sheet';
import { Stack } from '../../../ui/Stack';
import { TextField } from '../../../ui/TextField';
import { space } from '../../../ui/theme';
import { t } from '../../../ui/translate';

export function ReviewActions({ submissionId }: { submissionId: string }): ReactNode {
  const params = { submissionId };
  const [rejecting, setRejecting] = useState(false);
  const close = (): void => setRejecting(false);
  const reject = useAction(moveInApi.reject);
  const form = useForm({
    schema: moveInApi.reject.body,
    initial: { reason: '' },
    submit: (body) => reject.run({ params, body }).then(close),
  });
  return (
    <Stack row wrap gap={space.sm}>
      <Column least={110}>
        <ActionButton label={t('moveIn.queue.approve')} endpoint={moveInApi.approve} params={params} />
      </Column>
      <Column least={110}>
        <Button kind="secondary" label={t('moveIn.queue.reject')} onPress={() => setRejecting(true)} />
        <Sheet open={rejecting} title={t('moveIn.queue.rejectTitle')} onClose={close}>
          <TextField
            multiline
            label={t('moveIn.queue.reason')}
            hint={t('moveIn.queue.reasonHint')}
            {...form.field('reason')}
          />
          <Submit form={form} label={t('moveIn.queue.sendBack')} />
        </Sheet>
      </Column>
    </Stack>
  );
}
