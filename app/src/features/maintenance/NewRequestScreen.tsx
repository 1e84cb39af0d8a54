import type { RequestDetail } from '@resident/domain/features/maintenance/contract';
import { type ReactNode, useState } from 'react';
import { useCan } from '../../core/membership';
import type { ScreenProps } from '../../core/navigation';
import { QueryView } from '../../core/QueryView';
import { Screen } from '../../ui/Screen';
import { t } from '../../ui/translate';
import { toast } from '../../ui/toast';
import { useRequest } from './queries';
import { RequestForm } from './RequestForm';

export function NewRequestScreen({ route, navigation }: ScreenProps<'NewRequest'>): ReactNode {
  const followsId = route.params?.followsId;
  const canRead = useCan('requests.read');
  const [lastSentId, setLastSentId] = useState<string>();

  function onSent({ id, number }: RequestDetail): void {
    toast(t('maintenance.form.sent', { number }));
    // The desk logs repairs but may not read them, so it gets a fresh form for the next.
    if (canRead) navigation.replace('Request', { requestId: id });
    else setLastSentId(id);
  }

  return (
    <Screen
      key={lastSentId}
      title={t(canRead ? 'maintenance.new' : 'maintenance.logRepair')}
      onBack={canRead ? () => navigation.goBack() : undefined}
    >
      {followsId === undefined ? (
        <RequestForm onSent={onSent} />
      ) : (
        <FollowUpForm followsId={followsId} onSent={onSent} />
      )}
    </Screen>
  );
}

function FollowUpForm(props: { followsId: string; onSent: (request: RequestDetail) => void }): ReactNode {
  return (
    <QueryView query={useRequest(props.followsId)}>
      {(follows) => <RequestForm follows={follows} onSent={props.onSent} />}
    </QueryView>
  );
}
