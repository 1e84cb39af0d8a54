import { type InboxItem, notificationsApi } from '@resident/domain/features/notifications/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormats, useNow } from '../../core/membership';
import { useOpenPath } from '../../core/navigation';
import { useAction } from '../../core/useAction';
import { Badge } from '../../ui/Badge';
import { Column } from '../../ui/Column';
import { IconTile } from '../../ui/IconTile';
import { Pressable } from '../../ui/Pressable';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { t } from '../../ui/translate';
import { useLayout } from '../../ui/useLayout';
import { categoryIcons } from './icons';

export function InboxRow({ item }: { item: InboxItem }): ReactNode {
  const { category, subjectId, path, title, body, urgent, read, createdAt } = item;
  const formats = useFormats();
  const now = useNow();
  const openPath = useOpenPath();
  const markRead = useAction(notificationsApi.markRead);
  const { tight } = useLayout();
  const tone = urgent ? 'danger' : 'accent';

  function open(): void {
    // Offline it still opens, and merely stays unread.
    if (!read) markRead.run({ body: { subjectId } }).catch(() => undefined);
    openPath(path);
  }

  return (
    <Pressable onPress={open} style={styles.row}>
      {!tight && <IconTile icon={categoryIcons[category]} tone={read ? 'neutral' : tone} />}
      <Column gap={2}>
        <Text variant={read ? 'body' : 'strong'}>{title}</Text>
        {body ? (
          <Text variant="muted" numberOfLines={3}>
            {body.replace(/\s+/g, ' ')}
          </Text>
        ) : null}
        <Text variant="muted">{formats.dayAndTime(createdAt, now)}</Text>
      </Column>
      {!read && <Badge tone={tone} label={t(urgent ? 'notifications.urgent' : 'notifications.new')} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    outlineOffset: -3,
  },
});
