import { useNavigation, useRoute } from '@react-navigation/native';
import Activity from 'lucide-react-native/icons/activity';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import FileText from 'lucide-react-native/icons/file-text';
import KeyRound from 'lucide-react-native/icons/key-round';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useMe } from '../../core/reads';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { t } from '../../ui/translate';

/** Where a person can go whichever residence they are in. */
export function AccountLinks(): ReactNode {
  const navigation = useNavigation();
  const choosing = useRoute().name === 'Picker';
  const { name, isAdmin } = useMe().data ?? {};
  return (
    <Card padded={false}>
      {isAdmin && (
        <Row
          icon={Settings}
          title={t('portfolio.admin.area')}
          onPress={() => navigation.navigate('Buildings')}
        />
      )}
      {isAdmin && (
        <Row
          icon={ShieldCheck}
          title={t('portfolio.admin.admins')}
          onPress={() => navigation.navigate('Admins')}
        />
      )}
      {isAdmin && (
        <Row
          icon={FileText}
          title={t('stores.editor.title')}
          onPress={() => navigation.navigate('PublicPages')}
        />
      )}
      {isAdmin && (
        <Row icon={Activity} title={t('operations.title')} onPress={() => navigation.navigate('Failures')} />
      )}
      <Row
        icon={User}
        title={t('accounts.profile')}
        subtitle={name}
        onPress={() => navigation.navigate('Profile')}
      />
      {!choosing && (
        <Row
          icon={ArrowLeftRight}
          title={t('portfolio.switch')}
          onPress={() => navigation.navigate('Picker')}
        />
      )}
      <Row icon={KeyRound} title={t('portfolio.joinAnother')} onPress={() => navigation.navigate('Join')} />
    </Card>
  );
}
