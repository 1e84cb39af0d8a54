import { moveInApi, type Slot } from '@resident/domain/features/move-in/contract';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { ActionButton } from '../../../core/ActionButton';
import { QueryView } from '../../../core/QueryView';
import { Submit } from '../../../core/Submit';
import { useFormats, useNow } from '../../../core/membership';
import { useRead } from '../../../core/reads';
import { useAction } from '../../../core/useAction';
import { useForm } from '../../../core/useForm';
import { Banner } from '../../../ui/Banner';
import { Card } from '../../../ui/Card';
import { DateField } from '../../../ui/DateField';
import { NumberField } from '../../../ui/NumberField';
import { Row } from '../../../ui/Row';
import { Section } from '../../../ui/Section';
import { Sheet } from '../../../ui/Sheet';
import { TimeField } from '../../../ui/TimeField';
import { joined } from '../../../ui/joined';
import { t } from '../../../ui/translate';
import { describeSlot } from '../describe';

function SlotsForm({ stepId, onDone }: { stepId: string; onDone: () => void }): ReactNode {
  const add = useAction(moveInApi.addSlots);
  const form = useForm({
    schema: moveInApi.addSlots.body,
    draft: `move-in-slots:${stepId}`,
    initial: { firstDate: '', lastDate: '', startTime: '09:00', endTime: '12:00', capacity: 1 },
    submit: (body) => add.run({ params: { stepId }, body }).then(onDone),
  });
  return (
    <>
      <DateField label={t('moveIn.slots.firstDate')} {...form.field('firstDate')} />
      <DateField
        label={t('common.optional', { label: t('moveIn.slots.lastDate') })}
        hint={t('moveIn.slots.lastDateHint')}
        {...form.field('lastDate')}
      />
      <TimeField label={t('moveIn.slots.startTime')} {...form.field('startTime')} />
      <TimeField label={t('moveIn.slots.endTime')} {...form.field('endTime')} />
      <NumberField label={t('moveIn.slots.capacity')} {...form.field('capacity')} />
      <Submit form={form} label={t('moveIn.slots.offer')} />
    </>
  );
}

function SlotRow({ slot }: { slot: Slot }): ReactNode {
  const when = describeSlot(slot, useFormats(), useNow());
  const { id: slotId, unitLabels, placesLeft } = slot;
  const facts = [
    unitLabels.length > 0 && t('moveIn.slots.bookedBy', { units: unitLabels.join(', ') }),
    placesLeft > 0 && t('moveIn.slots.placesLeft', { count: placesLeft }),
  ];
  return (
    <Row
      title={when}
      subtitle={joined(...facts)}
      trailing={
        <ActionButton
          iconOnly
          icon={Trash}
          label={t('moveIn.slots.remove', { when })}
          endpoint={moveInApi.removeSlot}
          params={{ slotId }}
          confirm={{ title: t('moveIn.slots.removeTitle'), hint: t('moveIn.slots.removeHint') }}
        />
      }
    />
  );
}

export function SlotsSection({ stepId }: { stepId: string }): ReactNode {
  const [adding, setAdding] = useState(false);
  const close = (): void => setAdding(false);
  return (
    <Section
      title={t('moveIn.slots.title')}
      action={{ label: t('moveIn.slots.add'), onPress: () => setAdding(true) }}
    >
      <QueryView query={useRead(moveInApi.slots, { params: { stepId } })}>
        {({ items }) =>
          items.length === 0 ? (
            <Banner tone="warning" message={t('moveIn.slots.empty')} />
          ) : (
            <Card padded={false}>
              {items.map((slot) => (
                <SlotRow key={slot.id} slot={slot} />
              ))}
            </Card>
          )
        }
      </QueryView>
      <Sheet open={adding} title={t('moveIn.slots.add')} onClose={close}>
        <SlotsForm stepId={stepId} onDone={close} />
      </Sheet>
    </Section>
  );
}
