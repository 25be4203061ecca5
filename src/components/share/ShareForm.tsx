import { useAtom, useAtomValue } from 'jotai';
import { memo, type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { yearAtom } from '@/atoms/position';
import { settingsAtom } from '@/atoms/settings';
import { useDisplay } from '@/hooks/useDisplay';
import { usePoster } from '@/hooks/usePoster';
import { EXPORT_FORMATS, THEMES } from '@/lib/constants';

import Segments from '../buttons/Segments';
import WideButton from '../buttons/WideButton';
import YearStepper from '../buttons/YearStepper';
import Typography from '../text/Typography';
import PosterPreview from './PosterPreview';

function ShareForm(): ReactElement {
  const { palette, t } = useDisplay();

  const [settings, change] = useAtom(settingsAtom);

  const [year, setYear] = useState(useAtomValue(yearAtom));

  const { poster, previewRef, handleShare, handlePrint } = usePoster(year);

  return (
    <>
      <View
        className="min-h-[240px] flex-1 rounded-group p-2"
        style={{ backgroundColor: palette.hairline }}
      >
        <PosterPreview ref={previewRef} poster={poster} label={t('share.preview', { year })} />
      </View>
      <View className="gap-1">
        <Segments
          name="format"
          values={EXPORT_FORMATS}
          value={settings.exportFormat}
          maxScale={1.1}
          textOf={(value) => t(`choice.${value}`)}
          onChange={(exportFormat) => change({ exportFormat })}
        />
        <View className="flex-row items-center gap-4">
          <YearStepper name="share-year" year={year} onStep={(step) => setYear(year + step)}>
            <Typography testID="share-year" variant="heading" maxScale={1.25}>
              {year}
            </Typography>
          </YearStepper>
          <View className="flex-1">
            <Segments
              name="theme"
              values={THEMES}
              value={settings.exportTheme}
              textOf={(value) => t(`choice.${value}`)}
              onChange={(exportTheme) => change({ exportTheme })}
            />
          </View>
        </View>
      </View>
      <View className="flex-row gap-2">
        <WideButton testID="print" text={t('share.print')} onPress={handlePrint} />
        <WideButton testID="share" look="primary" text={t('share.share')} onPress={handleShare} />
      </View>
    </>
  );
}

export default memo(ShareForm);
