import { useNavigation } from '@react-navigation/native';
import { communityApi } from '@resident/domain/features/community/contract';
import { officeApi } from '@resident/domain/features/office/contract';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { type ReactNode, useState } from 'react';
import { ActionButton } from '../../core/ActionButton';
import { useCan } from '../../core/membership';
import { useOpenPath } from '../../core/navigation';
import { QueryView } from '../../core/QueryView';
import { useRead } from '../../core/reads';
import { Button } from '../../ui/Button';
import { dial } from '../../ui/dial';
import { Text } from '../../ui/Text';
import { t } from '../../ui/translate';
import { UnblockButton } from './BlockedPeople';
import { Byline } from './Byline';
import { nameOf } from './describe';
import { ReportForm } from './ReportForm';
import { SuspendForm } from './staff/forms';

interface Props {
  personId: string;
  /** That conversation needs no starting, and has a report of its own. */
  inDm?: true;
  onDone: () => void;
}

/** For a sheet: who someone is, and what one can do about them. */
export function PersonActions({ personId, inDm, onDone }: Props): ReactNode {
  const navigation = useNavigation();
  const openPath = useOpenPath();
  const resident = useCan('community.dm');
  const params = { personId };
  const query = useRead(communityApi.person, { params });
  const [explaining, setExplaining] = useState(false);

  function messageButton(staff: boolean): ReactNode {
    const leaveFor =
      (go: (id: string) => void) =>
      ({ id }: { id: string }): void => {
        onDone();
        go(id);
      };
    if (resident && !staff) {
      const open = leaveFor((conversationId) => navigation.navigate('Dm', { conversationId }));
      return (
        <ActionButton
          icon={Mail}
          label={t('community.person.message')}
          endpoint={communityApi.startDm}
          body={params}
          onDone={open}
        />
      );
    }
    if (!resident && staff) return null;
    return (
      <ActionButton
        icon={Mail}
        label={t(resident ? 'office.write' : 'community.person.office')}
        endpoint={officeApi.open}
        body={resident ? {} : { residentId: personId }}
        onDone={leaveFor((id) => openPath(`${resident ? 'office' : 'inbox'}/${id}`))}
      />
    );
  }

  if (explaining && query.data) {
    return resident ? (
      <ReportForm endpoint={communityApi.reportPerson} params={params} onDone={onDone} />
    ) : (
      <SuspendForm person={query.data} onDone={onDone} />
    );
  }
  return (
    <QueryView query={query}>
      {({ phone, present, blockId, ...person }) => (
        <>
          <Byline person={person} />
          {!present && <Text variant="muted">{t('community.person.gone')}</Text>}
          {present && !inDm && blockId === null && messageButton(person.floor === null)}
          {phone !== null && (
            <Button kind="secondary" icon={Phone} label={phone} onPress={() => dial(phone)} />
          )}
          {blockId !== null && <UnblockButton blockId={blockId} />}
          {resident && person.floor !== null && blockId === null && (
            <ActionButton
              kind="secondary"
              icon={Ban}
              label={t('community.block.block')}
              endpoint={communityApi.block}
              params={params}
              confirm={{
                title: t('community.block.confirm', { name: nameOf(person) }),
                hint: t('community.block.hint'),
              }}
              onDone={onDone}
            />
          )}
          {person.floor !== null && !inDm && (
            <Button
              kind="secondary"
              icon={resident ? Flag : Ban}
              label={t(resident ? 'community.report.person' : 'community.suspension.suspend')}
              onPress={() => setExplaining(true)}
            />
          )}
        </>
      )}
    </QueryView>
  );
}
