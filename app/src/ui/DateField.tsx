import type { ReactElement } from 'react';
import { DateTimeField } from './DateTimeField';
import type { FieldProps } from './field';

/** Its value is `YYYY-MM-DD`, or empty. */
export function DateField(props: FieldProps<string>): ReactElement {
  return <DateTimeField mode="date" {...props} />;
}
