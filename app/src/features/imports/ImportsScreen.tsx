import { importKinds } from '@resident/domain/features/imports/columns';
import { portfolioApi } from '@resident/domain/features/portfolio/contract';
import FileUp from 'lucide-react-native/icons/file-up';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { type ScreenProps, useOpenPath } from '../../core/navigation';
import { useOnline } from '../../core/online';
import { useRead } from '../../core/reads';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Filters } from '../../ui/Filters';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { t } from '../../ui/translate';
import { History } from './History';
import { useSpreadsheet } from './useSpreadsheet';

/** A roster emails nobody, so this is the step after it. */
function InvitesLink(): ReactNode {
  const openPath = useOpenPath();
  const count = useRead(portfolioApi.countInvites).data?.open ?? 0;
  if (count === 0) return null;
  return (
    <Card padded={false}>
      <Row
        icon={Mail}
        title={t('portfolio.setup.steps.invitations')}
        subtitle={t('portfolio.invites.open', { count })}
        onPress={() => openPath('residents/invites')}
      />
    </Card>
  );
}

export function ImportsScreen({ route, navigation }: ScreenProps<'Imports'>): ReactNode {
  const kind = route.params?.kind === 'roster' ? 'roster' : 'charges';
  const { choose, busy, error } = useSpreadsheet((draftId) =>
    navigation.navigate('ImportPreview', { kind, draftId }),
  );
  const online = useOnline();

  return (
    <Screen title={t('imports.title')}>
      <Filters
        label={t('imports.kindLabel')}
        options={importKinds.map((value) => ({ value, label: t(`imports.kind.${value}`) }))}
        value={kind}
        onChange={(chosen) => navigation.setParams({ kind: chosen })}
      />
      <Card>
        <Stack>
          <Text>{t(`imports.intro.${kind}`)}</Text>
          {error !== undefined && <Banner tone="danger" message={error} />}
          <Button icon={FileUp} label={t('imports.choose')} onPress={choose} busy={busy} disabled={!online} />
          <Text variant="muted">{t(online ? 'imports.formats' : 'connection.offlineAction')}</Text>
        </Stack>
      </Card>
      {kind === 'roster' && <InvitesLink />}
      <History />
    </Screen>
  );
}
