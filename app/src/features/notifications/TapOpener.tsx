import {
  getStateFromPath,
  LinkingContext,
  NavigationContainerRefContext,
  useLinkTo,
} from '@react-navigation/native';
import { notificationsApi } from '@resident/domain/features/notifications/contract';
import { use, useEffect } from 'react';
import { call } from '../../core/api';
import { useDevice } from './device';

/** Opens the item of a tapped push. It needs a navigator that is ready. */
export function TapOpener(): null {
  const tap = useDevice((device) => device.tap);
  const linkTo = useLinkTo();
  const root = use(NavigationContainerRefContext);
  const config = use(LinkingContext).options?.config;
  useEffect(() => {
    if (!tap) return;
    useDevice.setState({ tap: undefined });
    const membershipId = /^\/m\/([^/]+)/.exec(tap.path)?.[1];
    if (membershipId === undefined) return;
    const shown: { membershipId?: string } | undefined = root?.getRootState()?.routes.at(-1)?.params;
    // Within a residence, open screens and their drafts stay. Another residence starts afresh.
    if (shown?.membershipId === membershipId) linkTo(tap.path);
    else root?.resetRoot(getStateFromPath(tap.path, config));
    // If this fails, the notification merely stays unread.
    call(notificationsApi.markRead, { params: { membershipId }, body: { subjectId: tap.id } }).catch(
      () => undefined,
    );
  }, [tap, linkTo, root, config]);
  return null;
}
