import type { ReactNode } from 'react';
import { Banner } from '../ui/Banner';
import { Button, type ButtonProps } from '../ui/Button';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { t } from '../ui/translate';
import { useOnline } from './online';
import type { FormState } from './useForm';

interface Props {
  form: FormState;
  label: string;
  kind?: ButtonProps['kind'];
  /** Why the form cannot be sent yet. */
  blocked?: string;
}

/** A form's button, with its busy, offline and failed states. The fields stay editable throughout. */
export function Submit({ form, label, kind, blocked }: Props): ReactNode {
  const reason = useOnline() ? blocked : t('connection.offlineAction');
  return (
    <Stack>
      {form.error !== undefined && <Banner tone="danger" message={form.error} />}
      {/* On a phone the field at fault may have scrolled out of sight. */}
      {form.faulty && form.error === undefined && <Text tone="danger">{t('errors.invalid')}</Text>}
      {reason !== undefined && <Text variant="muted">{reason}</Text>}
      <Button
        kind={kind}
        label={label}
        onPress={form.submit}
        busy={form.busy}
        disabled={reason !== undefined}
      />
    </Stack>
  );
}
