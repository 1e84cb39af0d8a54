import { type ChecklistStep, type MoveIn, moveInApi } from '@resident/domain/features/move-in/contract';
import { awaitsResident, daysKeptAfterMoveOut } from '@resident/domain/features/move-in/rules';
import type { ReactNode } from 'react';
import { ActionButton } from '../../../core/ActionButton';
import { useFormats } from '../../../core/membership';
import { QueryView } from '../../../core/QueryView';
import { useRead } from '../../../core/reads';
import { Badge } from '../../../ui/Badge';
import { Banner } from '../../../ui/Banner';
import { Card } from '../../../ui/Card';
import { Column } from '../../../ui/Column';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { t } from '../../../ui/translate';
import { Answer, StepHeading } from '../Answer';
import { describeKind } from '../describe';
import { ReviewActions } from './ReviewActions';

function StepCard({ person, step }: { person: MoveIn; step: ChecklistStep }): ReactNode {
  const { id: stepId, title, status, submissionId } = step;
  return (
    <Card role="group" aria-label={title}>
      <StepHeading step={step} />
      {step.type === 'acknowledge' && step.submittedAt !== null && <Text variant="muted">{step.body}</Text>}
      <Answer step={step} />
      {!person.hasLeft && status === 'submitted' && submissionId !== null && (
        <ReviewActions submissionId={submissionId} />
      )}
      {!person.hasLeft && awaitsResident(status) && (
        <Stack row wrap justify="space-between">
          <Column>
            <Text variant="muted">{describeKind(step)}</Text>
          </Column>
          <ActionButton
            kind="quiet"
            label={t('moveIn.queue.waive')}
            endpoint={moveInApi.waive}
            params={{ memberId: person.id, stepId }}
            confirm={{
              title: t('moveIn.queue.waiveTitle', { title }),
              hint: t('moveIn.queue.waiveHint', { name: person.name }),
            }}
          />
        </Stack>
      )}
    </Card>
  );
}

/** One resident's steps, those to review first. */
export function PersonSteps({ memberId }: { memberId: string }): ReactNode {
  const formats = useFormats();
  const params = { memberId };
  return (
    <QueryView query={useRead(moveInApi.get, { params })}>
      {(person) => {
        const { name, unitLabel, startsOn, steps, moveInComplete, hasLeft } = person;
        const toReview = steps.filter(({ status }) => status === 'submitted');
        return (
          <>
            <Stack row wrap justify="space-between">
              <Column>
                <Text variant="heading">{t('moveIn.queue.person', { unit: unitLabel, name })}</Text>
                <Text variant="muted">{t('moveIn.queue.starts', { date: formats.date(startsOn) })}</Text>
              </Column>
              {moveInComplete && !hasLeft && (
                <Badge tone="accent" label={t('moveIn.queue.filter.finished')} />
              )}
            </Stack>
            {hasLeft && (
              <Banner tone="info" message={t('moveIn.queue.kept', { days: daysKeptAfterMoveOut })} />
            )}
            {[...toReview, ...steps.filter((step) => !toReview.includes(step))].map((step) => (
              <StepCard key={step.id} person={person} step={step} />
            ))}
            {!moveInComplete && !hasLeft && (
              <ActionButton
                kind="secondary"
                label={t('moveIn.queue.mark')}
                endpoint={moveInApi.markMovedIn}
                params={params}
                confirm={{ title: t('moveIn.queue.markTitle', { name }), hint: t('moveIn.queue.markHint') }}
              />
            )}
          </>
        );
      }}
    </QueryView>
  );
}
