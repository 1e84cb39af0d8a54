import { useIsFocused } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactNode, useEffect } from 'react';
import { refetch } from '../../core/cache';
import { useLive } from '../../core/live';
import { Banner } from '../../ui/Banner';
import { t } from '../../ui/translate';

const pollEveryMs = 15_000;

/** While the socket is down, says so and polls. */
export function Reconnecting(): ReactNode {
  const { reconnecting } = useLive();
  const polling = useIsFocused() && reconnecting;
  useEffect(() => {
    if (!polling) return;
    const timer = setInterval(
      () => void refetch(['messages', 'threads', 'conversations', 'office']),
      pollEveryMs,
    );
    return () => clearInterval(timer);
  }, [polling]);
  return polling ? <Banner tone="info" icon={RefreshCw} message={t('connection.reconnecting')} /> : null;
}
