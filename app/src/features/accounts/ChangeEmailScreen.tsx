import { accountsApi } from '@resident/domain/features/accounts/contract';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../core/navigation';
import { useMe } from '../../core/reads';
import { useAction } from '../../core/useAction';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { toast } from '../../ui/toast';
import { t } from '../../ui/translate';
import { CodeConfirmation } from './CodeConfirmation';

export function ChangeEmailScreen({ navigation }: ScreenProps<'ChangeEmail'>): ReactNode {
  const email = useMe().data?.email ?? '';
  const request = useAction(accountsApi.requestEmailChange);
  const change = useAction(accountsApi.changeEmail);
  return (
    <Screen title={t('accounts.changeEmail')} width="narrow" onBack={() => navigation.goBack()}>
      <Text tone="neutral">{t('accounts.changeEmailHint', { email })}</Text>
      <CodeConfirmation
        address={{ label: t('accounts.newEmail') }}
        confirmLabel={t('accounts.changeEmail')}
        request={(body) => request.run({ body })}
        confirm={async (body) => {
          await change.run({ body });
          toast(t('accounts.emailChanged'));
          navigation.goBack();
        }}
      />
    </Screen>
  );
}
