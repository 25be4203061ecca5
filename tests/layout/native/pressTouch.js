import { fromScreen } from './geometry';
import { lineageOf } from './viewTree';

/** Jest's `Text` and `TextInput` do not join the responder system, so this does it for them. */
function responderPropsOf({ type, props, handle }) {
  if (type === 'TextInput') return { onResponderRelease: () => handle.focus() };
  if (type !== 'Text') return props.onStartShouldSetResponder?.() ? props : null;
  if (!props.onPress) return null;
  return {
    onResponderGrant: props.onPressIn,
    onResponderTerminate: props.onPressOut,
    onResponderRelease(event) {
      props.onPressOut?.(event);
      props.onPress(event);
    }
  };
}

/** One touch as React Native's responder system follows it, from the view that was hit. */
export function beginPress(display, target, origin) {
  const lineage = lineageOf(target);
  let responder = lineage.find(responderPropsOf);

  function eventAt(point) {
    const { x: locationX, y: locationY } = fromScreen(target, point);
    const nativeEvent = { pageX: point.x, pageY: point.y, locationX, locationY };
    return { nativeEvent, currentTarget: responder?.handle, target: target.handle, persist() {} };
  }

  function send(name, point) {
    if (!responder) return;
    const view = display.viewOf(responder.handle) ?? responder;
    (responderPropsOf(view) ?? view.props)[name]?.(eventAt(point));
  }

  // Touch events bubble through every ancestor, whichever is the responder.
  const bubble = (name, point) => lineage.forEach(({ props }) => props[name]?.(eventAt(point)));

  /** The outermost ancestor that claims the touch before its descendants are asked. */
  const captor = (name, point) => lineage.findLast(({ props }) => props[name]?.(eventAt(point)));

  responder = captor('onStartShouldSetResponderCapture', origin) ?? responder;
  send('onResponderGrant', origin);
  bubble('onTouchStart', origin);
  let isOver = false;

  return {
    follow(point) {
      if (isOver) return;
      const next = captor('onMoveShouldSetResponderCapture', point) ?? responder;
      if (next !== responder) {
        send('onResponderTerminate', point);
        responder = next;
        send('onResponderGrant', point);
      }
      send('onResponderMove', point);
      bubble('onTouchMove', point);
    },

    end(point, isCancelled) {
      if (isOver) return;
      isOver = true;
      send(isCancelled ? 'onResponderTerminate' : 'onResponderRelease', point);
      bubble(isCancelled ? 'onTouchCancel' : 'onTouchEnd', point);
    }
  };
}
