import { act, screen } from '@testing-library/react-native';

import { createKeyboard } from './keyboard';
import { layOut } from './layOut';
import { restoreOffset, takeScrollReport } from './scrolling';
import { isScrollView, viewsIn } from './viewTree';

const MOST_PASSES = 20;

/** One device's screen: it lays out what React has rendered, and reports back as a phone does. */
export function createDisplay(device) {
  const reportedFrames = new Map();
  let byHandle = new Map();

  // A library's own native view has no handle, and is known by its type.
  function takeLayoutReport({ handle, type, frame, props: { onLayout } }) {
    const { left: x, top: y, width, height } = frame;
    const summary = [x, y, width, height].join();
    if (!onLayout || reportedFrames.get(handle ?? type) === summary) return null;
    reportedFrames.set(handle ?? type, summary);
    return () => onLayout({ nativeEvent: { layout: { x, y, width, height } }, persist() {} });
  }

  const display = {
    device,
    keyboard: createKeyboard(device),
    root: null,
    views: [],
    viewOf: (handle) => byHandle.get(handle),

    /** Lays out again until the app has nothing more to hear. Says whether it heard anything. */
    refresh() {
      for (let pass = 0; pass < MOST_PASSES; pass++) {
        display.root = layOut(screen.toJSON(), device);
        display.views = viewsIn(display.root);
        byHandle = new Map(display.views.map((view) => [view.handle, view]));

        const scrollViews = display.views.filter(isScrollView);
        scrollViews.forEach(restoreOffset);
        const reports = [
          ...display.views.map(takeLayoutReport),
          ...scrollViews.map(takeScrollReport)
        ].filter(Boolean);
        if (reports.length === 0) return pass > 0;
        act(() => reports.forEach((report) => report()));
      }
      throw new Error('The layout never comes to rest');
    }
  };
  return display;
}
