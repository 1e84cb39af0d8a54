import { commonCarriers } from '@resident/domain/features/packages/tracking';
import { type ReactNode, useState } from 'react';
import { Choice } from '../../../ui/Choice';
import { TextField } from '../../../ui/TextField';
import { t } from '../../../ui/translate';

interface Props {
  value: string;
  onChange: (value: string) => void;
  error: string | undefined;
}

export function CarrierField({ value, onChange, error }: Props): ReactNode {
  const common = commonCarriers.find((carrier) => carrier === value);
  // What was last typed, so that "UPS Freight" is not taken for UPS halfway through.
  const [typed, setTyped] = useState<string>();
  const isOther = typed === value || (common === undefined && value !== '');

  function type(text: string): void {
    setTyped(text);
    onChange(text);
  }

  function choose(choice: string): void {
    setTyped(choice === 'other' ? '' : undefined);
    onChange(choice === 'other' ? '' : choice);
  }

  return (
    <>
      <Choice
        label={t('packages.log.carrier')}
        options={[
          ...commonCarriers.map((carrier) => ({ value: carrier, label: carrier })),
          { value: 'other', label: t('packages.log.other') },
        ]}
        value={isOther ? 'other' : common}
        onChange={choose}
        error={isOther ? undefined : error}
      />
      {isOther && (
        <TextField label={t('packages.log.otherCarrier')} value={value} onChange={type} error={error} />
      )}
    </>
  );
}
