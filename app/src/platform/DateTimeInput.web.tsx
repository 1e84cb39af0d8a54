import type { CSSProperties, ReactElement } from 'react';
import type { DateTimeInputProps } from './props';

const likeTextInput: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
  borderStyle: 'solid',
  colorScheme: 'light dark',
  fontFamily: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
};

export function DateTimeInput({ mode, value, onChange, style, ...labels }: DateTimeInputProps): ReactElement {
  const { paddingHorizontal: paddingInline, paddingVertical: paddingBlock, ...look } = style;
  return (
    <input
      type={mode}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      aria-label={labels['aria-label']}
      aria-invalid={labels['aria-invalid']}
      aria-describedby={labels['aria-describedby']}
      style={{ ...likeTextInput, ...look, paddingInline, paddingBlock } as CSSProperties}
    />
  );
}
