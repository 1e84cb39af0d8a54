import { useLinkTo } from '@react-navigation/native';
import { addDays } from '@resident/domain/core/calendar';
import { formatMoney } from '@resident/domain/core/money';
import { type ComparedBuilding, comparedDays, consoleApi } from '@resident/domain/features/console/contract';
import type { consoleMessages } from '@resident/domain/features/console/messages';
import Building2 from 'lucide-react-native/icons/building';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PagedList } from '../../core/PagedList';
import { useLocale } from '../../core/membership';
import type { ScreenProps } from '../../core/navigation';
import { useList } from '../../core/reads';
import { useTextScale } from '../../platform/text-size';
import { Pressable } from '../../ui/Pressable';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { joined } from '../../ui/joined';
import { radius, space } from '../../ui/theme';
import { t } from '../../ui/translate';
import { useLayout } from '../../ui/useLayout';
import { Figure } from './Figure';
import { duration, lateCents, shareCollected, stars } from './describe';
import { useRefetchWithClock } from './useRefetchWithClock';

type Cell = [
  name: keyof (typeof consoleMessages)['compare'],
  value: string | number | null | undefined,
  path: string,
];

function cellsOf(building: ComparedBuilding, locale: string): Cell[] {
  const { requests, repairs, rent, packages, homes, date } = building;
  const resolved = `maintenance?status=resolved&from=${addDays(date, 1 - comparedDays)}`;
  return [
    ['rent', rent && shareCollected(rent), 'books?view=open'],
    ['late', rent && formatMoney(lateCents(rent), building), 'books?view=arrears'],
    ['open', requests?.open, 'maintenance?status=open'],
    ['urgent', requests?.urgent, 'maintenance?status=urgent'],
    ['resolved', repairs?.resolved, resolved],
    ['median', repairs && duration(repairs.medianHours), resolved],
    ['rating', repairs && stars(repairs.rating, locale), resolved],
    ['packages', packages?.waiting, 'package-desk?status=waiting'],
    ['moveIns', building.moveInsToReview, 'move-ins?status=review'],
    ['unanswered', building.unanswered, 'inbox?filter=waiting'],
    ['reports', building.reports, 'moderation'],
    ['vacant', homes?.vacant, 'residents?show=vacant'],
  ];
}

function BuildingFigures({ building }: { building: ComparedBuilding }): ReactNode {
  const linkTo = useLinkTo();
  const { wide } = useLayout();
  const minWidth = 128 * useTextScale();
  const open = (path: string): void => linkTo(`/m/${building.id}/${path}`);
  return (
    <>
      <Row icon={Building2} title={building.name} onPress={() => open('today')} />
      <Stack row wrap gap={0} align="stretch" style={styles.cells}>
        {cellsOf(building, useLocale()).map(
          ([name, value, path]) =>
            value !== null &&
            value !== undefined && (
              <Pressable
                key={name}
                aria-label={joined(building.name, t(`console.compare.${name}`), String(value))}
                onPress={() => open(path)}
                style={[styles.cell, { minWidth, width: wide ? '16.66%' : '50%' }]}
              >
                <Figure label={t(`console.compare.${name}`)} value={String(value)} />
              </Pressable>
            ),
        )}
      </Stack>
    </>
  );
}

export function CompareScreen({ navigation }: ScreenProps<'Compare'>): ReactNode {
  const buildings = useList(consoleApi.compare);
  // Hints come only from the building that is open.
  useRefetchWithClock(buildings.refetch, 1);
  return (
    <Screen title={t('console.compare.title')} width="full" scroll={false} onBack={() => navigation.goBack()}>
      <Text variant="muted" style={styles.hint}>
        {t('console.compare.hint', { days: comparedDays })}
      </Text>
      <PagedList
        query={buildings}
        empty={{ icon: Building2, title: t('console.compare.empty') }}
        renderItem={(building) => <BuildingFigures building={building} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { flexShrink: 0 },
  cells: { paddingHorizontal: space.sm, paddingBottom: space.sm },
  cell: {
    flexGrow: 1,
    justifyContent: 'space-between',
    padding: space.sm,
    borderRadius: radius.control,
    outlineOffset: -2,
  },
});
