import { type Field, fieldsOf } from '@resident/domain/features/imports/columns';
import Columns3 from 'lucide-react-native/icons/columns-3';
import { type ReactNode, useState } from 'react';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Choice } from '../../ui/Choice';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { t } from '../../ui/translate';
import type { Adjusting } from './Questions';

/** Shows which column each field is read from, and lets the manager choose another. */
export function ColumnChooser({ preview, options, onChange }: Adjusting): ReactNode {
  const [showing, setShowing] = useState<Field | 'all' | null>(null);
  const field = showing === 'all' ? null : showing;
  const columnOf = (wanted: Field): string =>
    preview.columns.find((each) => each.field === wanted)?.column ?? '';
  const choose = (chosen: Field, column: string): void => {
    const others = options.columns.filter(
      (each) => each.field !== chosen && (column === '' || each.column !== column),
    );
    onChange({ columns: [...others, { field: chosen, column }] });
    setShowing('all');
  };

  return (
    <>
      <Button
        kind="secondary"
        icon={Columns3}
        label={t('imports.columns')}
        onPress={() => setShowing('all')}
      />
      <Sheet open={showing !== null} title={t('imports.columns')} onClose={() => setShowing(null)}>
        {field ? (
          <Choice
            label={t('imports.columnFor', { field: t(`imports.field.${field}`) })}
            options={[...preview.headings, ''].map((value) => ({
              value,
              label: value || t('imports.notUsed'),
            }))}
            value={columnOf(field)}
            onChange={(column) => choose(field, column)}
          />
        ) : (
          <Card padded={false}>
            {fieldsOf[options.kind].map((each) => (
              <Row
                key={each}
                title={t(`imports.field.${each}`)}
                subtitle={columnOf(each) || t('imports.notUsed')}
                onPress={() => setShowing(each)}
              />
            ))}
          </Card>
        )}
      </Sheet>
    </>
  );
}
