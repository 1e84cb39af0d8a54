import type { AmenitySettings } from '@resident/domain/features/amenities/contract';
import { type Hours, weekdays } from '@resident/domain/features/amenities/hours';
import type { ReactNode } from 'react';
import { useLocale } from '../../../core/membership';
import type { Form } from '../../../core/useForm';
import { Card } from '../../../ui/Card';
import { FieldNote } from '../../../ui/FieldNote';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { space } from '../../../ui/theme';
import { TimeField } from '../../../ui/TimeField';
import { Toggle } from '../../../ui/Toggle';
import { t } from '../../../ui/translate';
import { weekdayName } from '../describe';

type Day = AmenitySettings['weekdayHours'][number];

function DayFields({ hours, onChange }: { hours: Day; onChange: (hours: Day) => void }): ReactNode {
  const day = weekdayName(useLocale(), hours.weekday);
  const time = (name: keyof Hours, label: string): ReactNode => (
    <Stack grow>
      <TimeField
        label={label}
        value={hours[name]}
        onChange={(value) => onChange({ ...hours, [name]: value })}
      />
    </Stack>
  );
  return (
    <Stack gap={space.xs}>
      <Toggle
        label={t('amenities.editor.openOn', { day })}
        value={!hours.closed}
        onChange={(open) => onChange({ ...hours, closed: !open })}
      />
      {!hours.closed && (
        <Stack row align="flex-end">
          {time('openTime', t('amenities.editor.opensOn', { day }))}
          {time('closeTime', t('amenities.editor.closesOn', { day }))}
        </Stack>
      )}
    </Stack>
  );
}

/** One pair of times, or a pair for each weekday. */
export function HoursFields({ form }: { form: Form<AmenitySettings> }): ReactNode {
  const { openTime, closeTime } = form.values;
  const { value: given, onChange, error } = form.field('weekdayHours');
  const week = weekdays.map(
    (weekday) =>
      given.find((day) => day.weekday === weekday) ?? { weekday, closed: false, openTime, closeTime },
  );
  const byWeekday = given.length > 0;

  return (
    <Card>
      <Toggle
        label={t('amenities.editor.byWeekday')}
        value={byWeekday}
        onChange={(wanted) => onChange(wanted ? week : [])}
      />
      {(!byWeekday || !openTime || !closeTime) && (
        <Stack row align="flex-start">
          <Stack grow>
            <TimeField label={t('amenities.editor.opens')} {...form.field('openTime')} />
          </Stack>
          <Stack grow>
            <TimeField label={t('amenities.editor.closes')} {...form.field('closeTime')} />
          </Stack>
        </Stack>
      )}
      {byWeekday &&
        week.map((hours) => (
          <DayFields
            key={hours.weekday}
            hours={hours}
            onChange={(next) => onChange(week.map((day) => (day === hours ? next : day)))}
          />
        ))}
      <FieldNote id="weekday-hours" error={error && t('amenities.editor.weekdayTimes')} />
      <Text variant="muted">{t('amenities.editor.hoursHint')}</Text>
    </Card>
  );
}
