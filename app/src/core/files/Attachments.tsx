import { filesApi, type StoredFile } from '@resident/domain/core/files';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { t } from '../../ui/translate';
import { Photos } from './Photos';
import { useDownload } from './useDownload';

export function isDocument({ contentType }: StoredFile): boolean {
  return contentType === 'application/pdf';
}

export function describeDocument({ size }: StoredFile): string {
  const kilobytes = Math.ceil(size / 1024);
  return kilobytes < 1000
    ? t('files.pdfKilobytes', { size: kilobytes })
    : t('files.pdfMegabytes', { size: (kilobytes / 1024).toFixed(1) });
}

function DocumentRow({ file }: { file: StoredFile }): ReactNode {
  const { start, busy } = useDownload(filesApi.download, 'open');
  return (
    <Row
      icon={FileText}
      title={file.name}
      subtitle={describeDocument(file)}
      trailing={busy && <ActivityIndicator aria-label={t('common.loading')} />}
      onPress={() => start(file.name, { params: { fileKey: file.key } })}
    />
  );
}

/** Private files: photos as thumbnails, and PDFs as rows that open them. */
export function Attachments({ files }: { files: StoredFile[] }): ReactNode {
  const documents = files.filter(isDocument);
  if (files.length === 0) return null;
  return (
    <Stack>
      <Photos keys={files.filter((file) => !isDocument(file)).map(({ key }) => key)} />
      {documents.length > 0 && (
        <Card padded={false}>
          {documents.map((file) => (
            <DocumentRow key={file.key} file={file} />
          ))}
        </Card>
      )}
    </Stack>
  );
}
