import { dateIn } from '@resident/domain/core/calendar';
import { parseMoney, plainMoney } from '@resident/domain/core/money';
import { rentApi } from '@resident/domain/features/rent/contract';
import { type ReactNode, useState } from 'react';
import { useMembership, useNow } from '../../../core/membership';
import { Submit } from '../../../core/Submit';
import { useForm } from '../../../core/useForm';
import type { FieldProps } from '../../../ui/field';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { t } from '../../../ui/translate';
import { useMoney } from '../Money';

export function useToday(): string {
  return dateIn(useMembership().building.timezone, useNow());
}

/** Gives cents, or NaN for what is no amount. Beneath it stands the amount as it was understood. */
export function MoneyField({ value, onChange, error }: Omit<FieldProps<number>, 'label'>): ReactNode {
  const { building } = useMembership();
  const money = useMoney();
  const cents = value ?? NaN;
  const [typed, setTyped] = useState(Number.isNaN(cents) ? '' : plainMoney(cents, building.currency));
  const example = plainMoney(150_000, building.currency);
  return (
    <TextField
      label={t('rent.fields.amount', { currency: building.currency })}
      inputMode="decimal"
      value={typed}
      hint={Number.isNaN(cents) ? undefined : money(cents)}
      error={error && Number.isNaN(cents) ? t('rent.fields.money', { example }) : error}
      onChange={(text) => {
        setTyped(text);
        onChange(parseMoney(text, building) ?? NaN);
      }}
    />
  );
}

interface ReasonProps {
  action: 'void' | 'reverse' | 'hold';
  /** The id of what it is about, under which the draft is kept. */
  about: string;
  submit: (body: { reason: string }) => Promise<unknown>;
}

export function ReasonForm({ action, about, submit }: ReasonProps): ReactNode {
  const form = useForm({
    schema: rentApi[action].body,
    initial: { reason: '' },
    draft: `${action}:${about}`,
    submit,
  });
  return (
    <>
      <Text>{t(`rent.hints.${action}`)}</Text>
      <TextField label={t('rent.fields.reason')} {...form.field('reason')} />
      <Submit form={form} label={t(`rent.actions.${action}`)} />
    </>
  );
}
