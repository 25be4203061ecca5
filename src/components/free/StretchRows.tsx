import { useAtomValue, useStore } from 'jotai';
import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useDeferredValue,
  useLayoutEffect,
  useRef,
  useState
} from 'react';
import { ScrollView, View } from 'react-native';

import { chosenStartAtom } from '@/atoms/freeDays';
import { monthInViewAtom, revealAtom } from '@/atoms/position';
import { useDisplay } from '@/hooks/useDisplay';
import { useRoutes } from '@/hooks/useRoutes';
import { firstDayOf, yearRange } from '@/utils/days';
import type { FreeFilter } from '@/utils/freeDays';
import { intersection } from '@/utils/ranges';
import { daysToPlan, matchAfter, type Stretch, type StretchLookup } from '@/utils/stretches';

import Typography from '../text/Typography';
import StretchRow, { STRETCH_ROW_HEIGHT } from './StretchRow';

type StretchRowsProps = {
  year: number;
  filter: FreeFilter;
  stretchesIn: StretchLookup;
  children: ReactNode;
};

/** A year's matches, opened at the month in view. With none from there on, it offers the next. */
export default function StretchRows(props: StretchRowsProps): ReactElement {
  const { year, filter, stretchesIn, children } = props;
  const routes = useRoutes();
  const store = useStore();
  const { t } = useDisplay();

  const chosenStart = useAtomValue(chosenStartAtom);

  const listRef = useRef<ScrollView>(null);

  const matches = stretchesIn(year, filter);
  const [from] = useState(() => firstDayOf(store.get(monthInViewAtom)));
  const passed = matches.filter(({ end }) => end < from).length;
  const [openedAt] = useState(passed);
  const hasNoneLeft = passed === matches.length;
  const offer = hasNoneLeft ? matchAfter(stretchesIn, year, filter) : null;

  // The low sheet shows one row, so the others can follow once it is on the screen.
  const drawsAll = useDeferredValue(true, false);

  const scrollToOpening = useCallback((): void => {
    listRef.current?.scrollTo({ y: openedAt * STRETCH_ROW_HEIGHT, animated: false });
  }, [openedAt]);

  const handleChoose = useCallback(
    (stretch: Stretch): void => {
      store.set(chosenStartAtom, stretch.start);
      store.set(revealAtom, intersection(stretch, yearRange(year)) ?? stretch);
    },
    [store, year]
  );
  const handleAdd = useCallback(
    (stretch: Stretch) => routes.navigate('PlanEditor', { range: daysToPlan(stretch, filter) }),
    [routes, filter]
  );

  useLayoutEffect(scrollToOpening, [scrollToOpening]);

  const shared = { year, onChoose: handleChoose, onAdd: handleAdd };
  const placeOf = (index: number): string =>
    t('free.place', { number: index + 1, count: matches.length });

  return (
    <ScrollView
      ref={listRef}
      testID="free-list"
      contentOffset={{ x: 0, y: openedAt * STRETCH_ROW_HEIGHT }}
      snapToInterval={STRETCH_ROW_HEIGHT}
      className="flex-1"
    >
      {matches.map((match, index) =>
        drawsAll || index === openedAt ? (
          <StretchRow
            key={index}
            stretch={match}
            length={filter === 'weekends' ? placeOf(index) : undefined}
            isChosen={match.start === chosenStart}
            {...shared}
          />
        ) : (
          <View key={index} style={{ height: STRETCH_ROW_HEIGHT }} />
        )
      )}
      {offer && <StretchRow stretch={offer} lead={t('free.nextMatch', { year })} {...shared} />}
      {hasNoneLeft && !offer && (
        <View className="justify-center px-4" style={{ height: STRETCH_ROW_HEIGHT }}>
          <Typography testID="free-no-match" variant="caption" color="second" maxScale={1.1}>
            {t('free.noMatch', { year })}
          </Typography>
        </View>
      )}
      {children}
    </ScrollView>
  );
}
