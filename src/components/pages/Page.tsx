import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDisplay } from '@/hooks/useDisplay';
import { useRoutes } from '@/hooks/useRoutes';

import RoundButton from '../buttons/RoundButton';
import ToastSlot from '../messages/ToastSlot';
import Typography from '../text/Typography';

type PageProps = { title: string; isWaiting?: boolean; children: ReactNode };

const FADE = { position: 'absolute', top: 0, left: 0, right: 0, height: 12 } as const;
const TOAST_GAP = 8;

/** A pushed screen: Back and a large title, then content that fades as it scrolls under them. */
export default function Page(props: PageProps): ReactElement {
  const insets = useSafeAreaInsets();
  const routes = useRoutes();
  const { palette, t } = useDisplay();

  return (
    <View className="flex-1" style={{ paddingTop: insets.top, backgroundColor: palette.page }}>
      <View className="w-full max-w-column flex-row items-center gap-3 self-center px-4 pt-2">
        {!props.isWaiting && (
          <RoundButton
            testID="back"
            icon="chevron-left"
            label={t('back')}
            onPress={routes.goBack}
          />
        )}
        <Typography role="heading" variant="title" maxScale={1.1} className="flex-1">
          {props.title}
        </Typography>
      </View>
      <View className="flex-1">
        <ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}>
          <View className="w-full max-w-column grow gap-4 self-center p-4">{props.children}</View>
        </ScrollView>
        <LinearGradient colors={[palette.page, `${palette.page}00`]} style={FADE} />
      </View>
      <ToastSlot className="px-4 pt-2" style={{ marginBottom: insets.bottom + TOAST_GAP }} />
    </View>
  );
}
