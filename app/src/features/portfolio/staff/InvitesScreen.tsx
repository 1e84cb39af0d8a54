import { type Invite, type InviteCounts, portfolioApi } from '@resident/domain/features/portfolio/contract';
import Mail from 'lucide-react-native/icons/mail';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { ActionButton } from '../../../core/ActionButton';
import { FormButton } from '../../../core/FormButton';
import { useFormats, useNow } from '../../../core/membership';
import type { ScreenProps } from '../../../core/navigation';
import { PagedList } from '../../../core/PagedList';
import { useList, useRead } from '../../../core/reads';
import { Badge } from '../../../ui/Badge';
import { Card } from '../../../ui/Card';
import { Row } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { space } from '../../../ui/theme';
import { toast } from '../../../ui/toast';
import { t } from '../../../ui/translate';
import { Letters } from './Letters';

function Actions({ counts }: { counts: InviteCounts }): ReactNode {
  const { open, emailable, expired } = counts;
  return (
    <Card>
      <Stack gap={space.xs}>
        <Text variant="strong">{t('portfolio.invites.open', { count: open })}</Text>
        {emailable > 0 && <Text variant="muted">{t('portfolio.invites.emailHint')}</Text>}
      </Stack>
      <Stack row wrap gap={space.sm}>
        {emailable > 0 && (
          <ActionButton
            icon={Mail}
            label={t('portfolio.invites.email', { count: emailable })}
            endpoint={portfolioApi.emailInvites}
            onDone={({ count }) => toast(t('portfolio.invites.emailed', { count }))}
          />
        )}
        {open > expired && (
          <FormButton icon={Printer} label={t('portfolio.invites.letters')}>
            {() => <Letters counts={counts} />}
          </FormButton>
        )}
        {expired > 0 && (
          <ActionButton
            kind="secondary"
            label={t('portfolio.invites.renew', { count: expired })}
            endpoint={portfolioApi.renewInvites}
          />
        )}
      </Stack>
    </Card>
  );
}

function Flag({ invite: { email, emailedAt, expired } }: { invite: Invite }): ReactNode {
  if (expired) return <Badge tone="danger" label={t('portfolio.invite.expired')} />;
  if (emailedAt) return null;
  return (
    <Badge tone="warning" label={t(email ? 'portfolio.invites.notEmailed' : 'portfolio.invites.noEmail')} />
  );
}

export function InvitesScreen({ navigation }: ScreenProps<'Invites'>): ReactNode {
  const invites = useList(portfolioApi.listInvites);
  const counts = useRead(portfolioApi.countInvites).data;
  const { ago } = useFormats();
  const now = useNow();
  return (
    <Screen title={t('portfolio.invites.title')} onBack={() => navigation.goBack()} scroll={false}>
      {counts && counts.open > 0 && <Actions counts={counts} />}
      <PagedList
        query={invites}
        empty={{ icon: Mail, title: t('portfolio.invites.empty'), hint: t('portfolio.invites.emptyHint') }}
        renderItem={(invite) => (
          <Row
            title={`${invite.unitLabel} · ${invite.name ?? t('portfolio.unnamed')}`}
            subtitle={[
              invite.email,
              invite.emailedAt && t('portfolio.invites.emailedAgo', { ago: ago(invite.emailedAt, now) }),
            ]
              .filter(Boolean)
              .join('\n')}
            trailing={<Flag invite={invite} />}
            onPress={() => navigation.navigate('Unit', { unitId: invite.unitId })}
          />
        )}
      />
    </Screen>
  );
}
