import { dateIn } from '@resident/domain/core/calendar';
import type { Endpoint } from '@resident/domain/core/endpoint';
import type { DateRange } from '@resident/domain/core/list';
import type { consoleMessages } from '@resident/domain/features/console/messages';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Download from 'lucide-react-native/icons/download';
import { type ReactNode, useState } from 'react';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Choice } from '../ui/Choice';
import { DateField } from '../ui/DateField';
import { IconButton } from '../ui/IconButton';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { Stack } from '../ui/Stack';
import { space } from '../ui/theme';
import { t } from '../ui/translate';
import { useLayout } from '../ui/useLayout';
import { useDownload } from './files/useDownload';
import { useFormats, useMembership } from './membership';
import { useOnline } from './online';
import type { ListState } from './useListState';

type Sort = keyof (typeof consoleMessages)['list']['order'];
type Options = DateRange & { sort: Sort; search?: string };

interface Props {
  list: Omit<ListState<Options>, 'set'> & {
    set: (change: Partial<Record<'sort' | 'search', string>>) => void;
  };
  sorts: readonly Sort[];
  /** Takes the list's own query. */
  exportFrom: Endpoint;
  /** Names the exported file. */
  title: string;
  searchLabel?: string;
  /** Icons at every width, to leave the search its room. */
  compact?: boolean;
  /** For a list that can be narrowed to some days. */
  onDates?: (dates: DateRange) => void;
}

/** A date that is half typed stays in its field, and reaches the list once it is whole. */
function DateFields({
  dates,
  onDates,
}: {
  dates: DateRange;
  onDates: (dates: DateRange) => void;
}): ReactNode {
  const [draft, setDraft] = useState({ from: dates.from, until: dates.until });
  const backwards = Boolean(dates.from && dates.until && dates.until < dates.from);
  return (['from', 'until'] as const).map((end) => (
    <DateField
      key={end}
      label={t(`console.list.${end}`)}
      value={draft[end]}
      error={end === 'until' && backwards ? t('console.list.backwards') : undefined}
      onChange={(date) => {
        setDraft({ ...draft, [end]: date });
        onDates({ [end]: date });
      }}
    />
  ));
}

/** The search, order, dates and export that every staff list has. */
export function ListTools({
  list,
  sorts,
  exportFrom,
  title,
  searchLabel,
  onDates,
  compact,
}: Props): ReactNode {
  const { options, typed, set } = list;
  const { from, until, sort } = options;
  const { building } = useMembership();
  const { date } = useFormats();
  const [choosing, setChoosing] = useState(false);
  const download = useDownload(exportFrom, 'save');
  const online = useOnline();
  const Tool = useLayout().split && !compact ? Button : IconButton;
  const sheetTitle = t(onDates ? 'console.list.sortAndDates' : 'console.list.sort');
  const range = from && until ? 'between' : from ? 'since' : 'before';

  function save(): void {
    const name = `${building.name} ${title} ${dateIn(building.timezone, new Date())}.csv`;
    download.start(name, { query: { ...options, search: typed } } as never);
  }

  return (
    <>
      <Stack row gap={space.sm}>
        <Stack grow>
          <SearchField
            label={searchLabel ?? t('console.list.search')}
            value={typed}
            onChange={(search) => set({ search })}
          />
        </Stack>
        <Tool kind="secondary" icon={ArrowUpDown} label={sheetTitle} onPress={() => setChoosing(true)} />
        <Tool
          kind="secondary"
          icon={Download}
          label={t('console.list.export')}
          busy={download.busy}
          disabled={!online}
          onPress={save}
        />
      </Stack>
      {onDates && (from ?? until) !== undefined && (
        <Banner
          tone="info"
          icon={CalendarDays}
          message={t(`console.list.${range}`, {
            from: from ? date(from) : '',
            until: until ? date(until) : '',
          })}
          action={{ label: t('common.clear'), onPress: () => onDates({ from: '', until: '' }) }}
        />
      )}
      <Sheet open={choosing} title={sheetTitle} onClose={() => setChoosing(false)}>
        <Choice
          label={t('console.list.sortBy')}
          options={sorts.map((value) => ({ value, label: t(`console.list.order.${value}`) }))}
          value={sort}
          onChange={(next) => set({ sort: next })}
        />
        {onDates && <DateFields dates={options} onDates={onDates} />}
        <Button label={t('common.done')} onPress={() => setChoosing(false)} />
      </Sheet>
    </>
  );
}
