import type { ReactElement } from 'react';
import { DateTimeField } from './DateTimeField';
import type { FieldProps } from './field';

/** Its value is `HH:mm`, or empty. */
export function TimeField(props: FieldProps<string>): ReactElement {
  return <DateTimeField mode="time" {...props} />;
}
