import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { Loading } from '../ui/Loading';
import { Notice } from '../ui/Notice';
import { t } from '../ui/translate';
import { ConnectionBanner, type Loaded } from './ConnectionBanner';
import { useOnline } from './online';

interface Props<Data> {
  query: Loaded<Data>;
  children: (data: Data) => ReactNode;
}

/** Loading, failed, offline and saved-data states. A failure never hides saved data, but a refusal does. */
export function QueryView<Data>({ query, children }: Props<Data>): ReactNode {
  const online = useOnline();
  const { data, error } = query;

  if (error?.refused) return <Notice icon={CircleAlert} tone="neutral" title={error.message} />;
  if (data !== undefined && (online || !query.isPlaceholderData)) {
    return (
      <>
        <ConnectionBanner query={query} />
        {children(data)}
      </>
    );
  }
  if (!online)
    return (
      <Notice
        icon={CloudOff}
        tone="warning"
        title={t('connection.offlineEmpty')}
        hint={t('connection.offlineEmptyHint')}
      />
    );
  if (!error) return <Loading />;
  const action = { label: t('common.retry'), onPress: () => void query.refetch() };
  return (
    <Notice
      icon={CircleAlert}
      tone="danger"
      title={t('connection.failed')}
      hint={error.message}
      action={action}
    />
  );
}
