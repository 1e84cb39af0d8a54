import { Refusal } from '@resident/domain/core/refusal';
import { type ChecklistStep, moveInApi } from '@resident/domain/features/move-in/contract';
import type { ReactNode } from 'react';
import { AttachmentsField } from '../../core/files/AttachmentsField';
import { useUploads } from '../../core/files/useUploads';
import { Submit } from '../../core/Submit';
import { useAction } from '../../core/useAction';
import { useForm } from '../../core/useForm';
import { TextField } from '../../ui/TextField';
import { toast } from '../../ui/toast';
import { Toggle } from '../../ui/Toggle';
import { t } from '../../ui/translate';

export function AnswerForm({ step, onDone }: { step: ChecklistStep; onDone: () => void }): ReactNode {
  const { id: stepId, type, version } = step;
  const submit = useAction(moveInApi.submit);
  const form = useForm({
    schema: moveInApi.submit.body,
    draft: type === 'acknowledge' ? undefined : `move-in:${stepId}`,
    initial: { value: step.value ?? '', fileKeys: [] as string[], agreed: false },
    async submit({ value }): Promise<void> {
      const [fileKey] = form.values.fileKeys;
      if (type === 'upload' && fileKey === undefined)
        throw new Refusal(400, 'errors.file_missing', { field: 'fileKeys' });
      await submit.run({
        params: { stepId },
        body: type === 'acknowledge' ? { version } : { value, fileKey },
      });
      toast(t('moveIn.step.sent'));
      onDone();
    },
  });
  const uploads = useUploads(form.field('fileKeys'), 1, 'attachments');
  const unticked = type === 'acknowledge' && !form.values.agreed;

  return (
    <>
      {type === 'acknowledge' && <Toggle label={t('moveIn.step.agree')} {...form.field('agreed')} />}
      {type === 'info' && <TextField multiline label={t('moveIn.step.answer')} {...form.field('value')} />}
      {type === 'upload' && (
        <AttachmentsField
          label={t('moveIn.step.document')}
          hint={t('moveIn.step.documentHint')}
          uploads={uploads}
        />
      )}
      <Submit
        form={form}
        label={t('moveIn.step.submit')}
        blocked={unticked ? t('moveIn.step.agreeFirst') : uploads.blocked}
      />
    </>
  );
}
