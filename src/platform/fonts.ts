import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_900Black } from '@expo-google-fonts/nunito/900Black';

import iconFont from '@/lib/generated/icons.ttf';
import { FONTS } from '@/lib/theme';

export const FONT_ASSETS = {
  [FONTS.medium]: Nunito_500Medium,
  [FONTS.bold]: Nunito_700Bold,
  [FONTS.heavy]: Nunito_900Black,
  [FONTS.icons]: iconFont
};
