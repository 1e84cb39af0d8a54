import {
  type AddressedHome,
  type HomeFilter,
  homeFilters,
  type PostDetail,
  updatesApi,
} from '@resident/domain/features/updates/contract';
import { type ReactNode, useState } from 'react';
import { QueryView } from '../../../core/QueryView';
import { useList, useRead } from '../../../core/reads';
import { Badge } from '../../../ui/Badge';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Filters } from '../../../ui/Filters';
import { Row } from '../../../ui/Row';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { joined } from '../../../ui/joined';
import { t } from '../../../ui/translate';

const stateTones = {
  acknowledged: 'accent',
  read: 'info',
  unread: 'neutral',
  unreachable: 'warning',
} as const;

function stateOf({ acknowledged, read, reachable }: AddressedHome): keyof typeof stateTones {
  if (acknowledged) return 'acknowledged';
  if (read) return 'read';
  return reachable ? 'unread' : 'unreachable';
}

function HomeRow({ home }: { home: AddressedHome }): ReactNode {
  const state = stateOf(home);
  const people = home.people.map(({ name, phone }) => joined(name, phone));
  const why =
    people.length === 0
      ? t('updates.readers.notOnApp')
      : state === 'unreachable' && t('updates.readers.muted');
  return (
    <Row
      title={home.unitLabel}
      subtitle={[...people, why].filter(Boolean).join('\n')}
      trailing={<Badge tone={stateTones[state]} label={t(`updates.readers.state.${state}`)} />}
    />
  );
}

/** The homes floor by floor, which is the order in which to knock. */
export function Readership({ post }: { post: PostDetail }): ReactNode {
  const [filter, setFilter] = useState<HomeFilter>('waiting');
  const params = { postId: post.id };
  const counts = useRead(updatesApi.readership, { params }).data;
  const homes = useList(updatesApi.homes, { params, query: { filter } });
  const summary = post.urgent ? 'updates.readers.confirmed' : 'updates.readers.read';

  return (
    <Section title={t('updates.readers.title')}>
      {counts && <Text>{t(summary, { done: counts.done, count: counts.done + counts.waiting })}</Text>}
      <Filters
        label={t('updates.readers.title')}
        options={homeFilters.map((value) => ({
          value,
          label: t(`updates.readers.filter.${value}`),
          count: counts?.[value],
        }))}
        value={filter}
        onChange={setFilter}
      />
      <QueryView query={homes}>
        {(items) => (
          <Card padded={false}>
            {items.length === 0 && <Row title={t('updates.readers.none')} />}
            {items.map((home) => (
              <HomeRow key={home.id} home={home} />
            ))}
          </Card>
        )}
      </QueryView>
      {homes.hasNextPage && (
        <Button
          kind="quiet"
          label={t('common.showMore')}
          busy={homes.isFetchingNextPage}
          onPress={() => void homes.fetchNextPage()}
        />
      )}
    </Section>
  );
}
