import type { StoredFile } from '@resident/domain/core/files';
import { Refusal } from '@resident/domain/core/refusal';
import { useEffect, useRef, useState } from 'react';
import type { PickedFile } from '../../platform/picker-types';
import { t } from '../../ui/translate';
import { toast } from '../../ui/toast';
import { upload } from '../api';
import { queryClient } from '../cache';
import { asApiError } from '../http';
import { useMembership } from '../membership';

export interface PendingUpload {
  file: PickedFile;
  /** From 0 to 1. */
  progress: number;
  error?: string;
}

export interface Uploads {
  kind: 'photos' | 'attachments';
  keys: string[];
  pending: PendingUpload[];
  /** How many more can be added. */
  room: number;
  error: string | undefined;
  /** Why the form must wait. Pass it to `Submit`. */
  blocked: string | undefined;
  add: (files: PickedFile[]) => void;
  retry: (file: PickedFile) => void;
  discard: (file: PickedFile) => void;
  remove: (key: string) => void;
}

interface KeysField {
  value: string[];
  onChange: (keys: string[]) => void;
  error: string | undefined;
}

/** What the server said of an upload. It is kept as long as the draft that holds its key. */
export function uploadedFile(key: string): StoredFile | undefined {
  return queryClient.getQueryData(['upload', key]);
}

/** Uploads files as they are picked, and keeps their keys in a form's field. */
export function useUploads(field: KeysField, most: number, kind: Uploads['kind'] = 'photos'): Uploads {
  const membershipId = useMembership().id;
  const [pending, setPending] = useState<PendingUpload[]>([]);
  const held = useRef(new Set<PickedFile>());
  // One at a time, so that photos keep the order in which they were picked.
  const queue = useRef(Promise.resolve());
  const latest = useRef(field);
  useEffect(() => {
    latest.current = field;
  });
  useEffect(() => {
    const files = held.current;
    return () => {
      for (const file of files) file.release();
      files.clear();
    };
  }, []);

  function show(next: PendingUpload): void {
    setPending((all) => all.map((each) => (each.file === next.file ? next : each)));
  }

  function discard(file: PickedFile): void {
    if (held.current.delete(file)) file.release();
    setPending((all) => all.filter((each) => each.file !== file));
  }

  async function send(file: PickedFile): Promise<void> {
    if (!held.current.has(file)) return;
    try {
      const stored = await upload(membershipId, file.content, (progress) => show({ file, progress }));
      if (!held.current.has(file)) return;
      if (kind === 'photos' && !stored.contentType.startsWith('image/'))
        throw new Refusal(415, 'errors.file_not_photo');
      queryClient.setQueryData(['upload', stored.key], stored);
      latest.current = { ...latest.current, value: [...latest.current.value, stored.key] };
      latest.current.onChange(latest.current.value);
      discard(file);
    } catch (error) {
      // The server's own wording offers PDFs too.
      const { code, message } = asApiError(error);
      show({
        file,
        progress: 0,
        error: kind === 'photos' && code === 'file_type' ? t('errors.file_not_photo') : message,
      });
    }
  }

  function enqueue(file: PickedFile): void {
    held.current.add(file);
    queue.current = queue.current.then(() => send(file));
  }

  const room = most - field.value.length - pending.length;
  const failed = pending.find(({ error }) => error !== undefined);
  return {
    kind,
    keys: field.value,
    pending,
    room,
    error: failed?.error ?? field.error,
    blocked: pending.length === 0 ? undefined : t(failed ? 'files.failedUploads' : 'files.waitForUploads'),
    add(files) {
      const fitting = files.slice(0, room);
      for (const extra of files.slice(room)) extra.release();
      if (files.length > room)
        toast(t(kind === 'photos' ? 'files.tooMany' : 'files.tooManyFiles', { limit: most }));
      setPending((all) => [...all, ...fitting.map((file) => ({ file, progress: 0 }))]);
      fitting.forEach(enqueue);
    },
    retry(file) {
      show({ file, progress: 0 });
      enqueue(file);
    },
    discard,
    remove: (key) => field.onChange(field.value.filter((each) => each !== key)),
  };
}
