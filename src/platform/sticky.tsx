import {
  createContext,
  type ReactElement,
  type ReactNode,
  type Ref,
  useContext,
  useMemo,
  useState
} from 'react';
import { Animated, type ScrollView, type ScrollViewProps } from 'react-native';

export type StickyProps = {
  /** The scroll offset at which it starts to follow. */
  from: number;

  /** How far below the top of the list it stays, and how far down it can go. */
  inset: number;
  travel: number;
  height: number;
  zIndex?: number;
  children: ReactNode;
};

type StickyScrollViewProps = ScrollViewProps & { ref: Ref<ScrollView> };

const OffsetContext = createContext(new Animated.Value(0));

/** A scroll view whose `Sticky` parts follow it on the UI thread. */
export function StickyScrollView({ onScroll, ...props }: StickyScrollViewProps): ReactElement {
  const [offset] = useState(() => new Animated.Value(props.contentOffset?.y ?? 0));
  const handleScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { y: offset } } }], {
        useNativeDriver: true,
        listener: onScroll
      }),
    [offset, onScroll]
  );

  return (
    <OffsetContext value={offset}>
      <Animated.ScrollView {...props} onScroll={handleScroll} />
    </OffsetContext>
  );
}

/** Stays in sight while its parent scrolls off the top. */
export function Sticky({ from, travel, height, zIndex, children }: StickyProps): ReactElement {
  const translateY = useContext(OffsetContext).interpolate({
    inputRange: [from, from + travel],
    outputRange: [0, travel],
    extrapolate: 'clamp'
  });
  return (
    <Animated.View style={{ height, zIndex, transform: [{ translateY }] }}>
      {children}
    </Animated.View>
  );
}
