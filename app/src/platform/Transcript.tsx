import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { FlatList } from 'react-native';
import { endMargin, type TranscriptProps } from './transcript-props';

/** A list that opens at its end, and holds still as items arrive above or below what is being read. */
export function Transcript<Item extends { key: string }>({
  ref,
  label,
  items,
  renderItem,
  top,
  onNearTop,
  onAtEnd,
}: TranscriptProps<Item>): ReactElement {
  const list = useRef<FlatList<Item>>(null);
  useImperativeHandle(ref, () => ({ scrollToEnd: () => list.current?.scrollToOffset({ offset: 0 }) }));
  return (
    <FlatList
      ref={list}
      inverted
      aria-label={label}
      data={items}
      renderItem={({ item }) => renderItem(item)}
      ListFooterComponent={top}
      // A short conversation starts at the top, which for an inverted list is its far end.
      contentContainerStyle={{ flexGrow: 1, justifyContent: 'flex-end' }}
      initialNumToRender={20}
      maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: endMargin }}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      onEndReached={onNearTop}
      onScroll={({ nativeEvent }) => onAtEnd(nativeEvent.contentOffset.y < endMargin)}
    />
  );
}
