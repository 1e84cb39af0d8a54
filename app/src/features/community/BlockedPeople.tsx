import { communityApi } from '@resident/domain/features/community/contract';
import type { ReactNode } from 'react';
import { ActionButton } from '../../core/ActionButton';
import { useRead } from '../../core/reads';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { t } from '../../ui/translate';

export function UnblockButton({ blockId }: { blockId: string }): ReactNode {
  return (
    <ActionButton
      kind="secondary"
      label={t('community.block.unblock')}
      endpoint={communityApi.unblock}
      params={{ blockId }}
    />
  );
}

export function BlockedPeople(): ReactNode {
  const blocks = useRead(communityApi.blocks).data?.items ?? [];
  if (blocks.length === 0) return null;
  return (
    <Section title={t('community.block.list')}>
      <Card padded={false}>
        {blocks.map(({ id, name }) => (
          <Row key={id} title={name} trailing={<UnblockButton blockId={id} />} />
        ))}
      </Card>
    </Section>
  );
}
