import { formatMoney } from '@resident/domain/core/money';
import type { Figures } from '@resident/domain/features/console/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale, useMembership } from '../../core/membership';
import { useOpenPath } from '../../core/navigation';
import { useTextScale } from '../../platform/text-size';
import { Pressable } from '../../ui/Pressable';
import { Stack } from '../../ui/Stack';
import { radius, space, useColors } from '../../ui/theme';
import { t } from '../../ui/translate';
import { dateWords, shareCollected } from './describe';
import { Figure } from './Figure';

export function Tiles({
  figures: { date, rent, requests, packages, homes },
}: {
  figures: Figures;
}): ReactNode {
  const open = useOpenPath();
  const colors = useColors();
  const flexBasis = 136 * useTextScale();
  const locale = useLocale();
  const { building, role } = useMembership();

  const tiles = [
    rent && {
      path: `books?period=${date.slice(0, 7)}&view=open`,
      label: t('console.figure.rent', { month: dateWords(date, locale, { month: 'long' }) }),
      value: shareCollected(rent),
      note:
        rent.chargedCents === 0
          ? t('console.figure.noCharges')
          : t('console.figure.partOf', {
              part: formatMoney(rent.collectedCents, building),
              whole: formatMoney(rent.chargedCents, building),
            }),
    },
    requests && {
      path: 'maintenance?status=open',
      label: t('console.figure.requests'),
      value: String(requests.open),
      note: t('console.figure.urgent', { number: requests.urgent }),
    },
    requests &&
      role === 'maintenance' && {
        path: 'maintenance?status=mine',
        label: t('console.figure.mine'),
        value: String(requests.mine),
        note: t('console.figure.unassigned', { number: requests.unassigned }),
      },
    packages && {
      path: 'package-desk?status=waiting',
      label: t('console.figure.packages'),
      value: String(packages.waiting),
      note: t('console.figure.flagged', { number: packages.flagged }),
    },
    homes && {
      path: `residents?show=${homes.notJoined > 0 ? 'notJoined' : 'occupied'}`,
      label: t('console.figure.homes'),
      value: String(homes.occupied - homes.notJoined),
      note: t('console.figure.ofOccupied', { number: homes.occupied }),
    },
  ];

  return (
    <Stack row wrap align="stretch">
      {tiles.map(
        (tile) =>
          tile && (
            <Pressable
              key={tile.label}
              onPress={() => open(tile.path)}
              style={[styles.tile, { flexBasis, backgroundColor: colors.surface, borderColor: colors.line }]}
              hoverStyle={{ borderColor: colors.accent }}
            >
              <Figure large {...tile} />
            </Pressable>
          ),
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1, padding: space.lg, borderWidth: 1, borderRadius: radius.card },
});
