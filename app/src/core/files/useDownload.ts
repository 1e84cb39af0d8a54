import type { Endpoint } from '@resident/domain/core/endpoint';
import { use, useState } from 'react';
import { openFile, saveFile, shareFile } from '../../platform/documents';
import { toast } from '../../ui/toast';
import { t } from '../../ui/translate';
import { download } from '../api';
import { ApiError, type Given } from '../http';
import { MembershipContext } from '../membership';

const handOver = { open: openFile, save: saveFile, share: shareFile };

export interface Download<E extends Endpoint> {
  /** `name` needs the extension by which the device chooses an app. */
  start: (name: string, given?: Given<E>) => void;
  busy: boolean;
}

/** Fetches a private file as the current membership, and hands it to the device to open, save or share. */
export function useDownload<E extends Endpoint>(endpoint: E, then: keyof typeof handOver): Download<E> {
  const membershipId = use(MembershipContext)?.id;
  const [busy, setBusy] = useState(false);

  function start(name: string, asked: Given<E> = {}): void {
    if (busy) return;
    setBusy(true);
    download(endpoint, { ...asked, params: { membershipId, ...asked.params } } as Given<E>)
      .then((content) => handOver[then](content, name))
      .catch((error: unknown) => toast(error instanceof ApiError ? error.message : t(`files.${then}Failed`)))
      .finally(() => setBusy(false));
  }

  return { start, busy };
}
