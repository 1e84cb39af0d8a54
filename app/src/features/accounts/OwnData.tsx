import { useNavigation } from '@react-navigation/native';
import { accountsApi } from '@resident/domain/features/accounts/contract';
import Download from 'lucide-react-native/icons/download';
import Mail from 'lucide-react-native/icons/mail';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useDownload } from '../../core/files/useDownload';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { t } from '../../ui/translate';

export function OwnData(): ReactNode {
  const navigation = useNavigation();
  const { start, busy } = useDownload(accountsApi.downloadData, 'save');
  return (
    <Card padded={false}>
      <Row icon={Mail} title={t('accounts.changeEmail')} onPress={() => navigation.navigate('ChangeEmail')} />
      <Row
        icon={Download}
        title={t('accounts.download')}
        trailing={busy && <ActivityIndicator aria-label={t('common.loading')} />}
        onPress={() => start('resident-data.json')}
      />
      <Row
        icon={Trash}
        tone="danger"
        title={t('accounts.deletion.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Card>
  );
}
