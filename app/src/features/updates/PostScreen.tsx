import { type PostSummary, updatesApi } from '@resident/domain/features/updates/contract';
import { awaitsAcknowledgement } from '@resident/domain/features/updates/rules';
import { useIsFocused } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useEffect } from 'react';
import { ActionButton } from '../../core/ActionButton';
import { call } from '../../core/api';
import { refetch } from '../../core/cache';
import { useCan, useMembership } from '../../core/membership';
import type { ScreenProps } from '../../core/navigation';
import { useOnline } from '../../core/online';
import { QueryView } from '../../core/QueryView';
import { useList, useRead } from '../../core/reads';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { t } from '../../ui/translate';
import { PostContent } from './PostContent';

const audienceLabels = {
  building: undefined,
  floors: 'updates.forYourFloor',
  units: 'updates.forYourHome',
} as const;

function useMarkRead(postId: string, isUnread: boolean): void {
  const membershipId = useMembership().id;
  const [online, focused] = [useOnline(), useIsFocused()];
  useEffect(() => {
    if (!isUnread || !online || !focused) return;
    // After a failure it stays unread, and the next visit tries again.
    call(updatesApi.markRead, { params: { membershipId, postId } }).then(
      () => refetch(updatesApi.markRead.topics),
      () => undefined,
    );
  }, [isUnread, online, focused, membershipId, postId]);
}

function Acknowledge({ post }: { post: PostSummary }): ReactNode {
  return (
    <Stack gap={space.sm}>
      <Text variant="muted">{t(useOnline() ? 'updates.confirmHint' : 'connection.offlineAction')}</Text>
      <ActionButton
        endpoint={updatesApi.acknowledge}
        params={{ postId: post.id }}
        label={t('updates.confirm')}
      />
    </Stack>
  );
}

export function PostScreen({ route, navigation }: ScreenProps<'Post'>): ReactNode {
  const { postId } = route.params;
  const receives = useCan('posts.receive');
  const detail = useRead(updatesApi.get, { params: { postId } });
  // The feed carries each post's text, so one that was never opened can still be read offline.
  const listed = useList(updatesApi.list, {}, { enabled: false }).data?.find(({ id }) => id === postId);
  const post = detail.error?.refused ? undefined : (detail.data ?? listed);
  useMarkRead(postId, receives && post?.read === false);

  return (
    <Screen
      title={t('updates.one')}
      onBack={() => navigation.goBack()}
      onRefresh={detail.refetch}
      footer={receives && post && awaitsAcknowledgement(post) && <Acknowledge post={post} />}
    >
      <QueryView query={{ ...detail, data: post }}>
        {(shown) => {
          const audience = audienceLabels[shown.audience];
          return (
            <>
              <Card>
                <PostContent post={shown} audience={audience && t(audience)} />
              </Card>
              {shown.acknowledged && <Banner tone="accent" icon={Check} message={t('updates.confirmed')} />}
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}
