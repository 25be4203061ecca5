import { act, render } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { Dimensions, PixelRatio } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { HOLD_MS } from '@/lib/constants';
import { appStore } from '@/platform/keyValue';

import App from '../../app/App';
import { applyClassNames } from './native/classNames';
import { createDisplay } from './native/display';
import { touch } from './native/finger';
import { boxOf, overhang, pointIn, visibleBoxOf } from './native/geometry';
import { connectGestureHandlers } from './native/gestureHandlers';
import { loadLayoutEngine } from './native/layOut';
import { connectViews } from './native/nativeViews';
import { requestScroll } from './native/scrolling';
import { isScrollView, lineageOf, textOf } from './native/viewTree';

const REGIONS = { en: 'GB', es: 'ES' };

// Two of these outlast a sheet's slide, a page's and the guard against a double tap.
const SETTLING_MS = 320;

let display;

beforeAll(async () => {
  await loadLayoutEngine();
  applyClassNames();
  connectViews(() => display);
  connectGestureHandlers();
});

function becomeDevice({ width, height, density, top, bottom, language, textScale }) {
  const window = { width, height, scale: density, fontScale: textScale };
  Dimensions.set({ window, screen: window });
  PixelRatio.getFontScale.mockReturnValue(textScale);
  Object.assign(initialWindowMetrics.frame, { width, height });
  Object.assign(initialWindowMetrics.insets, { top, bottom });
  getLocales.mockReturnValue([{ languageCode: language, regionCode: REGIONS[language] }]);
}

/** Shows any element on a device, and returns the means to look at it and touch it. */
export async function show(device, element) {
  becomeDevice(device);
  display = createDisplay(device);
  render(element);

  // A sheet can lie over another with the same ids.
  const find = (testID) => display.views.findLast(({ props }) => props.testID === testID);

  const phone = {
    display,
    has: (testID) => find(testID) !== undefined,
    box: (testID) => boxOf(phone.get(testID)),
    text: (testID) => textOf(phone.get(testID)),
    touch: (point) => touch(display, point),

    get(testID) {
      if (!phone.has(testID)) throw new Error(`No view on the screen has the id ${testID}`);
      return find(testID);
    },

    /** Lets animations finish, and the layout with them. */
    async settle() {
      display.refresh();
      for (let quietRounds = 0; quietRounds < 2;) {
        await act(() => jest.advanceTimersByTimeAsync(SETTLING_MS));
        quietRounds = display.refresh() ? 0 : quietRounds + 1;
      }
    },

    /** Puts a view in the middle of its list, without a finger. */
    async scrollTo(testID) {
      const list = lineageOf(phone.get(testID).parent).find(isScrollView);
      if (!list) return;
      const [wanted, middle] = [pointIn(phone.box(testID)), pointIn(boxOf(list))];
      const { x, y } = list.offset;
      requestScroll(list.handle, { x: x + wanted.x - middle.x, y: y + wanted.y - middle.y });
      await phone.settle();
    },

    async tapAt(point) {
      phone.touch(point).lift();
      await phone.settle();
    },

    /** Taps where each view is, so whatever covers it takes the tap. */
    async tap(...testIDs) {
      for (const testID of testIDs) {
        if (overhang(phone.box(testID), visibleBoxOf(phone.get(testID))) > 1)
          await phone.scrollTo(testID);
        await phone.tapAt(pointIn(visibleBoxOf(phone.get(testID))));
      }
    },

    async swipe(from, to) {
      const finger = phone.touch(from);
      await finger.moveTo(to);
      finger.lift();
      await phone.settle();
    },

    /** Returns the finger, still down, once the hold has been taken. */
    async hold(point) {
      const finger = phone.touch(point);
      await finger.rest(HOLD_MS);
      return finger;
    },

    async type(testID, text) {
      act(() => void phone.get(testID).props.onChangeText(text));
      await phone.settle();
    },

    async lowerKeyboard() {
      act(() => display.keyboard.lower());
      await phone.settle();
    },

    /** The middle of a day's row. `across` is how far across the month, from 0 to 1. */
    dayPoint(date, across = 0.6) {
      const [year, month, day] = date.split('-').map(Number);
      const rowCount = new Date(Date.UTC(year, month, 0)).getUTCDate();
      return pointIn(phone.box(`month-${date.slice(0, 7)}`), across, (day - 0.5) / rowCount);
    }
  };

  await phone.settle();
  return phone;
}

/** Starts the app on a device, with these plans stored. */
export function launch(device, plans = []) {
  appStore.set('plans', JSON.stringify({ version: 1, plans }));
  return show(device, <App />);
}
