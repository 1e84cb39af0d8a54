import { type Setup, type SetupStep, setupSteps } from '@resident/domain/features/portfolio/setup-contract';
import { useLinkTo } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import type { ReactNode } from 'react';
import { useMembership } from '../../../core/membership';
import { useMe } from '../../../core/reads';
import { Badge } from '../../../ui/Badge';
import { Card } from '../../../ui/Card';
import { Row } from '../../../ui/Row';
import { Text } from '../../../ui/Text';
import { t } from '../../../ui/translate';

function progressOf(done: Setup['done']): string {
  const count = setupSteps.filter((step) => done[step]).length;
  return t('portfolio.setup.progress', { done: count, total: setupSteps.length });
}

export function SetupChecklist({ setup: { done } }: { setup: Setup }): ReactNode {
  const { id, building } = useMembership();
  const linkTo = useLinkTo();
  const adminPage = useMe().data?.isAdmin ? `/admin/buildings/${building.id}` : undefined;
  const roster = `/m/${id}/import?kind=roster`;
  const links: Record<SetupStep, string | undefined> = {
    building: adminPage,
    units: adminPage ?? roster,
    residents: roster,
    moveInSteps: `/m/${id}/move-ins/steps`,
    staff: adminPage,
    invitations: `/m/${id}/residents/invites`,
  };
  return (
    <>
      <Text variant="muted">{progressOf(done)}</Text>
      <Card padded={false}>
        {setupSteps.map((step) => {
          const link = links[step];
          return (
            <Row
              key={step}
              icon={done[step] ? Check : Circle}
              tone={done[step] ? 'accent' : 'neutral'}
              muted={done[step]}
              title={t(`portfolio.setup.steps.${step}`)}
              subtitle={done[step] ? null : t(`portfolio.setup.hints.${step}`)}
              trailing={done[step] && <Badge tone="accent" label={t('common.done')} />}
              onPress={link === undefined ? undefined : () => linkTo(link)}
            />
          );
        })}
      </Card>
    </>
  );
}
