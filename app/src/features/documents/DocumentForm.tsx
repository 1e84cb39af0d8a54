import { Refusal } from '@resident/domain/core/refusal';
import { documentsApi } from '@resident/domain/features/documents/contract';
import type { ReactNode } from 'react';
import { AttachmentsField } from '../../core/files/AttachmentsField';
import { useUploads } from '../../core/files/useUploads';
import { Submit } from '../../core/Submit';
import { useAction } from '../../core/useAction';
import { useForm } from '../../core/useForm';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { space } from '../../ui/theme';
import { t } from '../../ui/translate';

export function DocumentForm({ tenancyId, onDone }: { tenancyId?: string; onDone: () => void }): ReactNode {
  const add = useAction(documentsApi.add);
  const form = useForm({
    schema: documentsApi.add.body.pick({ title: true }),
    initial: { title: '', fileKeys: [] as string[] },
    draft: `document-${tenancyId ?? 'building'}`,
    async submit({ title }): Promise<void> {
      const [fileKey] = form.values.fileKeys;
      if (fileKey === undefined) throw new Refusal(400, 'errors.file_missing', { field: 'fileKeys' });
      await add.run({ body: { title, fileKey, tenancyId } });
      onDone();
    },
  });
  const uploads = useUploads(form.field('fileKeys'), 1, 'attachments');
  return (
    <Stack gap={space.lg}>
      <Text>{t(tenancyId ? 'documents.householdHint' : 'documents.buildingHint')}</Text>
      <TextField label={t('documents.name')} {...form.field('title')} />
      <AttachmentsField label={t('documents.file')} hint={t('documents.fileHint')} uploads={uploads} />
      <Submit form={form} label={t('documents.save')} blocked={uploads.blocked} />
    </Stack>
  );
}
