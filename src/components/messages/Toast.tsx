import { useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { Animated, View } from 'react-native';

import { toastAtom, type ToastMessage, toastWords } from '@/atoms/messages';
import { useDisplay } from '@/hooks/useDisplay';
import { useEasedValue } from '@/hooks/useEasedValue';
import { COLUMN_WIDTH } from '@/lib/constants';

import Touchable from '../buttons/Touchable';
import Glyph from '../text/Glyph';
import Typography from '../text/Typography';

export default function Toast({ message }: { message: ToastMessage }): ReactElement {
  const { palette, t } = useDisplay();
  const opacity = useEasedValue(1, 0);

  const setToast = useSetAtom(toastAtom);

  const [text, detail] = toastWords(t, message);

  return (
    <Animated.View style={{ opacity, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' }}>
      <View
        testID="toast-box"
        className="flex-row items-center rounded-group pl-4"
        style={{ backgroundColor: palette.text }}
      >
        <View testID="toast" role="alert" className="flex-1 py-3">
          <Typography variant="strong" color="group" maxScale={1.25}>
            {text}
          </Typography>
          {detail && (
            <Typography variant="caption" color="group" maxScale={1.25}>
              {detail}
            </Typography>
          )}
        </View>
        {message.undo && (
          <Touchable
            testID="toast-undo"
            className="ml-2 min-h-11 justify-center self-stretch px-2"
            onPress={message.undo}
          >
            <Typography variant="date" color="accentTint" maxScale={1.25}>
              {t('undo.action')}
            </Typography>
          </Touchable>
        )}
        <Touchable
          testID="toast-close"
          aria-label={t('toast.close')}
          className="h-11 w-11 items-center justify-center"
          onPress={() => setToast(null)}
        >
          <Glyph name="close" size={20} color={palette.group} />
        </Touchable>
      </View>
    </Animated.View>
  );
}
