import { addDays, DAY } from '@resident/domain/core/calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../core/membership';
import { IconButton } from '../../ui/IconButton';
import { Pressable } from '../../ui/Pressable';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { radius, space, useColors } from '../../ui/theme';
import { t } from '../../ui/translate';
import { useLayout } from '../../ui/useLayout';
import { longDate, plainly } from './describe';

interface Props {
  first: string;
  last: string;
  value: string;
  onChange: (date: string) => void;
}

/** Seven days at a time, since a strip that scrolls sideways is out of a mouse's reach. */
export function DayPicker({ first, last, value, onChange }: Props): ReactNode {
  const colors = useColors();
  const locale = useLocale();
  const place = useLayout().tight ? styles.quarter : styles.seventh;
  const start = addDays(first, Math.floor((Date.parse(value) - Date.parse(first)) / DAY / 7) * 7);
  const [before, after] = [addDays(start, -7), addDays(start, 7)];

  return (
    <Stack gap={space.xs}>
      <Stack row gap={0}>
        <Stack grow>
          <Text variant="heading">{longDate(locale, value)}</Text>
        </Stack>
        {before >= first && (
          <IconButton
            icon={ChevronLeft}
            label={t('amenities.earlierDays')}
            onPress={() => onChange(before)}
          />
        )}
        <IconButton
          icon={ChevronRight}
          label={t('amenities.laterDays')}
          disabled={after > last}
          onPress={() => onChange(after)}
        />
      </Stack>
      <Stack row wrap gap={space.xs} role="radiogroup" aria-label={t('amenities.day')}>
        {Array.from({ length: 7 }, (_, index) => addDays(start, index)).map((date) => {
          if (date > last) return <View key={date} style={place} />;
          const checked = date === value;
          const ink = checked && { color: colors.onAccent };
          const ground = checked
            ? { backgroundColor: colors.accent, borderColor: colors.accent }
            : { backgroundColor: colors.surface, borderColor: colors.line };
          return (
            <Pressable
              key={date}
              role="radio"
              aria-checked={checked}
              aria-label={longDate(locale, date)}
              onPress={() => onChange(date)}
              style={[place, styles.day, ground]}
              hoverStyle={{ borderColor: colors.accent }}
            >
              <Text variant="muted" style={ink}>
                {plainly(locale, { weekday: 'short' }, date)}
              </Text>
              <Text variant="strong" style={ink}>
                {Number(date.slice(8))}
              </Text>
            </Pressable>
          );
        })}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  seventh: { flexGrow: 1, flexBasis: 44 },
  quarter: { width: '23.5%' },
  day: { alignItems: 'center', paddingVertical: space.sm, borderWidth: 1, borderRadius: radius.control },
});
