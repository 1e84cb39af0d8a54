import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import { type ReactElement, useState } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet, Text, View } from 'react-native';
import type { DateTimeInputProps } from './props';

const modes = {
  date: { stored: 'yyyy-MM-dd', shown: DateTime.DATE_MED },
  time: { stored: 'HH:mm', shown: DateTime.TIME_SIMPLE },
};

export function DateTimeInput({
  mode,
  value,
  onChange,
  words,
  style,
  ...labels
}: DateTimeInputProps): ReactElement {
  const [expanded, setExpanded] = useState(false);
  const chosen = value ? DateTime.fromFormat(value, modes[mode].stored) : null;
  const shown = chosen?.toLocaleString(modes[mode].shown) ?? words.choose;
  const choose = (date: Date): void => onChange(DateTime.fromJSDate(date).toFormat(modes[mode].stored));
  const picker = {
    mode,
    value: chosen?.toJSDate() ?? new Date(),
    onValueChange: (_event: unknown, date: Date): void => choose(date),
  };

  function open(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open(picker);
      return;
    }
    // The picker of iOS reports only changes, so what it first shows has to count as chosen.
    if (!chosen) choose(picker.value);
    setExpanded(!expanded);
  }

  function clear(): void {
    setExpanded(false);
    onChange('');
  }

  const { color, fontSize, paddingHorizontal, paddingVertical, minHeight, ...frame } = style;
  const target = { paddingHorizontal, paddingVertical, minHeight, justifyContent: 'center' } as const;
  return (
    <View>
      <View style={[frame, styles.row]}>
        <Pressable
          {...labels}
          role="button"
          aria-valuetext={shown}
          onPress={open}
          style={[target, styles.fill]}
        >
          <Text style={{ color, fontSize }}>{shown}</Text>
        </Pressable>
        {chosen && (
          <Pressable role="button" onPress={clear} style={target}>
            <Text style={{ color }}>{words.clear}</Text>
          </Pressable>
        )}
      </View>
      {expanded && <DateTimePicker {...picker} display={mode === 'date' ? 'inline' : 'spinner'} />}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, fill: { flex: 1 } });
