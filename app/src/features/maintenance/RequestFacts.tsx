import type { RequestDetail } from '@resident/domain/features/maintenance/contract';
import { isOpen } from '@resident/domain/features/maintenance/rules';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import Star from 'lucide-react-native/icons/star';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { Photos } from '../../core/files/Photos';
import { useCan, useFormats, useNow } from '../../core/membership';
import { Badge } from '../../ui/Badge';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Detail } from '../../ui/Detail';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { t } from '../../ui/translate';
import { StatusBadge } from './StatusBadge';
import { accessOf, isPressing, placeOf } from './describe';

interface Props {
  request: RequestDetail;
  onOpen: (requestId: string) => void;
}

/** What was reported, and where it stands. */
export function RequestFacts({ request, onOpen }: Props): ReactNode {
  const { location, visitAt, assigneeName, rating, follows, followUp } = request;
  const formats = useFormats();
  const now = useNow();
  const staff = useCan('requests.work');
  const category = t(`maintenance.category.${request.category}`);
  const access = accessOf(request);

  return (
    <Stack>
      <Stack row wrap justify="space-between" gap={space.sm}>
        <Text variant="heading">
          {(staff ? [placeOf(request), category] : [category, location]).join(' · ')}
        </Text>
        <Stack row gap={space.xs}>
          {isPressing(request) && <Badge label={t('maintenance.urgent')} tone="danger" />}
          <StatusBadge status={request.status} />
        </Stack>
      </Stack>
      <Text selectable>{request.description}</Text>
      <Photos keys={request.photoKeys} />
      <Stack gap={6}>
        {staff && <Detail icon={MapPin}>{location}</Detail>}
        {access !== '' && <Detail icon={KeyRound}>{access}</Detail>}
        {assigneeName !== null && (
          <Detail icon={UserRound}>{t('maintenance.detail.assignedTo', { name: assigneeName })}</Detail>
        )}
        {visitAt !== null && isOpen(request.status) && (
          <Detail icon={CalendarClock}>
            {t('maintenance.detail.visit', { when: formats.dayAndTime(visitAt, now) })}
          </Detail>
        )}
        {rating !== null && <Detail icon={Star}>{t('maintenance.detail.rated', { rating })}</Detail>}
      </Stack>
      {request.householdLeft && isOpen(request.status) && (
        <Banner tone="warning" message={t('maintenance.detail.householdLeft')} />
      )}
      {follows && (
        <Button
          kind="secondary"
          label={t('maintenance.form.follows', { number: follows.number })}
          onPress={() => onOpen(follows.id)}
        />
      )}
      {followUp && (
        <Button
          kind="secondary"
          label={t('maintenance.detail.followedBy', { number: followUp.number })}
          onPress={() => onOpen(followUp.id)}
        />
      )}
    </Stack>
  );
}
