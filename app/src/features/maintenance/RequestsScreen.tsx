import Plus from 'lucide-react-native/icons/plus';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../core/navigation';
import { useOnline } from '../../core/online';
import { PagedList } from '../../core/PagedList';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { t } from '../../ui/translate';
import { OfflineHelp } from './OfflineHelp';
import { useRequests } from './queries';
import { RequestRow } from './surface';

export function RequestsScreen({ navigation }: ScreenProps<'Requests'>): ReactNode {
  const requests = useRequests('all');
  const online = useOnline();
  return (
    <Screen
      title={t('maintenance.requests')}
      scroll={false}
      actions={
        <Button
          icon={Plus}
          label={t('maintenance.new')}
          disabled={!online}
          onPress={() => navigation.navigate('NewRequest')}
        />
      }
    >
      <OfflineHelp />
      <PagedList
        query={requests}
        empty={{ icon: Wrench, title: t('maintenance.empty'), hint: t('maintenance.emptyHint') }}
        renderItem={(request) => (
          <RequestRow
            request={request}
            onPress={() => navigation.navigate('Request', { requestId: request.id })}
          />
        )}
      />
    </Screen>
  );
}
