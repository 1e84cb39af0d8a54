import { updatesApi } from '@resident/domain/features/updates/contract';
import { postStatuses } from '@resident/domain/features/updates/rules';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../../core/navigation';
import { useOnline } from '../../../core/online';
import { PagedList } from '../../../core/PagedList';
import { useList } from '../../../core/reads';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Filters } from '../../../ui/Filters';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { SplitView } from '../../../ui/SplitView';
import { Text } from '../../../ui/Text';
import { space } from '../../../ui/theme';
import { t } from '../../../ui/translate';
import { useLayout } from '../../../ui/useLayout';
import { PostRow } from '../PostRow';
import { ManagedPost } from './ManagedPost';

export function PostsScreen({ route, navigation }: ScreenProps<'Posts'>): ReactNode {
  const { split } = useLayout();
  const online = useOnline();
  const status = postStatuses.find((each) => each === route.params?.status) ?? 'published';
  const chosenId = route.params?.postId;

  const list = (
    <PagedList
      query={useList(updatesApi.list, { query: { status } })}
      empty={{ icon: Megaphone, title: t(`updates.staff.empty.${status}`) }}
      renderItem={(post) => (
        <PostRow
          post={post}
          preview
          selected={split && post.id === chosenId}
          onPress={() =>
            split
              ? navigation.setParams({ postId: post.id })
              : navigation.navigate('Post', { postId: post.id })
          }
        />
      )}
    />
  );
  const detail =
    chosenId === undefined ? (
      <Card>
        <Notice icon={Megaphone} title={t('updates.staff.select')} />
      </Card>
    ) : (
      <ScrollView key={chosenId}>
        <View style={styles.pane}>
          <ManagedPost postId={chosenId} />
        </View>
      </ScrollView>
    );

  return (
    <Screen
      title={t('updates.title')}
      width={split ? 'full' : 'reading'}
      scroll={false}
      actions={
        <Button
          icon={Plus}
          label={t('updates.staff.new')}
          disabled={!online}
          onPress={() => navigation.navigate('NewPost')}
        />
      }
      banner={
        <Filters
          label={t('updates.staff.filter')}
          options={postStatuses.map((value) => ({ value, label: t(`updates.staff.status.${value}`) }))}
          value={status}
          onChange={(value) => navigation.setParams({ status: value, postId: undefined })}
        />
      }
    >
      {!online && <Text variant="muted">{t('connection.offlineAction')}</Text>}
      {split ? <SplitView list={list} detail={detail} /> : list}
    </Screen>
  );
}

const styles = StyleSheet.create({ pane: { gap: space.md, paddingBottom: space.xl } });
