import { communityApi } from '@resident/domain/features/community/contract';
import { postingBar } from '@resident/domain/features/community/rules';
import type { Conversation } from '@resident/domain/features/community/shapes';
import { type ReactNode, useState } from 'react';
import { ActionButton } from '../../core/ActionButton';
import { useFormats, useNow } from '../../core/membership';
import { useRead } from '../../core/reads';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { t } from '../../ui/translate';
import { UnblockButton } from './BlockedPeople';

export function HouseRules(): ReactNode {
  return <Text>{useRead(communityApi.standing).data?.houseRules ?? t('community.rules.standard')}</Text>;
}

function AcceptRules(): ReactNode {
  const [reading, setReading] = useState(false);
  return (
    <Stack gap={space.sm}>
      <Text variant="muted">{t('community.errors.rules_not_accepted')}</Text>
      <Button label={t('community.rules.read')} onPress={() => setReading(true)} />
      <Sheet open={reading} title={t('community.rules.title')} onClose={() => setReading(false)}>
        <HouseRules />
        <ActionButton label={t('community.rules.accept')} endpoint={communityApi.acceptRules} />
      </Sheet>
    </Stack>
  );
}

interface Props {
  place: Pick<Conversation, 'kind' | 'open' | 'blockId'>;
  children: ReactNode;
}

/** Shows its children to someone who may write here, and otherwise says why not. */
export function PostingGate({ place, children }: Props): ReactNode {
  const formats = useFormats();
  const {
    rulesAccepted = true,
    suspendedUntil = null,
    suspensionReason,
  } = useRead(communityApi.standing).data ?? {};
  const bar = postingBar(
    { ...place, blocking: place.blockId !== null, rulesAccepted, suspendedUntil },
    useNow(),
  );

  if (bar === 'rules_not_accepted') return <AcceptRules />;
  if (bar === 'suspended' && suspendedUntil !== null) {
    return (
      <Banner
        tone="warning"
        message={t('community.suspension.notice', {
          until: formats.moment(suspendedUntil),
          reason: suspensionReason ?? '',
        })}
      />
    );
  }
  if (bar === null) return children;
  const hasLeft = bar === 'closed' && place.kind !== 'thread';
  return (
    <Stack gap={space.sm}>
      <Banner tone="neutral" message={t(hasLeft ? 'community.personLeft' : `community.errors.${bar}`)} />
      {place.blockId !== null && <UnblockButton blockId={place.blockId} />}
    </Stack>
  );
}
