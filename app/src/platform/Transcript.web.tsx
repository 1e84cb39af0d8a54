import { Fragment, type ReactElement, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { endMargin, type TranscriptProps } from './transcript-props';

/** A reversed column scrolls from its end. An inverted list would also reverse reading order, selection and keys. */
export function Transcript<Item extends { key: string }>({
  ref,
  label,
  items,
  renderItem,
  top,
  onNearTop,
  onAtEnd,
}: TranscriptProps<Item>): ReactElement {
  const scroller = useRef<HTMLDivElement>(null);
  useImperativeHandle(ref, () => ({ scrollToEnd: () => scroller.current?.scrollTo({ top: 0 }) }));
  return (
    <div
      ref={scroller}
      role="log"
      aria-label={label}
      tabIndex={0}
      style={{
        flex: '1 1 0',
        minHeight: 0,
        display: 'flex',
        flexDirection: 'column-reverse',
        overflowY: 'auto',
      }}
      onScroll={({ currentTarget: { scrollTop, scrollHeight, clientHeight } }) => {
        onAtEnd(-scrollTop < endMargin);
        if (scrollHeight + scrollTop < 1.5 * clientHeight) onNearTop();
      }}
    >
      <View style={{ flexGrow: 1 }}>
        {top}
        {items.toReversed().map((item) => (
          <Fragment key={item.key}>{renderItem(item)}</Fragment>
        ))}
      </View>
    </div>
  );
}
