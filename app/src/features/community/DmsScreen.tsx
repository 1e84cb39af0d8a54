import { communityApi } from '@resident/domain/features/community/contract';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../core/navigation';
import { PagedList } from '../../core/PagedList';
import { useList } from '../../core/reads';
import { Screen } from '../../ui/Screen';
import { t } from '../../ui/translate';
import { PrivateRow } from './PrivateRow';
import { Reconnecting } from './Reconnecting';

export function DmsScreen({ navigation }: ScreenProps<'Dms'>): ReactNode {
  return (
    <Screen
      title={t('community.dms.title')}
      scroll={false}
      onBack={() => navigation.goBack()}
      banner={<Reconnecting />}
    >
      <PagedList
        query={useList(communityApi.dms)}
        empty={{ icon: Mail, title: t('community.dms.empty'), hint: t('community.dms.emptyHint') }}
        renderItem={(dm) => (
          <PrivateRow
            conversation={dm}
            onPress={() => navigation.navigate('Dm', { conversationId: dm.id })}
          />
        )}
      />
    </Screen>
  );
}
