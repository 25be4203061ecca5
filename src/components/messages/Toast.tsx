import { useAtom } from 'jotai';
import { MotiView } from 'moti';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { toastAtom } from '@/atoms/messages';
import { useDisplay } from '@/hooks/useDisplay';
import { faultCause } from '@/utils/phrases';

import Typography from '../text/Typography';

const SHOWN_MS = 4000;
const SHOWN_WITH_DETAIL_MS = 8000;

export default function Toast(): ReactElement | null {
  const insets = useSafeAreaInsets();
  const { palette, t } = useDisplay();

  const [toast, setToast] = useAtom(toastAtom);

  const text = toast && t(toast.key, toast.values);
  const detail =
    toast?.detail &&
    (typeof toast.detail === 'string' ? t(toast.detail) : faultCause(t, toast.detail));

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(`${text} ${detail ?? ''}`);
    const timer = setTimeout(() => setToast(null), detail ? SHOWN_WITH_DETAIL_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast, text, detail, setToast]);

  if (!toast) return null;
  return (
    <MotiView
      from={{ opacity: 0 }}
      animate={{ opacity: 1 }}
      transition={{ type: 'timing', duration: 160 }}
      style={{
        position: 'absolute',
        left: 16,
        right: 16,
        bottom: insets.bottom + 24,
        alignItems: 'center',
        pointerEvents: 'none'
      }}
    >
      <View
        testID="toast"
        role="alert"
        className="max-w-column rounded-group px-4 py-3"
        style={{ backgroundColor: palette.text }}
      >
        <Typography variant="strong" color="group">
          {text}
        </Typography>
        {detail && (
          <Typography variant="caption" color="group">
            {detail}
          </Typography>
        )}
      </View>
    </MotiView>
  );
}
