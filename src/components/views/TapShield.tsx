import { useAtom } from 'jotai';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import { SHIELD_REACH, tapShieldAtom } from '@/atoms/tapShield';
import { STOPS_TOUCHES } from '@/lib/theme';

const DOUBLE_TAP_MS = 420;

/** Lies over the spot of the last tap for a moment. A quick tap anywhere else still counts. */
export default function TapShield(): ReactElement | null {
  const [shield, setShield] = useAtom(tapShieldAtom);

  useEffect(() => {
    if (!shield) return;
    const timer = setTimeout(() => setShield(null), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [shield, setShield]);

  if (!shield) return null;
  const side = SHIELD_REACH * 2;
  const place = { left: shield.x - SHIELD_REACH, top: shield.y - SHIELD_REACH };
  return (
    <View className="absolute inset-0 overflow-hidden" pointerEvents="box-none">
      <View
        testID="tap-shield"
        className="absolute"
        style={{ ...place, ...STOPS_TOUCHES, width: side, height: side }}
      />
    </View>
  );
}
