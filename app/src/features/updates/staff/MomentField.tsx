import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DateField } from '../../../ui/DateField';
import type { FieldProps } from '../../../ui/field';
import { Stack } from '../../../ui/Stack';
import { TimeField } from '../../../ui/TimeField';
import { t } from '../../../ui/translate';

/** Its value is `YYYY-MM-DDTHH:mm`, with either half still missing, or empty. */
export function MomentField({ label, value, onChange, error }: FieldProps<string>): ReactNode {
  const [date = '', time = ''] = (value ?? '').split('T');
  const change = (day: string, clock: string): void => onChange(day || clock ? `${day}T${clock}` : '');
  return (
    <Stack row wrap align="flex-start">
      <View style={styles.half}>
        <DateField
          label={t('updates.form.date', { label })}
          value={date}
          error={error}
          onChange={(day) => change(day, time)}
        />
      </View>
      <View style={styles.half}>
        <TimeField
          label={t('updates.form.time', { label })}
          value={time}
          onChange={(clock) => change(date, clock)}
        />
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: 140 } });
