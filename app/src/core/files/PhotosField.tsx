import { type ReactNode, useId } from 'react';
import { FieldFrame } from '../../ui/FieldFrame';
import { Stack } from '../../ui/Stack';
import { AddPhoto } from './AddPhoto';
import { UploadTiles } from './UploadTiles';
import type { Uploads } from './useUploads';

interface Props {
  label: string;
  hint?: string;
  uploads: Uploads;
}

export function PhotosField({ uploads, ...words }: Props): ReactNode {
  return (
    <FieldFrame {...words} error={uploads.error} noteId={useId()}>
      <UploadTiles uploads={uploads} />
      <Stack row>
        <AddPhoto uploads={uploads} />
      </Stack>
    </FieldFrame>
  );
}
