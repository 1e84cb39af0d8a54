import { useNavigation } from '@react-navigation/native';
import type { RequestDetail } from '@resident/domain/features/maintenance/contract';
import { canFollowUp } from '@resident/domain/features/maintenance/rules';
import type { ReactNode } from 'react';
import { useCan } from '../../core/membership';
import { useOpenPath } from '../../core/navigation';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/Stack';
import { t } from '../../ui/translate';
import { isPressing, placeOf } from './describe';
import { EmergencyLine } from './EmergencyLine';
import { RequestFacts } from './RequestFacts';
import { ResidentActions } from './ResidentActions';
import { StaffActions } from './staff/StaffActions';

interface Props {
  request: RequestDetail;
  onOpen: (requestId: string) => void;
}

/** A request with what this person may do to it, on its own screen or beside the queue. */
export function RequestOverview({ request, onOpen }: Props): ReactNode {
  const navigation = useNavigation();
  const staff = useCan('requests.work');
  const seesUnits = useCan('directory.read');
  const openPath = useOpenPath();
  const { unitId } = request;
  return (
    <Stack>
      <RequestFacts request={request} onOpen={onOpen} />
      {!staff && isPressing(request) && <EmergencyLine />}
      {staff ? <StaffActions request={request} /> : <ResidentActions request={request} />}
      {canFollowUp(request) && (
        <Button
          kind="secondary"
          label={t('maintenance.detail.notFixed')}
          onPress={() => navigation.navigate('NewRequest', { followsId: request.id })}
        />
      )}
      {seesUnits && unitId !== null && (
        <Button
          kind="quiet"
          label={t('maintenance.detail.openUnit', { label: placeOf(request) })}
          onPress={() => openPath(`residents/${unitId}`)}
        />
      )}
    </Stack>
  );
}
