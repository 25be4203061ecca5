import { type RefObject, useRef, useState } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

export type SideScrollState = {
  hasMore: boolean;
  showMore: () => void;

  /** The first call brings that place into sight. Later ones do nothing. */
  openAt: (x: number) => void;
  scrollProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
};

/** How much of what lies before the opening place stays in sight. */
const PEEK = 120;

// What is cut off by less than this is only padding.
const END_SLACK = 16;

/** Follows a row that scrolls sideways, to know whether more lies to its right. */
export function useSideScroll(): SideScrollState {
  const ref = useRef<ScrollView>(null);
  const place = useRef({ offset: 0, width: Infinity, contentWidth: 0, hasOpened: false });

  const [hasMore, setHasMore] = useState(false);

  function note(change: Partial<typeof place.current>): void {
    const { offset, width, contentWidth } = Object.assign(place.current, change);
    setHasMore(offset + width < contentWidth - END_SLACK);
  }

  function openAt(x: number): void {
    if (!place.current.hasOpened && x > PEEK)
      ref.current?.scrollTo({ x: x - PEEK, animated: false });
    place.current.hasOpened = true;
  }

  return {
    hasMore,
    showMore: () => ref.current?.scrollTo({ x: place.current.offset + place.current.width * 0.7 }),
    openAt,
    scrollProps: {
      ref,
      scrollEventThrottle: 50,
      onLayout: ({ nativeEvent }) => note({ width: nativeEvent.layout.width }),
      onContentSizeChange: (contentWidth) => note({ contentWidth }),
      onScroll: ({ nativeEvent }) => note({ offset: nativeEvent.contentOffset.x })
    }
  };
}
