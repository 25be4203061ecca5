import { Platform } from 'react-native';

// `top` and `bottom` are the safe area's insets. `keyboard` is its height from the screen's edge.
const DEVICES = {
  ios: [
    { width: 375, height: 667, density: 2, top: 20, bottom: 0, keyboard: 260 },
    { width: 393, height: 852, density: 3, top: 59, bottom: 34, keyboard: 336 }
  ],
  android: [
    { width: 360, height: 640, density: 3, top: 24, bottom: 48, keyboard: 310 },
    { width: 375, height: 667, density: 2.625, top: 24, bottom: 24, keyboard: 290 },
    { width: 393, height: 852, density: 2.75, top: 40, bottom: 24, keyboard: 330 }
  ]
};

function describe(device, language = 'en', textScale = 1) {
  const name = `${Platform.OS}-${device.width}x${device.height}-${language}-${textScale}x`;
  return { ...device, language, textScale, name };
}

/** The phones of the platform under test, smallest first. */
export const PHONES = DEVICES[Platform.OS].map((device) => describe(device));

/** The least room and the most text. */
export const CRAMPED_PHONE = describe(DEVICES[Platform.OS][0], 'es', 1.5);
