import type { StoredFile } from '@resident/domain/core/files';
import type { ChecklistStep } from '@resident/domain/features/move-in/contract';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { Attachments, isDocument } from '../../core/files/Attachments';
import { PhotoViewer } from '../../core/files/PhotoViewer';
import { usePhoto } from '../../core/files/usePhoto';
import { useFormats, useNow } from '../../core/membership';
import { Badge } from '../../ui/Badge';
import { Banner } from '../../ui/Banner';
import { Column } from '../../ui/Column';
import { Detail } from '../../ui/Detail';
import { Pressable } from '../../ui/Pressable';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { radius, useColors } from '../../ui/theme';
import { t } from '../../ui/translate';
import { describeSlot, statusLook } from './describe';

export function StepHeading({ step }: { step: ChecklistStep }): ReactNode {
  return (
    <Stack row wrap justify="space-between">
      <Column>
        <Text variant="heading">{step.title}</Text>
      </Column>
      <Badge {...statusLook(step.status)} />
    </Stack>
  );
}

/** Large enough to read without opening it. */
function Preview({ file }: { file: StoredFile }): ReactNode {
  const { neutralSoft } = useColors();
  const { data: uri } = usePhoto(file.key, 'full');
  const [shown, setShown] = useState<number>();
  if (uri === undefined) return <Attachments files={[file]} />;
  return (
    <>
      <Pressable aria-label={file.name} onPress={() => setShown(0)}>
        <Image
          aria-hidden
          source={{ uri }}
          resizeMode="contain"
          style={[styles.preview, { backgroundColor: neutralSoft }]}
        />
      </Pressable>
      {shown !== undefined && <PhotoViewer keys={[file.key]} index={shown} onShow={setShown} />}
    </>
  );
}

/** What a resident sent for a step, as they and the managers see it. */
export function Answer({ step }: { step: ChecklistStep }): ReactNode {
  const formats = useFormats();
  const now = useNow();
  const { type, status, value, file, slot, submittedAt, rejectReason } = step;
  const ticked = type === 'acknowledge';
  return (
    <>
      {slot && <Detail icon={CalendarClock}>{describeSlot(slot, formats, now)}</Detail>}
      {value !== null && <Text variant="strong">{value}</Text>}
      {file &&
        (status === 'submitted' && !isDocument(file) ? (
          <Preview file={file} />
        ) : (
          <Attachments files={[file]} />
        ))}
      {submittedAt !== null && !ticked && (value ?? file) === null && (
        <Text variant="muted">{t('moveIn.step.erased')}</Text>
      )}
      {submittedAt !== null && (
        <Detail icon={Clock}>
          {t(ticked ? 'moveIn.step.acknowledged' : 'moveIn.step.submitted', {
            when: formats.moment(submittedAt),
          })}
        </Detail>
      )}
      {rejectReason !== null && (
        <Banner tone="danger" message={t('moveIn.step.reason', { reason: rejectReason })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ preview: { width: '100%', height: 260, borderRadius: radius.control } });
