import { dateIn } from '@resident/domain/core/calendar';
import { slotObstacle } from '@resident/domain/core/slots';
import { type ChecklistStep, moveInApi, type Slot } from '@resident/domain/features/move-in/contract';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { type ReactNode, useState } from 'react';
import { useFormats, useMembership, useNow } from '../../core/membership';
import { QueryView } from '../../core/QueryView';
import { useRead } from '../../core/reads';
import { Submit } from '../../core/Submit';
import { useAction } from '../../core/useAction';
import { useForm } from '../../core/useForm';
import { Choice } from '../../ui/Choice';
import { Filters } from '../../ui/Filters';
import { Notice } from '../../ui/Notice';
import { toast } from '../../ui/toast';
import { t } from '../../ui/translate';
import { describeSlot } from './describe';

export function SlotForm({ step, onDone }: { step: ChecklistStep; onDone: () => void }): ReactNode {
  const formats = useFormats();
  const now = useNow();
  const { timezone } = useMembership().building;
  const params = { stepId: step.id };
  const slots = useRead(moveInApi.slots, { params });
  const pick = useAction(moveInApi.pickSlot);
  const [chosenDate, setChosenDate] = useState<string>();
  const form = useForm({
    schema: moveInApi.pickSlot.body,
    initial: { slotId: null as string | null },
    async submit(body): Promise<void> {
      await pick.run({ params, body });
      toast(t('moveIn.slots.booked'));
      onDone();
    },
  });
  const choice = form.field('slotId');
  const dateOf = ({ startsAt }: Slot): string => dateIn(timezone, new Date(startsAt));

  return (
    <QueryView query={slots}>
      {({ items }) => {
        const free = items.filter((slot) => slot.id !== step.slot?.id && !slotObstacle(slot, now));
        const days = new Map(free.map((slot) => [dateOf(slot), formats.day(slot.startsAt, now)]));
        const date = chosenDate !== undefined && days.has(chosenDate) ? chosenDate : [...days.keys()][0];
        if (date === undefined) {
          const title = choice.error ?? t('moveIn.slots.none');
          return <Notice icon={CalendarClock} title={title} hint={t('moveIn.slots.noneHint')} />;
        }
        return (
          <>
            <Filters
              label={t('moveIn.slots.day')}
              options={Array.from(days, ([value, label]) => ({ value, label }))}
              value={date}
              onChange={(next) => {
                setChosenDate(next);
                form.reset();
              }}
            />
            <Choice
              label={t('moveIn.slots.choose')}
              options={free
                .filter((slot) => dateOf(slot) === date)
                .map((slot) => ({
                  value: slot.id,
                  label: describeSlot(slot, formats, now),
                  hint: t('moveIn.slots.placesLeft', { count: slot.placesLeft }),
                }))}
              {...choice}
            />
            <Submit form={form} label={t(step.slot ? 'moveIn.slots.change' : 'moveIn.slots.book')} />
          </>
        );
      }}
    </QueryView>
  );
}
