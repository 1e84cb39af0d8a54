import { dateIn } from '@resident/domain/core/calendar';
import type { Span } from '@resident/domain/core/slots';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useFormats, useLocale, useMembership } from '../../core/membership';
import { IconTile } from '../../ui/IconTile';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { longDate, timesOf } from './describe';

export function When({ span }: { span: Span }): ReactNode {
  const { timezone } = useMembership().building;
  const locale = useLocale();
  return (
    <Stack row>
      <IconTile icon={CalendarDays} />
      <Stack gap={0} grow>
        <Text variant="strong">{longDate(locale, dateIn(timezone, new Date(span.startsAt)))}</Text>
        <Text variant="muted">{timesOf(span, useFormats())}</Text>
      </Stack>
    </Stack>
  );
}
