import { dateIn } from '@resident/domain/core/calendar';
import { filesApi } from '@resident/domain/core/files';
import { documentsApi, type ShelvedDocument } from '@resident/domain/features/documents/contract';
import FileText from 'lucide-react-native/icons/file-text';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { ActionButton } from '../../core/ActionButton';
import { describeDocument, isDocument } from '../../core/files/Attachments';
import { useDownload } from '../../core/files/useDownload';
import { useCan, useFormats, useMembership } from '../../core/membership';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { space } from '../../ui/theme';
import { t } from '../../ui/translate';

function DocumentRow({ id, title, file, createdAt }: ShelvedDocument): ReactNode {
  const { start, busy } = useDownload(filesApi.download, 'open');
  const addedOn = dateIn(useMembership().building.timezone, new Date(createdAt));
  const added = t('documents.added', { when: useFormats().date(addedOn) });
  const manages = useCan('documents.manage');
  return (
    <Stack row gap={0} style={manages && { paddingEnd: space.lg }}>
      <Stack grow>
        <Row
          icon={FileText}
          title={title}
          subtitle={isDocument(file) ? `${describeDocument(file)} · ${added}` : added}
          trailing={busy && <ActivityIndicator aria-label={t('common.loading')} />}
          onPress={() => start(file.name, { params: { fileKey: file.key } })}
        />
      </Stack>
      {manages && (
        <ActionButton
          iconOnly
          icon={Trash}
          label={t('documents.remove', { title })}
          endpoint={documentsApi.remove}
          params={{ documentId: id }}
          confirm={{ title: t('documents.removeTitle'), hint: t('documents.removeHint') }}
        />
      )}
    </Stack>
  );
}

export function Shelf({ documents }: { documents: ShelvedDocument[] }): ReactNode {
  if (documents.length === 0) return null;
  return (
    <Card padded={false}>
      {documents.map((document) => (
        <DocumentRow key={document.id} {...document} />
      ))}
    </Card>
  );
}
