import { maintenanceApi, type RequestDetail } from '@resident/domain/features/maintenance/contract';
import { isOpen, nextStatuses, type RequestStatus } from '@resident/domain/features/maintenance/rules';
import { type ReactNode, useState } from 'react';
import { ActionButton } from '../../../core/ActionButton';
import { useStanding } from '../../../core/membership';
import { Submit } from '../../../core/Submit';
import { useAction } from '../../../core/useAction';
import { useForm } from '../../../core/useForm';
import { Button } from '../../../ui/Button';
import { Column } from '../../../ui/Column';
import { Sheet } from '../../../ui/Sheet';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { t } from '../../../ui/translate';
import { TextField } from '../../../ui/TextField';
import { space } from '../../../ui/theme';

/** Starting work is one tap. Stopping it offers a word to the household first. */
export function StatusActions({ request }: { request: RequestDetail }): ReactNode {
  const [asking, setAsking] = useState<RequestStatus>();
  const steps = nextStatuses(request.status, useStanding());
  const close = (): void => setAsking(undefined);
  if (steps.length === 0 && !asking) return null;

  return (
    <Stack row wrap gap={space.sm}>
      {steps.map((status, index) => (
        <Column key={status} least={100}>
          {status === 'in_progress' ? (
            <ActionButton
              label={t(
                request.status === 'on_hold' ? 'maintenance.work.resume' : 'maintenance.work.in_progress',
              )}
              endpoint={maintenanceApi.setStatus}
              params={{ requestId: request.id }}
              body={{ status }}
            />
          ) : (
            <Button
              kind={index === 0 ? 'primary' : 'secondary'}
              label={t(`maintenance.work.${status}`)}
              onPress={() => setAsking(status)}
            />
          )}
        </Column>
      ))}
      {asking && (
        <Sheet open title={t(`maintenance.work.${asking}`)} onClose={close}>
          <StatusForm requestId={request.id} status={asking} onDone={close} />
        </Sheet>
      )}
    </Stack>
  );
}

function StatusForm(props: { requestId: string; status: RequestStatus; onDone: () => void }): ReactNode {
  const { requestId, status, onDone } = props;
  const setStatus = useAction(maintenanceApi.setStatus);
  const form = useForm({
    schema: maintenanceApi.setStatus.body,
    initial: { status, text: '' },
    draft: `${status}:${requestId}`,
    submit: (body) => setStatus.run({ params: { requestId }, body }).then(onDone),
  });
  const label = t('common.optional', { label: t('maintenance.work.message') });
  return (
    <>
      {!isOpen(status) && <Text>{t('maintenance.work.final')}</Text>}
      <TextField multiline label={label} {...form.field('text')} />
      {/* No input holds the status, so a refusal of it shows by the button. */}
      <Submit
        form={{ ...form, error: form.error ?? form.field('status').error }}
        label={t(`maintenance.work.${status}`)}
      />
    </>
  );
}
