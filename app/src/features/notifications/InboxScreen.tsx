import { notificationsApi } from '@resident/domain/features/notifications/contract';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { ActionButton } from '../../core/ActionButton';
import type { ScreenProps } from '../../core/navigation';
import { PagedList } from '../../core/PagedList';
import { useList } from '../../core/reads';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { t } from '../../ui/translate';
import { useLayout } from '../../ui/useLayout';
import { InboxRow } from './InboxRow';
import { useUnreadCount } from './queries';
import { PushInvitation } from './surface';

export function InboxScreen({ navigation }: ScreenProps<'Inbox'>): ReactNode {
  const inbox = useList(notificationsApi.list);
  const unread = useUnreadCount();
  const { wide } = useLayout();
  return (
    <Screen
      title={t('notifications.title')}
      scroll={false}
      actions={
        <>
          {unread > 0 && (
            <ActionButton
              kind="quiet"
              icon={CheckCheck}
              iconOnly={!wide}
              label={t('notifications.markAllRead')}
              endpoint={notificationsApi.markRead}
              body={{}}
            />
          )}
          <IconButton
            icon={Settings}
            label={t('notifications.settings.title')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        </>
      }
    >
      <PushInvitation />
      <PagedList
        query={inbox}
        empty={{ icon: Bell, title: t('notifications.empty'), hint: t('notifications.emptyHint') }}
        renderItem={(item) => <InboxRow item={item} />}
      />
    </Screen>
  );
}
