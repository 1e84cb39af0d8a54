import type { ReactElement, Ref } from 'react';

export interface TranscriptHandle {
  scrollToEnd: () => void;
}

export interface TranscriptProps<Item> {
  ref: Ref<TranscriptHandle>;
  label: string;
  /** Newest first. */
  items: Item[];
  renderItem: (item: Item) => ReactElement;
  /** Stands above the oldest item. */
  top: ReactElement;
  onNearTop: () => void;
  onAtEnd: (atEnd: boolean) => void;
}

/** Within this many points of the end, the reader counts as being there. */
export const endMargin = 80;
