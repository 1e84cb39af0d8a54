import type { ReactNode } from 'react';
import type { Loaded } from '../../core/ConnectionBanner';
import { useOnline } from '../../core/online';
import { QueryView } from '../../core/QueryView';

interface Props<Data> {
  query: Loaded<Data>;
  children: (data: Data) => ReactNode;
}

/** For a read inside another's view, which already says that it shows saved data. */
export function InnerQueryView<Data>({ query, children }: Props<Data>): ReactNode {
  const online = useOnline();
  return !online && query.data !== undefined ? (
    children(query.data)
  ) : (
    <QueryView query={query}>{children}</QueryView>
  );
}
