import type { PostSummary } from '@resident/domain/features/updates/contract';
import type { ReactNode } from 'react';
import { useOpenPath } from '../../core/navigation';
import { Card } from '../../ui/Card';
import { Section } from '../../ui/Section';
import { t } from '../../ui/translate';
import { PostRow } from './PostRow';

export function LatestUpdates({ posts }: { posts: PostSummary[] }): ReactNode {
  const open = useOpenPath();
  if (posts.length === 0) return null;
  return (
    <Section
      title={t('updates.latest')}
      action={{ label: t('common.seeAll'), onPress: () => open('updates') }}
    >
      <Card padded={false}>
        {posts.map((post) => (
          <PostRow key={post.id} post={post} onPress={() => open(`updates/${post.id}`)} />
        ))}
      </Card>
    </Section>
  );
}
