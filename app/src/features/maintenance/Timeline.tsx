import type { Formats } from '@resident/domain/core/format';
import type { RequestEvent } from '@resident/domain/features/maintenance/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Photos } from '../../core/files/Photos';
import { useFormats, useNow } from '../../core/membership';
import { Badge } from '../../ui/Badge';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { joined } from '../../ui/joined';
import { radius, space, useColors } from '../../ui/theme';
import { t } from '../../ui/translate';

interface Wording {
  title: string;
  /** Who did it, when the title does not say. */
  by?: string;
  body?: string | null;
}

function wordingOf(event: RequestEvent, formats: Formats): Wording {
  const { text, visitAt, authorRole } = event;
  const name = event.authorName || t('maintenance.timeline.someone');
  const by = authorRole === 'resident' ? name : `${name}, ${t(`roles.${authorRole}`)}`;
  switch (event.type) {
    case 'status':
      return { title: t(`maintenance.status.${event.toStatus ?? 'submitted'}`), by, body: text };
    case 'comment':
    case 'note':
      return { title: t(`maintenance.timeline.${event.type}`, { name }), body: text };
    case 'assignment':
      return text === null
        ? { title: t('maintenance.timeline.unassigned'), by }
        : { title: t('maintenance.detail.assignedTo', { name: text }), by };
    case 'visit':
      return visitAt === null
        ? { title: t('maintenance.timeline.visitCancelled'), by }
        : { title: t('maintenance.timeline.visit', { when: formats.moment(visitAt) }), by };
    case 'rating':
      return { title: t('maintenance.timeline.rating'), by };
    default:
      // A newer server may know more kinds than this build of the app.
      return { title: t('maintenance.timeline.changed'), by };
  }
}

export function Timeline({ events }: { events: RequestEvent[] }): ReactNode {
  const colors = useColors();
  const formats = useFormats();
  const now = useNow();
  return (
    <View role="list" aria-label={t('maintenance.timeline.title')} aria-live="polite">
      {events.map((event, index) => {
        const { title, by, body } = wordingOf(event, formats);
        const note = event.type === 'note';
        const more = index < events.length - 1;
        return (
          <Stack key={event.id} role="listitem" row align="stretch">
            <View style={styles.rail}>
              <View style={[styles.dot, { backgroundColor: note ? colors.warning : colors.accent }]} />
              {more && <View style={[styles.line, { backgroundColor: colors.line }]} />}
            </View>
            <Stack grow gap={space.xs} style={more && styles.spaced}>
              <View>
                <Stack row wrap gap={space.sm}>
                  <Text variant="strong">{title}</Text>
                  {note && <Badge label={t('maintenance.timeline.staffOnly')} tone="warning" />}
                </Stack>
                <Text variant="muted">{joined(formats.dayAndTime(event.at, now), by)}</Text>
              </View>
              {body ? <Text selectable>{body}</Text> : null}
              <Photos keys={event.photoKeys} />
            </Stack>
          </Stack>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { alignItems: 'center', gap: space.xs, paddingTop: 6 },
  dot: { width: 10, height: 10, borderRadius: radius.pill },
  line: { flex: 1, width: 2 },
  spaced: { paddingBottom: space.lg },
});
