import { formatsFor } from '@resident/domain/core/format';
import { operationsApi, type TroubledJob } from '@resident/domain/features/operations/contract';
import { operationsMessages } from '@resident/domain/features/operations/messages';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { ActionButton } from '../../core/ActionButton';
import { useNow } from '../../core/membership';
import type { ScreenProps } from '../../core/navigation';
import { QueryView } from '../../core/QueryView';
import { useRead } from '../../core/reads';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { toast } from '../../ui/toast';
import { t } from '../../ui/translate';

// Failures are not announced, since an outage would announce thousands.
const refetchInterval = 5000;

/** A newer server may have kinds that this build has no words for. */
function isNamed(name: string): name is keyof typeof operationsMessages.kinds {
  return name in operationsMessages.kinds;
}

function Failure({ name, retrying, givenUp, since, lastError }: TroubledJob): ReactNode {
  const now = useNow();
  // Only spans of time are shown, which are the same in every zone.
  const formats = formatsFor({ timezone: 'UTC', locale: 'en' }, t);
  return (
    <Card>
      <Stack>
        <Text variant="heading">{isNamed(name) ? t(`operations.kinds.${name}`) : name}</Text>
        <Stack row wrap>
          {retrying > 0 && <Badge tone="warning" label={t('operations.retrying', { count: retrying })} />}
          {givenUp > 0 && <Badge tone="danger" label={t('operations.givenUp', { count: givenUp })} />}
          <Text variant="muted">{t('operations.since', { ago: formats.ago(since, now) })}</Text>
        </Stack>
        <Text>{t('operations.reason', { reason: lastError })}</Text>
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
  const failures = useRead(operationsApi.listFailures, {}, { refetchInterval });
  return (
    <Screen title={t('operations.title')} onBack={() => navigation.goBack()} onRefresh={failures.refetch}>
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
