import { storesApi } from '@resident/domain/features/stores/contract';
import type { PageName } from '@resident/domain/features/stores/rules';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useRead } from '../../core/reads';
import { linkProps } from '../../platform/link';
import { serverUrl } from '../../platform/server';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { t } from '../../ui/translate';

export function pageUrl(name: PageName): string {
  return `${serverUrl}/${name}`;
}

/** Links to those of the operator's pages that have been written. */
export function PublicLinks(): ReactNode {
  const names = useRead(storesApi.published).data?.names ?? [];
  if (names.length === 0) return null;
  return (
    <Stack row wrap gap={0} justify="center">
      {names.map((name) => (
        <Text key={name} role="link" variant="muted" {...linkProps(pageUrl(name))} style={styles.link}>
          {t(`stores.pages.${name}`)}
        </Text>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  link: { paddingVertical: 14, paddingHorizontal: space.sm, textDecorationLine: 'underline' },
});
