import { updatesApi } from '@resident/domain/features/updates/contract';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../core/navigation';
import { PagedList } from '../../core/PagedList';
import { useList } from '../../core/reads';
import { Screen } from '../../ui/Screen';
import { t } from '../../ui/translate';
import { PostRow } from './PostRow';

export function FeedScreen({ navigation }: ScreenProps<'Feed'>): ReactNode {
  return (
    <Screen title={t('updates.title')} scroll={false}>
      <PagedList
        query={useList(updatesApi.list)}
        empty={{ icon: Megaphone, title: t('updates.empty'), hint: t('updates.emptyHint') }}
        renderItem={(post) => (
          <PostRow post={post} preview onPress={() => navigation.navigate('Post', { postId: post.id })} />
        )}
      />
    </Screen>
  );
}
