import { portfolioApi } from '@resident/domain/features/portfolio/contract';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../core/navigation';
import { useMe } from '../../core/reads';
import { Submit } from '../../core/Submit';
import { useAction } from '../../core/useAction';
import { useForm } from '../../core/useForm';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { t } from '../../ui/translate';
import { TextField } from '../../ui/TextField';

export function JoinScreen({ route, navigation }: ScreenProps<'Join'>): ReactNode {
  const { memberships = [], isAdmin, email = '' } = useMe().data ?? {};
  const unlinked = memberships.length === 0 && !isAdmin;
  const redeem = useAction(portfolioApi.redeemInvite);
  const form = useForm({
    schema: portfolioApi.redeemInvite.body,
    initial: { inviteCode: route.params?.code ?? '' },
    submit: async (body) =>
      navigation.reset({ routes: [{ name: 'Place', params: await redeem.run({ body }) }] }),
  });
  const leave = (): void => (navigation.canGoBack() ? navigation.goBack() : navigation.replace('Start'));

  return (
    <Screen title={t('portfolio.joinTitle')} width="narrow" onBack={unlinked ? undefined : leave}>
      {unlinked && <Text>{t('portfolio.noResidence')}</Text>}
      <TextField
        label={t('portfolio.inviteCode')}
        hint={t('portfolio.joinHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={form.submit}
        {...form.field('inviteCode')}
      />
      <Submit form={form} label={t('portfolio.join')} />
      <Text variant="muted">{t('accounts.signedInAs', { email })}</Text>
      <Button kind="secondary" label={t('accounts.profile')} onPress={() => navigation.navigate('Profile')} />
    </Screen>
  );
}
