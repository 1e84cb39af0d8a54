import { importsApi } from '@resident/domain/features/imports/contract';
import { useState } from 'react';
import { uploadTo } from '../../core/api';
import { asApiError } from '../../core/http';
import { useMembership } from '../../core/membership';
import { pickFiles } from '../../platform/pickers';
import { t } from '../../ui/translate';

export interface Spreadsheet {
  choose: () => void;
  busy: boolean;
  error: string | undefined;
}

/** Lets the manager pick a file, and uploads it as a draft. */
export function useSpreadsheet(onUploaded: (draftId: string) => void): Spreadsheet {
  const membershipId = useMembership().id;
  const [state, setState] = useState<{ busy: boolean; error?: string }>({ busy: false });

  async function choose(): Promise<void> {
    const picked = await pickFiles('file', 1, 'spreadsheet').catch(() => 'denied' as const);
    if (picked === 'denied') setState({ busy: false, error: t('files.pickerFailed') });
    const [file] = picked === 'denied' ? [] : picked;
    if (!file) return;
    setState({ busy: true });
    try {
      const { id } = await uploadTo(importsApi.upload, membershipId, file.content);
      setState({ busy: false });
      onUploaded(id);
    } catch (error) {
      setState({ busy: false, error: asApiError(error).message });
    } finally {
      file.release();
    }
  }

  return { choose: () => void choose(), busy: state.busy, error: state.error };
}
