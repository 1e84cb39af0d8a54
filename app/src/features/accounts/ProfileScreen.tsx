import { accountsApi } from '@resident/domain/features/accounts/contract';
import type { ReactNode } from 'react';
import { ActionButton } from '../../core/ActionButton';
import type { ScreenProps } from '../../core/navigation';
import { useMe } from '../../core/reads';
import { forgetSession, signOut } from '../../core/session';
import { Submit } from '../../core/Submit';
import { useAction } from '../../core/useAction';
import { useForm } from '../../core/useForm';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { t } from '../../ui/translate';
import { TextField } from '../../ui/TextField';
import { toast } from '../../ui/toast';
import { Toggle } from '../../ui/Toggle';
import { BlockedPeople } from '../community/surface';
import { NotificationSettingsLink } from '../notifications/surface';
import { PublicLinks } from '../stores/surface';
import { LanguageChoice } from './LanguageChoice';
import { OwnData } from './OwnData';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactNode {
  const { name = '', email = '', phone, phoneVisible = false } = useMe().data ?? {};
  const save = useAction(accountsApi.saveProfile);
  const form = useForm({
    schema: accountsApi.saveProfile.body,
    initial: { name, phone: phone ?? '', phoneVisible },
    submit: (body) => save.run({ body }).then(() => toast(t('common.saved'))),
  });

  return (
    <Screen title={t('accounts.profile')} width="narrow" onBack={() => navigation.goBack()}>
      <Card>
        <Stack>
          <TextField label={t('accounts.name')} autoComplete="name" {...form.field('name')} />
          <TextField
            label={t('common.optional', { label: t('accounts.phone') })}
            inputMode="tel"
            autoComplete="tel"
            {...form.field('phone')}
          />
          <Toggle
            label={t('accounts.phoneVisible')}
            hint={t('accounts.phoneVisibleHint')}
            {...form.field('phoneVisible')}
          />
          <Submit form={form} label={t('common.save')} />
        </Stack>
      </Card>
      <LanguageChoice />
      <NotificationSettingsLink />
      <BlockedPeople />
      <OwnData />
      <Text variant="muted">{t('accounts.signedInAs', { email })}</Text>
      <Button kind="secondary" label={t('accounts.signOut')} onPress={() => void signOut()} />
      <ActionButton
        kind="quiet"
        label={t('accounts.signOutEverywhere')}
        endpoint={accountsApi.signOut}
        body={{ everywhere: true }}
        confirm={{ title: t('accounts.signOutEverywhereTitle'), hint: t('accounts.signOutEverywhereHint') }}
        onDone={() => void forgetSession()}
      />
      <PublicLinks />
    </Screen>
  );
}
