import { type Checklist, type ChecklistStep, moveInApi } from '@resident/domain/features/move-in/contract';
import { blockerOf, isDone, progressOf } from '@resident/domain/features/move-in/rules';
import Check from 'lucide-react-native/icons/check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useFormats, useNow } from '../../core/membership';
import type { ScreenProps } from '../../core/navigation';
import { QueryView } from '../../core/QueryView';
import { useRead } from '../../core/reads';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { t } from '../../ui/translate';
import { describeKind, describeSlot, statusLook, typeIcons } from './describe';
import { ProgressCard } from './ProgressCard';

function StepRow(props: { checklist: Checklist; step: ChecklistStep; onPress: () => void }): ReactNode {
  const { checklist, step, onPress } = props;
  const formats = useFormats();
  const now = useNow();
  const { title, status, slot, rejectReason } = step;
  const blocker = blockerOf(checklist, step);
  if (blocker) {
    const subtitle = t('moveIn.blocked', { title: blocker.title });
    return <Row icon={Lock} tone="neutral" title={title} subtitle={subtitle} onPress={onPress} />;
  }
  const look = statusLook(status);
  const done = isDone(status);
  return (
    <Row
      icon={done ? Check : typeIcons[step.type]}
      tone={look.tone}
      muted={done}
      title={title}
      subtitle={
        slot ? describeSlot(slot, formats, now) : (rejectReason ?? (done ? null : describeKind(step)))
      }
      trailing={<Badge {...look} />}
      onPress={onPress}
    />
  );
}

function Summary({ moveInComplete, steps }: Checklist): ReactNode {
  if (moveInComplete || progressOf(steps).finished)
    return <Notice icon={ClipboardCheck} title={t('moveIn.complete')} />;
  if (steps.length > 0) return <ProgressCard steps={steps} />;
  return <Notice icon={ClipboardCheck} title={t('moveIn.nothing')} hint={t('moveIn.nothingHint')} />;
}

export function ChecklistScreen({ navigation }: ScreenProps<'Checklist'>): ReactNode {
  const query = useRead(moveInApi.checklist);
  return (
    <Screen title={t('moveIn.title')} onRefresh={query.refetch}>
      <QueryView query={query}>
        {(checklist) => (
          <>
            <Summary {...checklist} />
            {checklist.steps.length > 0 && (
              <Card padded={false}>
                {checklist.steps.map((step) => (
                  <StepRow
                    key={step.id}
                    checklist={checklist}
                    step={step}
                    onPress={() => navigation.navigate('ChecklistStep', { stepId: step.id })}
                  />
                ))}
              </Card>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
