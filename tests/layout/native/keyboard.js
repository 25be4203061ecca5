import { DeviceEventEmitter, Platform } from 'react-native';

/** The on-screen keyboard of one device. */
export function createKeyboard({ width, height, bottom, keyboard }) {
  const top = height - keyboard;
  let field = null;

  function announce(change) {
    // Android has no "will" events, and leaves its bar out of the height (`ReactRootView.java`).
    const isIos = Platform.OS === 'ios';
    const endCoordinates = {
      screenX: 0,
      screenY: top,
      width,
      height: keyboard - (isIos ? 0 : bottom)
    };
    for (const moment of isIos ? ['Will', 'Did'] : ['Did']) {
      DeviceEventEmitter.emit(`keyboard${moment}${change}`, { endCoordinates, duration: 0 });
    }
  }

  return {
    /** Where it begins on the screen, or null while it is down. */
    top: () => (field ? top : null),

    raiseFor(handle) {
      field = handle;
      field.props.onFocus?.({ nativeEvent: {} });
      announce('Show');
    },

    lower() {
      if (!field) return;
      field.props.onBlur?.({ nativeEvent: {} });
      field = null;
      announce('Hide');
    }
  };
}
