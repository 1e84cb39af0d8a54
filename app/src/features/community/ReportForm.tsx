import { communityApi } from '@resident/domain/features/community/contract';
import type { ReactNode } from 'react';
import { Submit } from '../../core/Submit';
import { useAction } from '../../core/useAction';
import { useForm } from '../../core/useForm';
import { TextField } from '../../ui/TextField';
import { toast } from '../../ui/toast';
import { t } from '../../ui/translate';

interface Props {
  endpoint: (typeof communityApi)['reportMessage' | 'reportDm' | 'reportPerson'];
  params: { messageId: string } | { conversationId: string } | { personId: string };
  /** What the managers will see of a private conversation. */
  disclosure?: string;
  onDone: () => void;
}

export function ReportForm({ endpoint, params, disclosure, onDone }: Props): ReactNode {
  const report = useAction(endpoint);
  const form = useForm({
    schema: communityApi.reportMessage.body,
    initial: { reason: '' },
    draft: `report:${JSON.stringify(params)}`,
    async submit(body) {
      await report.run({ params, body });
      toast(t('community.report.sent'));
      onDone();
    },
  });
  return (
    <>
      <TextField
        label={t('community.report.reason')}
        hint={[disclosure, t('community.report.hint')].filter(Boolean).join(' ')}
        multiline
        {...form.field('reason')}
      />
      <Submit form={form} label={t('community.report.send')} />
    </>
  );
}
