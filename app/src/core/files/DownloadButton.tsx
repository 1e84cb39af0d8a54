import type { Endpoint } from '@resident/domain/core/endpoint';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { canShareFiles } from '../../platform/documents';
import { Button, type ButtonProps } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Stack } from '../../ui/Stack';
import { space } from '../../ui/theme';
import { t } from '../../ui/translate';
import type { Given } from '../http';
import { useOnline } from '../online';
import { useDownload } from './useDownload';

type Props<E extends Endpoint> = Omit<ButtonProps, 'onPress' | 'busy'> &
  Pick<Given<E>, 'params' | 'query'> & {
    endpoint: E;
    /** With its extension. */
    fileName: string;
    /** `open` suits a calendar file or a receipt, and `save` an export, which a phone can also share. */
    action: 'open' | 'save';
  };

export function DownloadButton<E extends Endpoint>(props: Props<E>): ReactNode {
  const { endpoint, params, query, fileName, action, ...button } = props;
  const { start, busy } = useDownload(endpoint, action);
  const share = useDownload(endpoint, 'share');
  const disabled = !useOnline() || button.disabled;
  const main = (
    <Button
      kind="secondary"
      {...button}
      busy={busy}
      disabled={disabled}
      onPress={() => start(fileName, { params, query })}
    />
  );
  if (action === 'open' || !canShareFiles) return main;
  return (
    <Stack row gap={space.xs}>
      {button.kind === 'quiet' ? main : <Stack grow>{main}</Stack>}
      <IconButton
        icon={Share2}
        label={t('files.share', { name: fileName })}
        disabled={disabled || share.busy}
        onPress={() => share.start(fileName, { params, query })}
      />
    </Stack>
  );
}
