import type { PostDetail } from '@resident/domain/features/updates/contract';
import { defaultPinDays, mostAttachments, postCategories } from '@resident/domain/features/updates/rules';
import type { ReactNode } from 'react';
import { AttachmentsField } from '../../../core/files/AttachmentsField';
import { useUploads } from '../../../core/files/useUploads';
import { Submit } from '../../../core/Submit';
import type { Form } from '../../../core/useForm';
import { Card } from '../../../ui/Card';
import { Choice } from '../../../ui/Choice';
import { Divider } from '../../../ui/Divider';
import { Stack } from '../../../ui/Stack';
import { TextField } from '../../../ui/TextField';
import { space } from '../../../ui/theme';
import { Toggle } from '../../../ui/Toggle';
import { t } from '../../../ui/translate';
import { AudienceFields } from './AudienceFields';
import type { Draft } from './draft';
import { MomentField } from './MomentField';

/** `post` is the one being edited, if any. */
export function PostFields({ form, post }: { form: Form<Draft>; post?: PostDetail }): ReactNode {
  const { field, values } = form;
  const uploads = useUploads(field('attachmentKeys'), mostAttachments, 'attachments');
  const isOut = post?.status === 'published';
  const sendLabel = values.sendLater ? 'updates.form.scheduleIt' : 'updates.form.publish';

  return (
    <Stack gap={space.lg}>
      {!isOut && <AudienceFields form={form} isNew={post === undefined} />}
      <Choice
        label={t('updates.form.category')}
        options={postCategories.map((value) => ({ value, label: t(`updates.category.${value}`) }))}
        {...field('category')}
      />
      <TextField label={t('updates.form.title')} {...field('title')} />
      <TextField
        label={t('updates.form.body')}
        hint={t('updates.form.bodyHint')}
        multiline
        numberOfLines={7}
        {...field('body')}
      />
      <AttachmentsField
        label={t('updates.form.attachments')}
        uploads={uploads}
        existing={post?.attachments}
      />
      <Card>
        <Toggle
          label={t('updates.form.window')}
          hint={t('updates.form.windowHint')}
          {...field('hasWindow')}
        />
        {values.hasWindow && (
          <>
            <MomentField label={t('updates.form.startsAt')} {...field('startsAt')} />
            <MomentField label={t('updates.form.endsAt')} {...field('endsAt')} />
          </>
        )}
        <Divider />
        <Toggle
          label={t('updates.form.pinned')}
          hint={t('updates.form.pinnedHint', { days: defaultPinDays })}
          {...field('pinned')}
        />
        {values.pinned && <MomentField label={t('updates.form.pinnedUntil')} {...field('pinnedUntil')} />}
        <Divider />
        {isOut ? (
          <Toggle
            label={t('updates.form.tellAgain')}
            hint={t('updates.form.tellAgainHint')}
            {...field('tellAgain')}
          />
        ) : (
          <>
            <Toggle
              label={t('updates.form.urgent')}
              hint={t('updates.form.urgentHint')}
              {...field('urgent')}
            />
            <Divider />
            <Toggle label={t('updates.form.schedule')} {...field('sendLater')} />
            {values.sendLater && <MomentField label={t('updates.form.publishAt')} {...field('publishAt')} />}
          </>
        )}
      </Card>
      <Submit form={form} label={t(isOut ? 'common.save' : sendLabel)} blocked={uploads.blocked} />
    </Stack>
  );
}
