import { communityApi } from '@resident/domain/features/community/contract';
import type { Quote, ReviewSummary } from '@resident/domain/features/community/moderation-contract';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { QueryView } from '../../../core/QueryView';
import { useFormats, useNow } from '../../../core/membership';
import { useRead } from '../../../core/reads';
import { Detail } from '../../../ui/Detail';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { joined } from '../../../ui/joined';
import { radius, space, useColors } from '../../../ui/theme';
import { t } from '../../../ui/translate';
import { nameOf, placeOf } from '../describe';
import { ReviewActions } from './ReviewActions';

export function subjectOf({ subject, person }: ReviewSummary): string {
  return t(`community.moderation.subject.${subject}`, { name: nameOf(person) });
}

export function causeOf({ heldFor, reportCount }: ReviewSummary): string {
  return heldFor === null
    ? t('community.moderation.reports', { count: reportCount })
    : t('community.moderation.heldFor', { word: heldFor });
}

function Quotes({ title, quotes, atIssue }: { title: string; quotes: Quote[]; atIssue?: true }): ReactNode {
  const colors = useColors();
  const formats = useFormats();
  const now = useNow();
  if (quotes.length === 0) return null;
  return (
    <Stack gap={space.xs}>
      <Text variant="strong">{title}</Text>
      {quotes.map(({ id, authorName: name, body, createdAt }) => (
        <View
          key={id}
          style={[styles.quote, { backgroundColor: atIssue ? colors.warningSoft : colors.background }]}
        >
          <Text
            variant="muted"
            tone="neutral"
          >{`${nameOf({ name })} · ${formats.dayAndTime(createdAt, now)}`}</Text>
          <Text selectable>{body}</Text>
        </View>
      ))}
    </Stack>
  );
}

export function ReviewDetail({ reviewId, onClosed }: { reviewId: string; onClosed: () => void }): ReactNode {
  return (
    <QueryView query={useRead(communityApi.review, { params: { reviewId } })}>
      {(review) => (
        <>
          <Stack gap={0}>
            <Text variant="heading">{subjectOf(review)}</Text>
            <Text variant="muted">
              {joined(
                placeOf(review.person),
                review.title !== null && t('community.moderation.inThread', { title: review.title }),
              )}
            </Text>
          </Stack>
          <Quotes title={t('community.moderation.context')} quotes={review.context} />
          <Quotes title={t('community.moderation.evidence')} quotes={review.evidence} atIssue />
          {review.subject === 'dm' && <Detail icon={Lock}>{t('community.moderation.privateHint')}</Detail>}
          <Stack gap={space.xs}>
            <Text variant="strong">{causeOf(review)}</Text>
            {review.reports.map(({ id, reporterName: name, reason }) => (
              <View key={id}>
                <Text variant="muted">{nameOf({ name })}</Text>
                <Text>{reason}</Text>
              </View>
            ))}
          </Stack>
          <ReviewActions review={review} onClosed={onClosed} />
        </>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ quote: { padding: space.md, borderRadius: radius.control } });
