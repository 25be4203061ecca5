import { useAtomValue } from 'jotai';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { deviceAtom } from '@/atoms/device';
import { languageAtom, settingsAtom } from '@/atoms/settings';
import { DisplayContext } from '@/hooks/useDisplay';
import { PALETTES } from '@/lib/theme';
import { createDateWording } from '@/utils/dateWording';
import { createTranslator } from '@/utils/translator';

export default function DisplayProvider({ children }: { children: ReactNode }): ReactElement {
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const reducesMotion = useReducedMotion();

  const { appearance } = useAtomValue(settingsAtom);
  const { today, textScale, firstWeekday, region } = useAtomValue(deviceAtom);
  const language = useAtomValue(languageAtom);

  const theme = appearance === 'system' ? systemTheme : appearance;
  const display = useMemo(
    () => ({
      theme,
      palette: PALETTES[theme],
      textScale,
      reducesMotion,
      today,
      firstWeekday,
      t: createTranslator(language),
      dates: createDateWording(language, region)
    }),
    [theme, textScale, reducesMotion, today, firstWeekday, language, region]
  );

  return <DisplayContext value={display}>{children}</DisplayContext>;
}
