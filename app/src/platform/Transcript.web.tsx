import {
  type ReactElement,
  type ReactNode,
  type RefObject,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';
import { endMargin, type TranscriptProps } from './transcript-props';

interface WhileNearProps {
  scroller: RefObject<HTMLDivElement | null>;
  children: ReactNode;
}

/** A row that is scrolled far away gives way to a gap of its height. */
function WhileNear({ scroller, children }: WhileNearProps): ReactElement {
  const row = useRef<HTMLDivElement>(null);
  const [gap, setGap] = useState<number>();
  useEffect(() => {
    const observer = new IntersectionObserver(
      (changes) => {
        const latest = changes.at(-1);
        // A hidden screen's rows have no height, and stay as they are.
        if (latest?.boundingClientRect.height)
          setGap(latest.isIntersecting ? undefined : latest.boundingClientRect.height);
      },
      { root: scroller.current, rootMargin: '1000% 0px' },
    );
    if (row.current) observer.observe(row.current);
    return () => observer.disconnect();
  }, [scroller]);
  return (
    <div ref={row} style={{ display: 'flex', flexDirection: 'column', height: gap }}>
      {gap === undefined && children}
    </div>
  );
}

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
          <WhileNear key={item.key} scroller={scroller}>
            {renderItem(item)}
          </WhileNear>
        ))}
      </View>
    </div>
  );
}
