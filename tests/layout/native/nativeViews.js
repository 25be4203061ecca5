import { cloneElement, createElement } from 'react';
import { Animated, Keyboard, Platform, ScrollView, Text, TextInput, View } from 'react-native';

import { boxOf } from './geometry';
import { requestScroll } from './scrolling';

const SCROLL_VIEW = { flexGrow: 1, flexShrink: 1, overflow: 'scroll' };

/** Jest's scroll view leaves out the styles that the real one gives to itself and its content. */
function renderScrollView() {
  const { style, contentContainerStyle, onContentSizeChange, children, ...props } = this.props;
  const direction = { flexDirection: props.horizontal ? 'row' : 'column' };
  const onLayout = ({ nativeEvent: { layout } }) =>
    onContentSizeChange?.(layout.width, layout.height);
  return createElement(
    'RCTScrollView',
    { ...props, handle: this, style: [SCROLL_VIEW, direction, style] },
    createElement(View, { style: [direction, contentContainerStyle], onLayout }, children)
  );
}

/** Nothing runs the native driver here, so its animations would never move. */
function animateOnJs() {
  for (const name of ['timing', 'spring', 'event']) {
    const animate = Animated[name];
    Animated[name] = (subject, config) => animate(subject, { ...config, useNativeDriver: false });
  }
}

/**
 * Makes jest's empty views answer from the current display. Each element gains a `handle`: the
 * object that a ref to it holds.
 */
export function connectViews(currentDisplay) {
  for (const { prototype } of [View, Text, TextInput]) {
    const { render } = prototype;
    prototype.render = function renderWithHandle() {
      return cloneElement(render.call(this), { handle: this });
    };
  }

  for (const { prototype } of [View, Text, TextInput, ScrollView]) {
    prototype.measure = function measure(onMeasured) {
      const view = currentDisplay().viewOf(this);
      if (!view) return;
      const { left, top, right, bottom } = boxOf(view);
      onMeasured(view.frame.left, view.frame.top, right - left, bottom - top, left, top);
    };
    prototype.measureInWindow = function measureInWindow(onMeasured) {
      this.measure((_x, _y, width, height, left, top) => onMeasured(left, top, width, height));
    };
  }

  ScrollView.prototype.render = renderScrollView;
  ScrollView.prototype.scrollTo = function scrollTo(offset) {
    requestScroll(this, offset);
  };

  // Android shows no keyboard for a field that is not yet in the window (`ReactEditText.kt`).
  TextInput.prototype.focus = function focus() {
    const { keyboard, viewOf } = currentDisplay();
    if (Platform.OS === 'ios' || viewOf(this)) setTimeout(() => keyboard.raiseFor(this));
  };
  Keyboard.dismiss = () => currentDisplay().keyboard.lower();
  TextInput.prototype.blur = Keyboard.dismiss;

  animateOnJs();
}
