import { useLinkTo } from '@react-navigation/native';
import { notificationsApi } from '@resident/domain/features/notifications/contract';
import { useEffect } from 'react';
import { call } from '../../core/api';
import { useDevice } from './device';

/** Opens the item of a tapped push. It needs a navigator that is ready. */
export function TapOpener(): null {
  const tap = useDevice((device) => device.tap);
  const linkTo = useLinkTo();
  useEffect(() => {
    if (!tap) return;
    useDevice.setState({ tap: undefined });
    const membershipId = /^\/m\/([^/]+)/.exec(tap.path)?.[1];
    if (membershipId === undefined) return;
    linkTo(tap.path);
    // If this fails, the notification merely stays unread.
    call(notificationsApi.markRead, { params: { membershipId }, body: { subjectId: tap.id } }).catch(
      () => undefined,
    );
  }, [tap, linkTo]);
  return null;
}
