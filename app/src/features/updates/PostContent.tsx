import { type PostDetail, type PostSummary, updatesApi } from '@resident/domain/features/updates/contract';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { Attachments } from '../../core/files/Attachments';
import { DownloadButton } from '../../core/files/DownloadButton';
import { useFormats, useNow } from '../../core/membership';
import { Badge } from '../../ui/Badge';
import { IconTile } from '../../ui/IconTile';
import { LinkedText } from '../../ui/LinkedText';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { joined } from '../../ui/joined';
import { space } from '../../ui/theme';
import { t } from '../../ui/translate';
import { categoryTones, windowOf } from './describe';

/** `audience` says in words whom it is for. A post from the feed lacks its author and attachments. */
export function PostContent({
  post,
  audience,
}: {
  post: PostSummary & Partial<PostDetail>;
  audience?: string;
}): ReactNode {
  const formats = useFormats();
  const now = useNow();
  const window = windowOf(post, formats, now);
  const byline = [
    post.authorName,
    post.status !== 'scheduled' && formats.dayAndTime(post.publishAt, now),
    post.editedAt && t('updates.edited', { when: formats.ago(post.editedAt, now) }),
  ];
  return (
    <Stack>
      <Stack row wrap gap={space.sm}>
        {post.urgent && <Badge tone="danger" label={t('updates.urgent')} />}
        <Badge tone={categoryTones[post.category]} label={t(`updates.category.${post.category}`)} />
        {audience !== undefined && <Badge tone="neutral" label={audience} />}
      </Stack>
      <Stack gap={space.xs}>
        <Text variant="heading">{post.title}</Text>
        <Text variant="muted">{joined(...byline)}</Text>
      </Stack>
      {window !== undefined && (
        <Stack row>
          <IconTile icon={Clock} />
          <Text variant="strong">{window}</Text>
        </Stack>
      )}
      <LinkedText>{post.body}</LinkedText>
      <Attachments files={post.attachments ?? []} />
      {window !== undefined && (
        <Stack row>
          <DownloadButton
            endpoint={updatesApi.calendar}
            params={{ postId: post.id }}
            action="open"
            fileName={t('updates.calendarFile')}
            icon={CalendarPlus}
            label={t('updates.addToCalendar')}
          />
        </Stack>
      )}
    </Stack>
  );
}
