import { calendarDate } from '@resident/domain/core/fields';
import type { ImportOptions, Preview } from '@resident/domain/features/imports/contract';
import { type ReactNode, useState } from 'react';
import { Card } from '../../ui/Card';
import { Choice } from '../../ui/Choice';
import { DateField } from '../../ui/DateField';
import { Stack } from '../../ui/Stack';
import { space } from '../../ui/theme';
import { t } from '../../ui/translate';

export interface Adjusting {
  preview: Preview;
  options: ImportOptions;
  onChange: (changed: Partial<ImportOptions>) => void;
}

/** What the file leaves open. An answer, also one remembered from last time, stays in view and can be changed. */
export function Questions({ preview, options, onChange }: Adjusting): ReactNode {
  const { kind, answers } = options;
  const [typedDue, setTypedDue] = useState(options.due ?? '');
  // A date that is in force stays in view.
  const asksDue = preview.takesDue || options.due !== null;
  if (!asksDue && preview.questions.length === 0) return null;

  const changeDue = (typed: string): void => {
    setTypedDue(typed);
    onChange({ due: calendarDate.safeParse(typed).data ?? null });
  };
  return (
    <Card>
      <Stack gap={space.lg}>
        {asksDue && (
          <DateField
            label={t(`imports.due.${kind}`)}
            hint={t(`imports.dueHint.${kind}`)}
            value={typedDue}
            onChange={changeDue}
          />
        )}
        {preview.questions.map(({ key, line, message, choices, answer }) => (
          <Choice
            key={key}
            label={key.startsWith('line:') ? t('imports.lineNote', { line, text: message }) : message}
            options={choices}
            value={answers.find((each) => each.key === key)?.value ?? answer}
            onChange={(value) =>
              onChange({ answers: [...answers.filter((each) => each.key !== key), { key, value }] })
            }
          />
        ))}
      </Stack>
    </Card>
  );
}
