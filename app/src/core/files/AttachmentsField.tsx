import type { StoredFile } from '@resident/domain/core/files';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import Paperclip from 'lucide-react-native/icons/paperclip';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useId } from 'react';
import { Card } from '../../ui/Card';
import { FieldFrame } from '../../ui/FieldFrame';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { t } from '../../ui/translate';
import { AddPhoto } from './AddPhoto';
import { describeDocument, isDocument } from './Attachments';
import { type PendingUpload, uploadedFile, type Uploads } from './useUploads';

interface Props {
  label: string;
  hint?: string;
  /** From `useUploads(field, most, 'attachments')`. */
  uploads: Uploads;
  /** In an edit, the files that the field started with. */
  existing?: StoredFile[];
}

function Remove({ name, onPress }: { name: string; onPress: () => void }): ReactNode {
  return <IconButton icon={X} label={t('files.removeFile', { name })} onPress={onPress} />;
}

function PendingRow({ upload, uploads }: { upload: PendingUpload; uploads: Uploads }): ReactNode {
  const { file, progress, error } = upload;
  const retry = { label: t('files.retryFile', { name: file.name }), onPress: () => uploads.retry(file) };
  return (
    <Row
      icon={Paperclip}
      tone={error ? 'danger' : 'neutral'}
      title={file.name}
      subtitle={error ? t('files.notUploaded') : t('files.progress', { percent: Math.round(progress * 100) })}
      trailing={
        <Stack row gap={0}>
          {error !== undefined && <IconButton icon={RotateCw} {...retry} />}
          <Remove name={file.name} onPress={() => uploads.discard(file)} />
        </Stack>
      }
    />
  );
}

/** A form's photos and PDFs, by name. */
export function AttachmentsField({ uploads, existing = [], ...words }: Props): ReactNode {
  const files = uploads.keys.flatMap(
    (key) => existing.find((file) => file.key === key) ?? uploadedFile(key) ?? [],
  );
  return (
    <FieldFrame {...words} error={uploads.error} noteId={useId()}>
      {files.length + uploads.pending.length > 0 && (
        <Card padded={false}>
          {files.map((file) => (
            <Row
              key={file.key}
              icon={isDocument(file) ? FileText : ImageIcon}
              title={file.name}
              subtitle={isDocument(file) ? describeDocument(file) : null}
              trailing={<Remove name={file.name} onPress={() => uploads.remove(file.key)} />}
            />
          ))}
          {uploads.pending.map((upload) => (
            <PendingRow key={upload.file.uri} upload={upload} uploads={uploads} />
          ))}
        </Card>
      )}
      <Stack row>
        <AddPhoto uploads={uploads} />
      </Stack>
    </FieldFrame>
  );
}
