import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ComponentProps, type ReactElement, type ReactNode, use, useState } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { ScrollsWhole } from '../ui/Screen';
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

/** One card of rows that loads more as it is scrolled. In a screen that scrolls as a whole, a button does. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
}: Props<Item>): ReactNode {
  const colors = useColors();
  const { height } = useWindowDimensions();
  const [pulled, setPulled] = useState(false);
  const scrollsWhole = use(ScrollsWhole);
  const line = { borderColor: colors.line };
  const card = [styles.card, line, { backgroundColor: colors.surface }];
  const loadMore = (): void => void query.fetchNextPage({ cancelRefetch: false });
  const row = (item: Item, index: number): ReactElement => (
    <View key={item.id} style={[line, (index > 0 || header !== undefined) && styles.divided]}>
      {renderItem(item)}
    </View>
  );

  return (
    <QueryView query={query}>
      {(items) =>
        scrollsWhole && items.length === 0 ? (
          <Notice {...empty} />
        ) : scrollsWhole ? (
          <View style={card}>
            {header}
            {items.map(row)}
            {query.hasNextPage && (
              <Button
                kind="quiet"
                label={t('common.showMore')}
                busy={query.isFetchingNextPage}
                onPress={loadMore}
              />
            )}
          </View>
        ) : (
          <FlatList
            data={items}
            style={styles.list}
            keyExtractor={({ id }) => id}
            renderItem={({ item, index }) => row(item, index)}
            contentContainerStyle={items.length > 0 ? card : styles.empty}
            ListHeaderComponent={items.length > 0 ? header : undefined}
            ListEmptyComponent={<Notice {...empty} />}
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
              if (query.hasNextPage && !query.isError) loadMore();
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
  // Text shrinks too, so the list has to give way first, or it would squeeze the lines above it.
  list: { flexShrink: 10_000 },
  empty: { flexGrow: 1 },
  divided: { borderTopWidth: 1 },
  more: { padding: space.lg },
});
