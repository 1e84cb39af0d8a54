import type { ReactNode } from 'react';
import type { ScreenProps } from '../../core/navigation';
import { QueryView } from '../../core/QueryView';
import { Card } from '../../ui/Card';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { t } from '../../ui/translate';
import { Composer } from './Composer';
import { useRequest } from './queries';
import { RequestOverview } from './RequestOverview';
import { Timeline } from './Timeline';

export function RequestScreen({ route, navigation }: ScreenProps<'Request'>): ReactNode {
  const query = useRequest(route.params.requestId);
  const shown = query.error?.refused ? undefined : query.data;
  const open = (requestId: string): void => navigation.push('Request', { requestId });

  return (
    <Screen
      title={shown ? t('maintenance.numbered', { number: shown.number }) : t('maintenance.request')}
      onBack={() => navigation.goBack()}
      onRefresh={query.refetch}
      footer={shown && <Composer key={shown.id} request={shown} />}
    >
      <QueryView query={query}>
        {(request) => (
          <>
            <Card>
              <RequestOverview key={request.id} request={request} onOpen={open} />
            </Card>
            <Section title={t('maintenance.timeline.title')}>
              <Card>
                <Timeline events={request.events} />
              </Card>
            </Section>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
