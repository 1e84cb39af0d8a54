import { accountsApi } from '@resident/domain/features/accounts/contract';
import type { ReactNode } from 'react';
import { signOut } from '../../core/session';
import { Submit } from '../../core/Submit';
import { useAction } from '../../core/useAction';
import { useForm } from '../../core/useForm';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { t } from '../../ui/translate';
import { TextField } from '../../ui/TextField';

export function NameScreen(): ReactNode {
  const save = useAction(accountsApi.saveProfile);
  const form = useForm({
    schema: accountsApi.saveProfile.body,
    initial: { name: '' },
    submit: (body) => save.run({ body }),
  });
  return (
    <Screen title={t('accounts.nameTitle')} eyebrow={t('appName')} width="narrow">
      <Text>{t('accounts.nameHint')}</Text>
      <TextField
        label={t('accounts.name')}
        autoComplete="name"
        autoFocus
        onSubmitEditing={form.submit}
        {...form.field('name')}
      />
      <Submit form={form} label={t('accounts.continue')} />
      <Button kind="quiet" label={t('accounts.otherEmail')} onPress={() => void signOut()} />
    </Screen>
  );
}
