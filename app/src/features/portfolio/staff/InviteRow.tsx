import { dateIn } from '@resident/domain/core/calendar';
import { type Invite, portfolioApi } from '@resident/domain/features/portfolio/contract';
import { inviteLink } from '@resident/domain/features/portfolio/rules';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../core/ActionButton';
import { useFormats, useMembership } from '../../../core/membership';
import { serverUrl } from '../../../platform/server';
import { shareText } from '../../../platform/share';
import { Badge } from '../../../ui/Badge';
import { Button } from '../../../ui/Button';
import { Row } from '../../../ui/Row';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { t } from '../../../ui/translate';
import { space } from '../../../ui/theme';
import { toast } from '../../../ui/toast';

export function InviteRow({ invite, unitLabel }: { invite: Invite; unitLabel: string }): ReactNode {
  const { building } = useMembership();
  const formats = useFormats();
  const { id: inviteId, inviteCode: code, name, email, expired } = invite;
  const date = formats.date(dateIn(building.timezone, new Date(invite.expiresAt)));

  function share(): void {
    const place = `${building.name} ${unitLabel}`;
    shareText(t('portfolio.invite.shareText', { place, code, link: inviteLink(serverUrl, code) })).then(
      (outcome) => outcome === 'copied' && toast(t('portfolio.invite.copied')),
      () => toast(t('portfolio.invite.shareFailed')),
    );
  }

  return (
    <View>
      <Row
        icon={Mail}
        tone={expired ? 'neutral' : 'warning'}
        title={name ?? t(email ? 'portfolio.invite.invited' : 'portfolio.invite.anyone')}
        subtitle={[email, !expired && t('portfolio.invite.expires', { date })].filter(Boolean).join('\n')}
      />
      <Stack row style={styles.status}>
        {expired ? (
          <Badge tone="danger" label={t('portfolio.invite.expired')} />
        ) : (
          <Text selectable variant="strong" style={styles.code}>
            {code}
          </Text>
        )}
      </Stack>
      <Stack row wrap gap={space.xs} style={styles.actions}>
        {!expired && <Button kind="quiet" label={t('portfolio.invite.share')} onPress={share} />}
        <ActionButton
          kind="quiet"
          label={t(email && !expired ? 'portfolio.invite.resend' : 'portfolio.invite.renew')}
          endpoint={portfolioApi.resendInvite}
          params={{ inviteId }}
          onDone={() => toast(t('portfolio.invite.renewed'))}
        />
        <ActionButton
          kind="quiet"
          label={t('portfolio.invite.revoke')}
          endpoint={portfolioApi.revokeInvite}
          params={{ inviteId }}
          confirm={{ title: t('portfolio.invite.revokeTitle'), hint: t('portfolio.invite.revokeHint') }}
        />
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 1, fontVariant: ['tabular-nums'] },
  status: { marginTop: -space.sm, paddingStart: 68 },
  // Lines the first button's label up with the row's title.
  actions: { paddingStart: 59, paddingBottom: space.xs },
});
