import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ComponentProps, type ReactElement, type ReactNode, useState } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Notice } from '../ui/Notice';
import { t } from '../ui/translate';
import { radius, space, useColors } from '../ui/theme';
import { QueryView } from './QueryView';

interface Props<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  renderItem: (item: Item) => ReactElement;
  empty: ComponentProps<typeof Notice>;
  /** The card's first row, such as a table's column names. */
  header?: ReactElement;
}

const typicalRowHeight = 100;

/** One card of rows that loads more as it is scrolled. It needs a screen that does not scroll itself. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
}: Props<Item>): ReactNode {
  const colors = useColors();
  const { height } = useWindowDimensions();
  const [pulled, setPulled] = useState(false);
  const line = { borderColor: colors.line };

  return (
    <QueryView query={query}>
      {(items) =>
        items.length === 0 ? (
          <Notice {...empty} />
        ) : (
          <FlatList
            data={items}
            keyExtractor={({ id }) => id}
            renderItem={({ item, index }) => (
              <View style={[line, (index > 0 || header !== undefined) && styles.divided]}>
                {renderItem(item)}
              </View>
            )}
            contentContainerStyle={[styles.card, line, { backgroundColor: colors.surface }]}
            ListHeaderComponent={header}
            ListFooterComponent={
              query.isFetchingNextPage ? (
                <ActivityIndicator aria-label={t('common.loading')} style={styles.more} />
              ) : undefined
            }
            // A screenful is painted first, and the rest follows.
            initialNumToRender={Math.ceil(height / typicalRowHeight)}
            windowSize={7}
            keyboardShouldPersistTaps="handled"
            onEndReached={() => {
              if (query.hasNextPage && !query.isError) void query.fetchNextPage({ cancelRefetch: false });
            }}
            refreshing={pulled}
            onRefresh={() => {
              setPulled(true);
              void query.refetch().finally(() => setPulled(false));
            }}
          />
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radius.card, overflow: 'hidden' },
  divided: { borderTopWidth: 1 },
  more: { padding: space.lg },
});
