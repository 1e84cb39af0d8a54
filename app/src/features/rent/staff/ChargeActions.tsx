import { rentApi } from '@resident/domain/features/rent/contract';
import { canVoid, officeMethods } from '@resident/domain/features/rent/rules';
import type { ChargeDetail } from '@resident/domain/features/rent/shapes';
import type { ReactNode } from 'react';
import { useRead } from '../../../core/reads';
import { FormButton } from '../../../core/FormButton';
import { Submit } from '../../../core/Submit';
import { useAction } from '../../../core/useAction';
import { useForm } from '../../../core/useForm';
import { Choice } from '../../../ui/Choice';
import { DateField } from '../../../ui/DateField';
import { Stack } from '../../../ui/Stack';
import { TextField } from '../../../ui/TextField';
import { space } from '../../../ui/theme';
import { t } from '../../../ui/translate';
import { MoneyField, ReasonForm, useToday } from './fields';

interface FormProps {
  charge: ChargeDetail;
  onDone: () => void;
}

function PaymentForm({ charge, payerName, onDone }: FormProps & { payerName: string }): ReactNode {
  const record = useAction(rentApi.record);
  const form = useForm({
    schema: rentApi.record.body,
    initial: { amountCents: charge.openCents, method: 'cheque', paidOn: useToday(), payerName, note: '' },
    submit: (body) => record.run({ params: { chargeId: charge.id }, body }).then(onDone),
  });
  const methods = officeMethods.map((value) => ({ value, label: t(`rent.fields.methods.${value}`) }));
  return (
    <>
      <MoneyField {...form.field('amountCents')} />
      <Choice<string> label={t('rent.fields.method')} options={methods} {...form.field('method')} />
      <DateField label={t('rent.fields.paidOn')} {...form.field('paidOn')} />
      <TextField label={t('rent.column.payer')} {...form.field('payerName')} />
      <TextField label={t('common.optional', { label: t('rent.fields.note') })} {...form.field('note')} />
      <Submit form={form} label={t('rent.actions.record')} />
    </>
  );
}

function CreditForm({ charge, onDone }: FormProps): ReactNode {
  const credit = useAction(rentApi.credit);
  const form = useForm({
    schema: rentApi.credit.body,
    initial: { amountCents: NaN, reason: '' },
    draft: `credit:${charge.id}`,
    submit: (body) => credit.run({ params: { chargeId: charge.id }, body }).then(onDone),
  });
  return (
    <>
      <MoneyField {...form.field('amountCents')} />
      <TextField label={t('rent.fields.reason')} hint={t('rent.hints.credit')} {...form.field('reason')} />
      <Submit form={form} label={t('rent.actions.credit')} />
    </>
  );
}

export function ChargeActions({ charge }: { charge: ChargeDetail }): ReactNode {
  const voiding = useAction(rentApi.void);
  const [payerName = ''] =
    useRead(rentApi.ledger, { params: { tenancyId: charge.tenancyId } }).data?.names ?? [];
  const params = { chargeId: charge.id };
  if (charge.openCents === 0 && !canVoid(charge)) return null;
  return (
    <Stack row wrap gap={space.sm}>
      {charge.openCents > 0 && (
        <>
          <FormButton kind="primary" label={t('rent.actions.record')}>
            {(close) => <PaymentForm charge={charge} payerName={payerName} onDone={close} />}
          </FormButton>
          <FormButton label={t('rent.actions.credit')}>
            {(close) => <CreditForm charge={charge} onDone={close} />}
          </FormButton>
        </>
      )}
      {canVoid(charge) && (
        <FormButton label={t('rent.actions.void')}>
          {(close) => (
            <ReasonForm
              action="void"
              about={charge.id}
              submit={(body) => voiding.run({ params, body }).then(close)}
            />
          )}
        </FormButton>
      )}
    </Stack>
  );
}

export function ReverseButton({ entryId }: { entryId: string }): ReactNode {
  const { run } = useAction(rentApi.reverse);
  return (
    <FormButton label={t('rent.actions.reverse')}>
      {(close) => (
        <ReasonForm
          action="reverse"
          about={entryId}
          submit={(body) => run({ params: { entryId }, body }).then(close)}
        />
      )}
    </FormButton>
  );
}
