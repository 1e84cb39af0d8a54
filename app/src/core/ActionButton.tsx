import type { Endpoint, OutputOf } from '@resident/domain/core/endpoint';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { t } from '../ui/translate';
import { toast } from '../ui/toast';
import { asApiError, type Given } from './http';
import { useOnline } from './online';
import { useAction } from './useAction';

type Props<E extends Endpoint> = Omit<ComponentProps<typeof Button>, 'onPress' | 'busy'> &
  Pick<Given<E>, 'params' | 'body'> & {
    endpoint: E;
    onDone?: (answer: OutputOf<E>) => void;
    /** Asks first. For what cannot be undone. */
    confirm?: { title: string; hint: string; cancel?: string };
    iconOnly?: boolean;
  };

/** A write that needs no form. */
export function ActionButton<E extends Endpoint>(props: Props<E>): ReactNode {
  const { endpoint, params, body, onDone, confirm, iconOnly, ...button } = props;
  const { run, busy } = useAction(endpoint);
  const [asking, setAsking] = useState(false);
  const online = useOnline();
  const disabled = !online || button.disabled;

  const close = (): void => setAsking(false);
  const act = (): void => {
    run({ params, body })
      .finally(close)
      .then(onDone, (error: unknown) => toast(asApiError(error).message));
  };
  const onPress = confirm ? () => setAsking(true) : act;

  return (
    <>
      {iconOnly && button.icon ? (
        <IconButton icon={button.icon} label={button.label} onPress={onPress} disabled={busy || disabled} />
      ) : (
        <Button {...button} onPress={onPress} busy={busy} disabled={disabled} />
      )}
      {confirm && (
        <Sheet open={asking} title={confirm.title} onClose={close}>
          <Stack>
            <Text>{confirm.hint}</Text>
            <Button kind="danger" label={button.label} onPress={act} busy={busy} disabled={disabled} />
            <Button kind="secondary" label={confirm.cancel ?? t('common.cancel')} onPress={close} />
          </Stack>
        </Sheet>
      )}
    </>
  );
}
