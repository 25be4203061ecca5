import { screen } from '@testing-library/react-native';
import nativeModule from 'react-native-gesture-handler/lib/commonjs/RNGestureHandlerModule';

const RUNS_AS_WORKLET = 1;

const handlers = new Map();
const components = [];

/** Stands in for gesture-handler's native module, and keeps what the app sends to it. */
export function connectGestureHandlers() {
  const viewTags = require('react-native-gesture-handler/lib/commonjs/findNodeHandle');
  viewTags.default = (component) => components.indexOf(component) + 1 || components.push(component);

  Object.assign(nativeModule, {
    createGestureHandler: (kind, tag, config) => handlers.set(tag, { kind, tag, config }),
    updateGestureHandler: (tag, config) => Object.assign(handlers.get(tag) ?? {}, { config }),
    dropGestureHandler: (tag) => handlers.delete(tag),
    attachGestureHandler: (tag, viewTag, action) =>
      Object.assign(handlers.get(tag), {
        component: components[viewTag - 1],
        isWorklet: action === RUNS_AS_WORKLET
      })
  });
}

/** The pans that are switched on, each with the view that it is attached to. */
export function pansOn(display) {
  const pans = [...handlers.values()].filter(
    ({ kind, config }) => kind === 'PanGestureHandler' && config.enabled !== false
  );
  const wanted = new Set(pans.map(({ component }) => component));
  const elements = screen.UNSAFE_root.findAll(({ instance }) => instance && wanted.has(instance));

  return pans.flatMap((pan) => {
    let element = elements.find(({ instance }) => instance === pan.component);
    while (element && typeof element.type !== 'string') [element] = element.children;
    const view = element && display.viewOf(element.props.handle);
    return view ? { ...pan, view } : [];
  });
}
