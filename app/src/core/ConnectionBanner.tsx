import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { Banner } from '../ui/Banner';
import { t } from '../ui/translate';
import { useOnline } from './online';

export type Loaded<Data> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'isPlaceholderData'> & {
  refetch: () => Promise<unknown>;
};

/** Says when what is shown may be out of date. */
export function ConnectionBanner({ query }: { query: Loaded<unknown> }): ReactNode {
  const online = useOnline();
  if (query.data === undefined) return null;
  if (!online) return <Banner tone="warning" icon={CloudOff} message={t('connection.offline')} />;
  if (!query.error || query.error.status === 0) return null;
  const action = { label: t('common.retry'), onPress: () => void query.refetch() };
  return <Banner tone="warning" icon={CloudOff} message={t('connection.stale')} action={action} />;
}
