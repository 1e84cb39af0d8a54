import { type Member, portfolioApi, type Tenancy } from '@resident/domain/features/portfolio/contract';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Phone from 'lucide-react-native/icons/phone';
import User from 'lucide-react-native/icons/user';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactNode } from 'react';
import { ActionButton } from '../../../core/ActionButton';
import { useCan, useFormats, useMembership } from '../../../core/membership';
import { useOpenPath } from '../../../core/navigation';
import { Badge } from '../../../ui/Badge';
import { Card } from '../../../ui/Card';
import { dial } from '../../../ui/dial';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/Row';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { t } from '../../../ui/translate';
import { space } from '../../../ui/theme';
import { useLayout } from '../../../ui/useLayout';
import { InviteRow } from './InviteRow';
import { TenancyActions } from './TenancyActions';

const phaseTones = { current: 'accent', upcoming: 'info', ended: 'neutral' } as const;
const padded = { padding: space.lg };

type MemberProps = Pick<Tenancy, 'transfersTo'> & { member: Member; removable: boolean };

function MemberRow({ member, removable, transfersTo }: MemberProps): ReactNode {
  const name = member.name || member.email;
  const { phone } = member;
  const { wide } = useLayout();
  return (
    <Row
      icon={User}
      title={member.name || t('portfolio.unnamed')}
      subtitle={[member.email, member.phone].filter(Boolean).join('\n')}
      trailing={
        <Stack row gap={space.xs}>
          {phone !== null && !wide && (
            <IconButton
              icon={Phone}
              label={t('portfolio.tenancy.call', { name })}
              onPress={() => dial(phone)}
            />
          )}
          {removable && (
            <ActionButton
              iconOnly
              icon={UserMinus}
              label={t('portfolio.tenancy.removeMember', { name })}
              endpoint={portfolioApi.removeMember}
              params={{ memberId: member.id }}
              confirm={{
                title: t('portfolio.tenancy.removeTitle', { name }),
                hint: transfersTo
                  ? t('portfolio.tenancy.removeBothHint', transfersTo)
                  : t('portfolio.tenancy.removeHint'),
              }}
            />
          )}
        </Stack>
      }
    />
  );
}

export function TenancyCard({ tenancy, unitLabel }: { tenancy: Tenancy; unitLabel: string }): ReactNode {
  const { phase, startsOn, leaseEndsOn, lastDay, movedOutOn, transfersTo, members, invites } = tenancy;
  const open = useOpenPath();
  const { date } = useFormats();
  const { isArchived } = useMembership().building;
  const manages = useCan('tenancies.manage') && !isArchived;
  const editable = manages && phase !== 'ended';
  const dates = [
    t('portfolio.tenancy.since', { date: date(startsOn) }),
    movedOutOn
      ? t(movedOutOn < startsOn ? 'portfolio.tenancy.calledOff' : 'portfolio.tenancy.movedOut', {
          date: date(movedOutOn),
        })
      : leaseEndsOn && t('portfolio.tenancy.leaseEnds', { date: date(leaseEndsOn) }),
  ];

  return (
    <Card padded={false}>
      <Stack row wrap gap={space.sm} style={padded}>
        <Badge label={t(`portfolio.phase.${phase}`)} tone={phaseTones[phase]} />
        {lastDay !== null && phase !== 'ended' && (
          <Badge tone="warning" label={t('portfolio.moveOut.leaving', { date: date(lastDay) })} />
        )}
        <Text variant="muted">{dates.filter(Boolean).join(', ')}</Text>
      </Stack>
      {transfersTo && (
        <Row
          icon={ArrowRightLeft}
          tone="info"
          title={t(phase === 'ended' ? 'portfolio.transfer.past' : 'portfolio.transfer.pending', transfersTo)}
          onPress={() => open(`residents/${transfersTo.unitId}`)}
        />
      )}
      {members.map((member) => (
        <MemberRow key={member.id} member={member} removable={editable} transfersTo={transfersTo} />
      ))}
      {invites.map((invite) => (
        <InviteRow key={invite.id} invite={invite} unitLabel={unitLabel} />
      ))}
      {phase !== 'ended' && members.length + invites.length === 0 && (
        <Text tone="neutral" style={padded}>
          {t(editable ? 'portfolio.nobodyYet' : 'portfolio.nobodyJoined')}
        </Text>
      )}
      {manages && <TenancyActions key="actions" tenancy={tenancy} />}
    </Card>
  );
}
