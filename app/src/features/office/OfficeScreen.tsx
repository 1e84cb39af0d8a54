import { officeApi } from '@resident/domain/features/office/contract';
import Clock from 'lucide-react-native/icons/clock';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { ActionButton } from '../../core/ActionButton';
import { ConnectionBanner } from '../../core/ConnectionBanner';
import { useMembership } from '../../core/membership';
import type { ScreenProps } from '../../core/navigation';
import { useRead } from '../../core/reads';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { dial } from '../../ui/dial';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { toast } from '../../ui/toast';
import { t } from '../../ui/translate';

function writeEmail(address: string): void {
  Linking.openURL(`mailto:${address.split('@').map(encodeURIComponent).join('@')}`).catch(() =>
    toast(address),
  );
}

/** The building's details come with the saved membership, so they also show offline. */
export function OfficeScreen({ navigation }: ScreenProps<'Office'>): ReactNode {
  const { name, address, officeHours, officePhone, officeEmail, emergencyPhone } = useMembership().building;
  const query = useRead(officeApi.list);
  const own = query.data?.items[0];
  const open = ({ id }: { id: string }): void => navigation.navigate('Conversation', { conversationId: id });

  return (
    <Screen
      title={t('office.title')}
      eyebrow={name}
      onRefresh={query.refetch}
      banner={<ConnectionBanner query={query} />}
    >
      {own ? (
        <Card padded={false}>
          <Row
            icon={MessageCircle}
            title={t('office.write')}
            subtitle={own.preview}
            trailing={
              own.unread > 0 && (
                <Badge tone="info" label={t('community.chat.unread', { count: own.unread })} />
              )
            }
            onPress={() => open(own)}
          />
        </Card>
      ) : (
        <ActionButton
          icon={MessageCircle}
          label={t('office.write')}
          endpoint={officeApi.open}
          body={{}}
          onDone={open}
        />
      )}
      <Text variant="muted">{t('office.writeHint')}</Text>
      <Section title={t('office.contacts')}>
        {(officeHours ?? officePhone ?? officeEmail ?? address) === null ? (
          <Text tone="neutral">{t('office.noContacts')}</Text>
        ) : (
          <Card padded={false}>
            {officeHours ? <Row icon={Clock} title={t('office.hours')} subtitle={officeHours} /> : null}
            {officePhone ? (
              <Row
                icon={Phone}
                title={t('office.phone')}
                subtitle={officePhone}
                onPress={() => dial(officePhone)}
              />
            ) : null}
            {officeEmail ? (
              <Row
                icon={Mail}
                title={t('office.email')}
                subtitle={officeEmail}
                onPress={() => writeEmail(officeEmail)}
              />
            ) : null}
            {address ? <Row icon={MapPin} title={t('office.address')} subtitle={address} /> : null}
          </Card>
        )}
        {emergencyPhone !== null && (
          <>
            <Card padded={false}>
              <Row
                icon={Siren}
                tone="danger"
                title={t('office.emergency')}
                subtitle={emergencyPhone}
                onPress={() => dial(emergencyPhone)}
              />
            </Card>
            <Text variant="muted">{t('office.emergencyHint')}</Text>
          </>
        )}
      </Section>
    </Screen>
  );
}
