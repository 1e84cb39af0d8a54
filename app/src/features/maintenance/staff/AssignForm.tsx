import { maintenanceApi, type RequestDetail } from '@resident/domain/features/maintenance/contract';
import type { ReactNode } from 'react';
import { QueryView } from '../../../core/QueryView';
import { useRead } from '../../../core/reads';
import { Submit } from '../../../core/Submit';
import { useAction } from '../../../core/useAction';
import { useForm } from '../../../core/useForm';
import { Choice } from '../../../ui/Choice';
import { t } from '../../../ui/translate';

const nobody = 'nobody';

export function AssignForm({ request, onDone }: { request: RequestDetail; onDone: () => void }): ReactNode {
  const assignees = useRead(maintenanceApi.assignees);
  const assign = useAction(maintenanceApi.assign);
  const form = useForm({
    schema: maintenanceApi.assign.body,
    initial: { assigneeId: request.assigneeId },
    submit: (body) => assign.run({ params: { requestId: request.id }, body }).then(onDone),
  });
  const { value, onChange, error } = form.field('assigneeId');

  return (
    <QueryView query={assignees}>
      {({ items }) => (
        <>
          <Choice
            label={t('maintenance.work.assignTitle')}
            options={[
              ...items.map(({ id, name, role }) => ({
                value: id,
                label: name || t('maintenance.timeline.someone'),
                hint: t(`roles.${role}`),
              })),
              { value: nobody, label: t('maintenance.work.nobody') },
            ]}
            value={value ?? nobody}
            onChange={(chosen) => onChange(chosen === nobody ? null : chosen)}
            error={error}
          />
          <Submit form={form} label={t('common.save')} />
        </>
      )}
    </QueryView>
  );
}
