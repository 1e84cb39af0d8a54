import { communityApi } from '@resident/domain/features/community/contract';
import type { ReviewSummary } from '@resident/domain/features/community/moderation-contract';
import Flag from 'lucide-react-native/icons/flag';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { PagedList } from '../../../core/PagedList';
import { useFormats, useNow } from '../../../core/membership';
import type { ScreenProps } from '../../../core/navigation';
import { useList } from '../../../core/reads';
import { Badge } from '../../../ui/Badge';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Notice } from '../../../ui/Notice';
import { Row } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { SplitView } from '../../../ui/SplitView';
import { joined } from '../../../ui/joined';
import { space } from '../../../ui/theme';
import { t } from '../../../ui/translate';
import { useLayout } from '../../../ui/useLayout';
import { causeOf, ReviewDetail, subjectOf } from './ReviewDetail';

function ReviewRow({
  review,
  ...row
}: {
  review: ReviewSummary;
  selected: boolean;
  onPress: () => void;
}): ReactNode {
  const ago = useFormats().ago(review.createdAt, useNow());
  return (
    <Row
      {...row}
      icon={Flag}
      tone="warning"
      title={subjectOf(review)}
      subtitle={joined(causeOf(review), review.title, ago)}
      trailing={review.hidden && <Badge tone="warning" label={t('community.moderation.hidden')} />}
    />
  );
}

export function ModerationScreen({ route, navigation }: ScreenProps<'Moderation'>): ReactNode {
  const { split } = useLayout();
  const chosenId = route.params?.reviewId;
  const list = (
    <PagedList
      query={useList(communityApi.reviews)}
      empty={{
        icon: Shield,
        title: t('community.moderation.empty'),
        hint: t('community.moderation.emptyHint'),
      }}
      renderItem={(review) => (
        <ReviewRow
          review={review}
          selected={split && review.id === chosenId}
          onPress={() =>
            split
              ? navigation.setParams({ reviewId: review.id })
              : navigation.navigate('Review', { reviewId: review.id })
          }
        />
      )}
    />
  );
  const detail = (
    <Card style={{ flex: 1, marginBottom: space.lg }}>
      {chosenId === undefined ? (
        <Notice icon={Shield} title={t('community.moderation.select')} />
      ) : (
        <ScrollView contentContainerStyle={{ gap: space.md }}>
          <ReviewDetail
            key={chosenId}
            reviewId={chosenId}
            onClosed={() => navigation.setParams({ reviewId: undefined })}
          />
        </ScrollView>
      )}
    </Card>
  );
  return (
    <Screen
      title={t('community.moderation.title')}
      width={split ? 'full' : 'reading'}
      scroll={false}
      actions={
        <Button
          kind="secondary"
          icon={ScrollText}
          label={t('community.moderation.settings')}
          onPress={() => navigation.navigate('CommunitySettings')}
        />
      }
    >
      {split ? <SplitView wider="detail" list={list} detail={detail} /> : list}
    </Screen>
  );
}
