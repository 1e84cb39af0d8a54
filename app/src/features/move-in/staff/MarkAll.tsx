import { addDays, dateIn } from '@resident/domain/core/calendar';
import { moveInApi } from '@resident/domain/features/move-in/contract';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { type ReactNode, useState } from 'react';
import { useMembership, useNow } from '../../../core/membership';
import { Submit } from '../../../core/Submit';
import { useAction } from '../../../core/useAction';
import { useForm } from '../../../core/useForm';
import { DateField } from '../../../ui/DateField';
import { Row } from '../../../ui/Row';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { toast } from '../../../ui/toast';
import { t } from '../../../ui/translate';

/** For a building that starts using the app with people already living in it. */
export function MarkAll(): ReactNode {
  const [open, setOpen] = useState(false);
  const today = dateIn(useMembership().building.timezone, useNow());
  const mark = useAction(moveInApi.markAllMovedIn);
  const form = useForm({
    schema: moveInApi.markAllMovedIn.body,
    initial: { startedBy: addDays(today, -1) },
    async submit(body): Promise<void> {
      toast(t('moveIn.queue.marked', await mark.run({ body })));
      setOpen(false);
    },
  });
  return (
    <>
      <Row icon={CheckCheck} title={t('moveIn.queue.markAll')} onPress={() => setOpen(true)} />
      <Sheet open={open} title={t('moveIn.queue.markAll')} onClose={() => setOpen(false)}>
        <Text>{t('moveIn.queue.markAllHint')}</Text>
        <DateField label={t('moveIn.queue.startedBy')} {...form.field('startedBy')} />
        <Submit form={form} label={t('moveIn.queue.mark')} />
      </Sheet>
    </>
  );
}
