import { type Checklist, type ChecklistStep, moveInApi } from '@resident/domain/features/move-in/contract';
import { awaitsResident, blockerOf, canPickSlot } from '@resident/domain/features/move-in/rules';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useNow } from '../../core/membership';
import type { ScreenProps } from '../../core/navigation';
import { QueryView } from '../../core/QueryView';
import { useRead } from '../../core/reads';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { LinkedText } from '../../ui/LinkedText';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { t } from '../../ui/translate';
import { Answer, StepHeading } from './Answer';
import { AnswerForm } from './AnswerForm';
import { SlotForm } from './SlotForm';

function Action({
  checklist,
  step,
  onDone,
  onOpen,
}: {
  checklist: Checklist;
  step: ChecklistStep;
  onDone: () => void;
  onOpen: (stepId: string) => void;
}): ReactNode {
  const now = useNow();
  const blocker = blockerOf(checklist, step);
  if (blocker) {
    return (
      <>
        <Banner tone="warning" icon={Lock} message={t('moveIn.blocked', { title: blocker.title })} />
        <Button kind="secondary" label={t('moveIn.openBlocker')} onPress={() => onOpen(blocker.id)} />
      </>
    );
  }
  if (step.type === 'slot') return canPickSlot(step, now) && <SlotForm step={step} onDone={onDone} />;
  // New words need a new tick.
  const key = step.type === 'acknowledge' ? step.version : step.id;
  return awaitsResident(step.status) && <AnswerForm key={key} step={step} onDone={onDone} />;
}

export function ChecklistStepScreen({ route, navigation }: ScreenProps<'ChecklistStep'>): ReactNode {
  const query = useRead(moveInApi.checklist);
  const back = (): void => navigation.popTo('Checklist');
  return (
    <Screen title={t('moveIn.title')} onBack={back} onRefresh={query.refetch}>
      <QueryView query={query}>
        {(checklist) => {
          const step = checklist.steps.find(({ id }) => id === route.params.stepId);
          if (!step) return <Notice title={t('errors.not_found')} />;
          return (
            <>
              <Card>
                <StepHeading step={step} />
                {step.body !== '' && <LinkedText>{step.body}</LinkedText>}
                <Answer step={step} />
              </Card>
              <Action
                key={step.id}
                checklist={checklist}
                step={step}
                onDone={back}
                onOpen={(stepId) => navigation.setParams({ stepId })}
              />
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}
