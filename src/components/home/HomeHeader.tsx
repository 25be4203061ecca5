import { useAtom, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { goToTodayAtom, viewAtom } from '@/atoms/position';
import { useDisplay } from '@/hooks/useDisplay';
import { useRoutes } from '@/hooks/useRoutes';
import { VIEWS } from '@/lib/constants';
import { useScreenSize } from '@/platform/screenSize';

import RoundButton from '../buttons/RoundButton';
import Segments from '../buttons/Segments';
import Touchable from '../buttons/Touchable';
import FreeToggle from '../free/FreeToggle';
import Typography from '../text/Typography';
import YearTitle from './YearTitle';

/** The narrowest screen on which the header fits at the usual text size. */
const FULL_WIDTH = 356;

export default function HomeHeader(): ReactElement {
  const routes = useRoutes();
  const { width } = useScreenSize();
  const { palette, t } = useDisplay();

  const [view, setView] = useAtom(viewAtom);
  const goToToday = useSetAtom(goToTodayAtom);

  // Its buttons keep their size, so its text takes twice the share of any change in width.
  const maxScale = 1 + (width / FULL_WIDTH - 1) * 1.8;

  return (
    <View className="gap-1 pr-4 pt-2">
      <View className="flex-row items-center gap-1.5">
        <YearTitle maxScale={maxScale} />
        <Touchable
          testID="today"
          className="ml-auto h-11 justify-center rounded-full px-3"
          style={{ backgroundColor: palette.group }}
          onPress={() => goToToday()}
        >
          <Typography variant="strong" maxScale={maxScale}>
            {t('home.today')}
          </Typography>
        </Touchable>
        <RoundButton
          testID="menu"
          icon="dots-horizontal"
          label={t('home.menu')}
          onPress={() => routes.navigate('Settings')}
        />
        <RoundButton
          testID="add-plan"
          icon="plus"
          look="primary"
          label={t('home.addPlan')}
          onPress={() => routes.navigate('PlanEditor', {})}
        />
      </View>
      <View className="flex-row justify-between gap-2 pl-4">
        <View className="max-w-[360px] flex-1">
          <Segments
            name="view"
            values={VIEWS}
            value={view}
            maxScale={maxScale}
            textOf={(value) => t(`view.${value}`)}
            onChange={setView}
          />
        </View>
        <FreeToggle maxScale={maxScale} />
      </View>
    </View>
  );
}
