import { communityApi } from '@resident/domain/features/community/contract';
import type { Review } from '@resident/domain/features/community/moderation-contract';
import { type ReactNode, useState } from 'react';
import { ActionButton } from '../../../core/ActionButton';
import { useFormats } from '../../../core/membership';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Sheet } from '../../../ui/Sheet';
import { Stack } from '../../../ui/Stack';
import { space } from '../../../ui/theme';
import { toast } from '../../../ui/toast';
import { t } from '../../../ui/translate';
import { RemoveForm, SuspendForm } from './forms';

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
          <SuspendForm person={person} onDone={close} />
        ) : (
          <RemoveForm params={{ reviewId: id }} person={person} onDone={decided} />
        )}
      </Sheet>
    </>
  );
}
