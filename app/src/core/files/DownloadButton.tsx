import type { Endpoint } from '@resident/domain/core/endpoint';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../../ui/Button';
import type { Given } from '../http';
import { useOnline } from '../online';
import { useDownload } from './useDownload';

type Props<E extends Endpoint> = Omit<ButtonProps, 'onPress' | 'busy'> &
  Pick<Given<E>, 'params' | 'query'> & {
    endpoint: E;
    /** With its extension. */
    fileName: string;
    /** `open` suits a calendar file or a receipt, and `save` an export. */
    action: 'open' | 'save';
  };

export function DownloadButton<E extends Endpoint>(props: Props<E>): ReactNode {
  const { endpoint, params, query, fileName, action, ...button } = props;
  const { start, busy } = useDownload(endpoint, action);
  const disabled = !useOnline() || button.disabled;
  return (
    <Button
      kind="secondary"
      {...button}
      busy={busy}
      disabled={disabled}
      onPress={() => start(fileName, { params, query })}
    />
  );
}
