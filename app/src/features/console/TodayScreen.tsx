import { dateIn } from '@resident/domain/core/calendar';
import { isStaff } from '@resident/domain/core/roles';
import { consoleApi } from '@resident/domain/features/console/contract';
import { spans } from '@resident/domain/features/console/rules';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { QueryView } from '../../core/QueryView';
import { refetch } from '../../core/cache';
import { useCan, useLocale, useMembership, useNow } from '../../core/membership';
import { type ScreenProps, useOpenPath } from '../../core/navigation';
import { useMe, useRead } from '../../core/reads';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { joined } from '../../ui/joined';
import { space } from '../../ui/theme';
import { t } from '../../ui/translate';
import { useLayout } from '../../ui/useLayout';
import { SetupCard } from '../portfolio/surface';
import { Agenda } from './Agenda';
import { Needs } from './Needs';
import { Tiles } from './Tiles';
import { RentTrend, RepairTrend } from './Trends';
import { dateWords } from './describe';
import { useRefetchWithClock } from './useRefetchWithClock';

function useWorksInSeveral(): boolean {
  const posts =
    useMe().data?.memberships.filter(({ role, building }) => isStaff(role) && !building.isArchived) ?? [];
  return new Set(posts.map(({ building }) => building.id)).size > 1;
}

export function TodayScreen({ route, navigation }: ScreenProps<'Today'>): ReactNode {
  const open = useOpenPath();
  const { wide, split } = useLayout();
  const { building } = useMembership();
  const date = dateWords(dateIn(building.timezone, useNow()), useLocale(), {
    weekday: 'long',
    month: 'long',
    day: 'numeric',
  });
  const today = useRead(consoleApi.today);
  useRefetchWithClock(today.refetch, 5);
  const [repairs, rent, posts, packages] = [
    useCan('requests.work'),
    useCan('rent.manage'),
    useCan('posts.write'),
    useCan('packages.work'),
  ];
  const by = spans.find((each) => each === route.params?.by) ?? 'week';

  const shortcuts = (
    <>
      {useWorksInSeveral() && (
        <Button
          kind="secondary"
          label={t('console.compare.title')}
          onPress={() => navigation.navigate('Compare')}
        />
      )}
      {posts && <Button kind="secondary" label={t('console.postUpdate')} onPress={() => open('posts/new')} />}
      {packages && !posts && (
        <Button
          kind="secondary"
          label={t('packages.pickup.title')}
          onPress={() => open('package-desk/hand-over')}
        />
      )}
      {packages && <Button label={t('console.logPackage')} onPress={() => open('package-desk/log')} />}
    </>
  );

  return (
    <Screen
      title={t('console.today')}
      eyebrow={joined(!wide && building.name, date)}
      width={split ? 'full' : 'reading'}
      actions={
        wide ? (
          shortcuts
        ) : (
          <IconButton icon={Search} label={t('console.search.title')} onPress={() => open('search')} />
        )
      }
      onRefresh={() => refetch(['requests', 'charges'])}
    >
      <SetupCard />
      <QueryView query={today}>
        {(figures) => (
          <>
            <Tiles figures={figures} />
            {!wide && (
              <Stack row wrap gap={space.sm}>
                {shortcuts}
              </Stack>
            )}
            <Stack row={split} align={split ? 'flex-start' : 'stretch'} gap={split ? space.lg : space.md}>
              <Stack grow={split}>
                <Needs today={figures} />
                {repairs && <Agenda today={figures} />}
              </Stack>
              <Stack grow={split}>
                {repairs ? (
                  <RepairTrend by={by} onSpan={(next) => navigation.setParams({ by: next })} />
                ) : (
                  <Agenda today={figures} />
                )}
                {rent && <RentTrend />}
              </Stack>
            </Stack>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
