import { communityApi } from '@resident/domain/features/community/contract';
import type { Review } from '@resident/domain/features/community/moderation-contract';
import { type ReactNode, useState } from 'react';
import { ActionButton } from '../../../core/ActionButton';
import { useFormats } from '../../../core/membership';
import { Submit } from '../../../core/Submit';
import { useAction } from '../../../core/useAction';
import { useForm } from '../../../core/useForm';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Choice } from '../../../ui/Choice';
import { Sheet } from '../../../ui/Sheet';
import { Stack } from '../../../ui/Stack';
import { TextField } from '../../../ui/TextField';
import { space } from '../../../ui/theme';
import { toast } from '../../../ui/toast';
import { t } from '../../../ui/translate';
import { nameOf } from '../describe';

interface FormProps {
  review: Review;
  onDone: () => void;
}

const lengths = [1, 7, 30];

function reasonWords({ person }: Review): { label: string; hint: string } {
  return {
    label: t('community.moderation.reason'),
    hint: t('community.moderation.reasonHint', { name: nameOf(person) }),
  };
}

function RemoveForm({ review, onDone }: FormProps): ReactNode {
  const remove = useAction(communityApi.remove);
  const form = useForm({
    schema: communityApi.remove.body,
    initial: { reason: '' },
    draft: `remove:${review.id}`,
    submit: (body) => remove.run({ params: { reviewId: review.id }, body }).then(onDone),
  });
  return (
    <>
      <TextField {...reasonWords(review)} multiline {...form.field('reason')} />
      <Submit form={form} label={t('community.moderation.remove')} />
    </>
  );
}

function SuspendForm({ review, onDone }: FormProps): ReactNode {
  const suspend = useAction(communityApi.suspend);
  const form = useForm({
    schema: communityApi.suspend.body,
    initial: { days: 7, reason: '' },
    draft: `suspend:${review.id}`,
    submit: (body) => suspend.run({ params: { personId: review.person.id }, body }).then(onDone),
  });
  const days = form.field('days');
  return (
    <>
      <Choice
        label={t('community.suspension.length')}
        options={lengths.map((count) => ({
          value: String(count),
          label: t('community.suspension.days', { count }),
        }))}
        value={String(days.value)}
        onChange={(value) => days.onChange(Number(value))}
      />
      <TextField {...reasonWords(review)} multiline {...form.field('reason')} />
      <Submit form={form} label={t('community.suspension.suspend')} />
    </>
  );
}

function outcomeOfKeeping({ subject, heldFor, hidden }: Review): 'person' | 'held' | 'hidden' | 'visible' {
  if (subject === 'person') return 'person';
  if (heldFor !== null) return 'held';
  return hidden ? 'hidden' : 'visible';
}

export function ReviewActions({ review, onClosed }: { review: Review; onClosed: () => void }): ReactNode {
  const { id, subject, person, suspendedUntil } = review;
  const formats = useFormats();
  const [asking, setAsking] = useState<'remove' | 'suspend'>();
  const close = (): void => setAsking(undefined);
  const decided = (): void => {
    toast(t('community.moderation.done'));
    onClosed();
  };
  return (
    <>
      {suspendedUntil !== null && (
        <Banner
          tone="warning"
          message={t('community.suspension.until', { until: formats.moment(suspendedUntil) })}
        />
      )}
      <Stack row wrap gap={space.sm}>
        <ActionButton
          label={t(`community.moderation.restore.${outcomeOfKeeping(review)}`)}
          endpoint={communityApi.restore}
          params={{ reviewId: id }}
          onDone={decided}
        />
        {subject !== 'person' && (
          <Button
            kind="secondary"
            label={t('community.moderation.remove')}
            onPress={() => setAsking('remove')}
          />
        )}
        {person.floor !== null && suspendedUntil === null && (
          <Button
            kind="secondary"
            label={t('community.suspension.suspend')}
            onPress={() => setAsking('suspend')}
          />
        )}
      </Stack>
      <Sheet
        open={asking !== undefined}
        title={t(asking === 'suspend' ? 'community.suspension.suspend' : 'community.moderation.remove')}
        onClose={close}
      >
        {asking === 'suspend' ? (
          <SuspendForm review={review} onDone={close} />
        ) : (
          <RemoveForm review={review} onDone={decided} />
        )}
      </Sheet>
    </>
  );
}
