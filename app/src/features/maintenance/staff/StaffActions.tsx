import type { RequestDetail } from '@resident/domain/features/maintenance/contract';
import { isOpen } from '@resident/domain/features/maintenance/rules';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactNode, useState } from 'react';
import { Button } from '../../../ui/Button';
import { Column } from '../../../ui/Column';
import { Sheet } from '../../../ui/Sheet';
import { Stack } from '../../../ui/Stack';
import { t } from '../../../ui/translate';
import { space } from '../../../ui/theme';
import { AssignForm } from './AssignForm';
import { StatusActions } from './StatusActions';
import { VisitForm } from './VisitForm';

export function StaffActions({ request }: { request: RequestDetail }): ReactNode {
  const [sheet, setSheet] = useState<'assign' | 'visit'>();
  const close = (): void => setSheet(undefined);
  if (!isOpen(request.status)) return null;

  return (
    <Stack gap={space.sm}>
      <StatusActions request={request} />
      <Stack row wrap gap={space.sm}>
        <Column least={140}>
          <Button
            kind="secondary"
            icon={UserRound}
            label={t(request.assigneeId ? 'maintenance.work.reassign' : 'maintenance.work.assign')}
            onPress={() => setSheet('assign')}
          />
        </Column>
        <Column least={140}>
          <Button
            kind="secondary"
            icon={CalendarClock}
            label={t(request.visitAt ? 'maintenance.work.changeVisit' : 'maintenance.work.setVisit')}
            onPress={() => setSheet('visit')}
          />
        </Column>
      </Stack>
      <Sheet open={sheet === 'assign'} title={t('maintenance.work.assignQuestion')} onClose={close}>
        <AssignForm request={request} onDone={close} />
      </Sheet>
      <Sheet open={sheet === 'visit'} title={t('maintenance.work.visitTitle')} onClose={close}>
        <VisitForm request={request} onDone={close} />
      </Sheet>
    </Stack>
  );
}
