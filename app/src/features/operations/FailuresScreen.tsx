import { formatsFor } from '@resident/domain/core/format';
import { operationsApi, type TroubledJob } from '@resident/domain/features/operations/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { ActionButton } from '../../core/ActionButton';
import { useNow } from '../../core/membership';
import type { ScreenProps } from '../../core/navigation';
import { QueryView } from '../../core/QueryView';
import { useRead } from '../../core/reads';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { toast } from '../../ui/toast';
import { t } from '../../ui/translate';

const named = ['deliver-ios', 'deliver-android', 'deliver-web', 'deliver-email', 'send-mail'] as const;

function Failure({ name, retrying, givenUp, since, lastError }: TroubledJob): ReactNode {
  const now = useNow();
  const kind = named.find((each) => each === name);
  // Only spans of time are shown, which are the same in every zone.
  const formats = formatsFor({ timezone: 'UTC', locale: 'en' }, t);
  return (
    <Card>
      <Stack>
        <Text variant="heading">{kind ? t(`operations.kinds.${kind}`) : name}</Text>
        <Stack row wrap>
          {retrying > 0 && <Badge tone="warning" label={t('operations.retrying', { count: retrying })} />}
          {givenUp > 0 && <Badge tone="danger" label={t('operations.givenUp', { count: givenUp })} />}
          <Text variant="muted">{t('operations.since', { ago: formats.ago(since, now) })}</Text>
        </Stack>
        <Text>{lastError}</Text>
        <ActionButton
          kind="secondary"
          label={t('operations.retry')}
          endpoint={operationsApi.retry}
          body={{ name }}
          onDone={({ retried }) => toast(t('operations.retried', { count: retried }))}
        />
      </Stack>
    </Card>
  );
}

export function FailuresScreen({ navigation }: ScreenProps<'Failures'>): ReactNode {
  const failures = useRead(operationsApi.listFailures);
  return (
    <Screen
      title={t('operations.title')}
      onBack={() => navigation.goBack()}
      onRefresh={failures.refetch}
      actions={
        <IconButton
          icon={RefreshCw}
          label={t('operations.refresh')}
          onPress={() => void failures.refetch()}
        />
      }
    >
      <QueryView query={failures}>
        {({ items }) =>
          items.length === 0 ? (
            <Notice icon={CircleCheck} title={t('operations.empty')} hint={t('operations.emptyHint')} />
          ) : (
            items.map((job) => <Failure key={job.name} {...job} />)
          )
        }
      </QueryView>
    </Screen>
  );
}
