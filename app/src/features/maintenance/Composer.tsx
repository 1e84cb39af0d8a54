import { maintenanceApi, type RequestDetail } from '@resident/domain/features/maintenance/contract';
import { mostPhotos } from '@resident/domain/features/maintenance/rules';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { AddPhoto } from '../../core/files/AddPhoto';
import { UploadTiles } from '../../core/files/UploadTiles';
import { useUploads } from '../../core/files/useUploads';
import { useCan } from '../../core/membership';
import { useOnline } from '../../core/online';
import { useAction } from '../../core/useAction';
import { useForm } from '../../core/useForm';
import { useFieldLinks, useInputStyle } from '../../ui/field';
import { FieldNote } from '../../ui/FieldNote';
import { Filters } from '../../ui/Filters';
import { IconButton } from '../../ui/IconButton';
import { Stack } from '../../ui/Stack';
import { t } from '../../ui/translate';
import { space, useColors } from '../../ui/theme';
import { toast } from '../../ui/toast';

const kinds = ['comment', 'note'] as const;
type Values = { kind: (typeof kinds)[number]; text: string; photoKeys: string[] };
// The kind is part of the draft, so that a half-written note never comes back as a reply.
const blank: Values = { kind: 'comment', text: '', photoKeys: [] };

interface Props {
  request: RequestDetail;
  onSent?: () => void;
}

export function Composer({ request, onSent }: Props): ReactNode {
  const colors = useColors();
  const staff = useCan('requests.work');
  const actions = { comment: useAction(maintenanceApi.comment), note: useAction(maintenanceApi.note) };
  const form = useForm({
    schema: maintenanceApi.comment.body,
    initial: blank,
    draft: `remark:${request.id}`,
    async submit(body): Promise<void> {
      await actions[form.values.kind].run({ params: { requestId: request.id }, body });
      form.reset();
      form.field('kind').onChange(form.values.kind);
      toast(t(`maintenance.composer.sent.${form.values.kind}`));
      onSent?.();
    },
  });
  const uploads = useUploads(form.field('photoKeys'), mostPhotos);
  const text = form.field('text');
  const note = form.values.kind === 'note';
  const replying = staff && request.unitLabel !== null && !request.householdLeft;

  const label = t(`maintenance.timeline.${note ? 'addNote' : replying ? 'reply' : 'addComment'}`);
  const error = text.error ?? uploads.error ?? form.error;
  const blocked = useOnline() ? uploads.blocked : t('connection.offlineAction');
  const { control, noteId } = useFieldLinks({ label, error, hint: blocked });
  const look = useInputStyle(text.error);

  return (
    <Stack gap={space.xs}>
      {staff && (
        <Filters
          label={t('maintenance.timeline.audience')}
          options={kinds.map((value) => ({ value, label: t(`maintenance.composer.kind.${value}`) }))}
          {...form.field('kind')}
        />
      )}
      <UploadTiles uploads={uploads} />
      <Stack row gap={space.xs} align="flex-end">
        <TextInput
          {...control}
          multiline
          numberOfLines={text.value === '' ? 1 : 3}
          placeholder={label}
          placeholderTextColor={colors.muted}
          value={text.value}
          onChangeText={text.onChange}
          style={[look, styles.input, note && { backgroundColor: colors.warningSoft }]}
        />
        <AddPhoto uploads={uploads} iconOnly />
        <IconButton
          kind="primary"
          icon={Send}
          label={t('common.send')}
          onPress={form.submit}
          disabled={form.busy || blocked !== undefined}
        />
      </Stack>
      <FieldNote id={noteId} error={error} hint={blocked} />
    </Stack>
  );
}

const styles = StyleSheet.create({ input: { flex: 1, minWidth: 0 } });
