import { accountsApi } from '@resident/domain/features/accounts/contract';
import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { call } from '../../core/api';
import { forgetSession } from '../../core/session';
import { Card } from '../../ui/Card';
import { Detail } from '../../ui/Detail';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { toast } from '../../ui/toast';
import { t } from '../../ui/translate';
import { CodeConfirmation } from './CodeConfirmation';
import { closeDeletionPage } from './deletion-page';

const goes = ['profile', 'posts', 'documents'] as const;
const stays = ['ledger', 'repairs', 'notices', 'reported'] as const;

/** Without `email`, it is the page for someone who is not signed in. */
export function DeleteAccount({ email, onBack }: { email?: string; onBack: () => void }): ReactNode {
  return (
    <Screen
      title={t('accounts.deletion.title')}
      eyebrow={email ?? t('appName')}
      width="narrow"
      onBack={onBack}
    >
      <Text>{t('accounts.deletion.hint')}</Text>
      <Card>
        <Text variant="heading">{t('accounts.deletion.goesTitle')}</Text>
        {goes.map((what) => (
          <Detail key={what} icon={Trash}>
            {t(`accounts.deletion.goes.${what}`)}
          </Detail>
        ))}
      </Card>
      <Card>
        <Text variant="heading">{t('accounts.deletion.staysTitle')}</Text>
        {stays.map((what) => (
          <Detail key={what} icon={Archive}>
            {t(`accounts.deletion.stays.${what}`)}
          </Detail>
        ))}
      </Card>
      <CodeConfirmation
        destructive
        address={email === undefined ? { label: t('accounts.email') } : { email }}
        confirmLabel={t('accounts.deletion.confirm')}
        request={(body) => call(accountsApi.requestDeletion, { body })}
        confirm={async (body) => {
          await call(accountsApi.deleteAccount, { body });
          closeDeletionPage();
          await forgetSession();
          toast(t('accounts.deletion.done'));
        }}
      />
    </Screen>
  );
}
