import { useFocusEffect } from '@react-navigation/native';
import { consoleApi } from '@resident/domain/features/console/contract';
import Search from 'lucide-react-native/icons/search';
import { type ComponentRef, type ReactNode, useCallback, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { useCan, useFormats, useMembership, useNow } from '../../core/membership';
import { type ScreenProps, useOpenPath } from '../../core/navigation';
import { QueryView } from '../../core/QueryView';
import { onSearchKeys, searchKeys } from '../../platform/shortcut';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { Section } from '../../ui/Section';
import { t } from '../../ui/translate';
import { groupsOf } from './matches';
import { useSteadyRead } from './useSteadyRead';

const steps: Partial<Record<string, number>> = { ArrowDown: 1, ArrowUp: -1 };

export function SearchScreen({ route, navigation }: ScreenProps<'Search'>): ReactNode {
  const open = useOpenPath();
  const [formats, now] = [useFormats(), useNow()];
  const { role } = useMembership();
  const repairs = useCan('requests.work');
  const field = useRef<ComponentRef<typeof TextInput>>(null);
  const [place, setPlace] = useState(0);
  const typed = route.params?.search ?? '';
  const search = consoleApi.search.query.safeParse({ search: typed }).data?.search;
  const found = useSteadyRead(consoleApi.search, { query: { search: search ?? '' } }, search !== undefined);
  const groups = search && found.data ? groupsOf(found.data, search, formats, now) : [];
  const matches = groups.flatMap((group) => group.matches);
  const hint = role === 'resident' ? undefined : t(`console.search.hint.${role}`);

  useFocusEffect(
    useCallback(() => {
      const focus = (): void => field.current?.focus();
      // A screen that is still hidden cannot take the focus.
      const timer = setTimeout(focus);
      const stop = onSearchKeys(focus);
      return () => {
        clearTimeout(timer);
        stop();
      };
    }, []),
  );

  /** A scanner sends Enter before the answer is in, so this waits for it. */
  async function openChosen(): Promise<void> {
    if (!search || !searchKeys) return;
    const data =
      found.isPlaceholderData || !found.data
        ? (await found.refetch({ cancelRefetch: false })).data
        : found.data;
    const chosen = data && groupsOf(data, search, formats, now).flatMap((group) => group.matches)[place];
    if (chosen) open(chosen.path);
  }

  return (
    <Screen
      title={t('console.search.title')}
      onBack={navigation.canGoBack() ? () => navigation.goBack() : undefined}
      banner={
        <SearchField
          label={t('console.search.field')}
          value={typed}
          onChange={(next) => {
            setPlace(0);
            navigation.setParams({ search: next || undefined });
          }}
          input={{
            ref: field,
            selectTextOnFocus: true,
            submitBehavior: searchKeys ? 'submit' : 'blurAndSubmit',
            onSubmitEditing: () => void openChosen(),
            onKeyPress(event) {
              const step = steps[event.nativeEvent.key];
              if (step === undefined || matches.length === 0) return;
              event.preventDefault();
              setPlace((place + step + matches.length) % matches.length);
            },
          }}
        />
      }
    >
      {search === undefined ? (
        <Notice icon={Search} title={t('console.search.start')} hint={hint} />
      ) : (
        <QueryView query={found}>
          {() =>
            groups.length === 0 ? (
              <Notice
                icon={Search}
                title={t('console.search.nothing')}
                hint={hint}
                action={
                  repairs
                    ? {
                        label: t('console.search.older'),
                        onPress: () => open(`maintenance?status=all&search=${encodeURIComponent(search)}`),
                      }
                    : undefined
                }
              />
            ) : (
              groups.map((group) => (
                <Section
                  key={group.name}
                  title={t(`console.search.${group.name}`)}
                  action={
                    group.rest !== false && {
                      label: t('common.seeAll'),
                      onPress: () => open(String(group.rest)),
                    }
                  }
                >
                  <Card padded={false}>
                    {group.matches.map(({ key, path, ...row }) => (
                      <Row
                        key={key}
                        {...row}
                        selected={searchKeys !== undefined && key === matches[place]?.key}
                        onPress={() => open(path)}
                      />
                    ))}
                  </Card>
                </Section>
              ))
            )
          }
        </QueryView>
      )}
    </Screen>
  );
}
