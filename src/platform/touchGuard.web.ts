import { TAP_SLOP } from '@/lib/constants';

import type { TouchGuard } from './touchGuard';

export const BLOCKS_SCROLL = { touchAction: 'none' };

// Chromium takes a quick swipe for a fling even where nothing may scroll, and drops the next tap.
document.addEventListener(
  'touchmove',
  (event) => {
    const isOwnSwipe = (event.target as Element).closest('[style*="touch-action: none"]');
    if (isOwnSwipe && event.cancelable) event.preventDefault();
  },
  { passive: false }
);

/** Keeps a browser from scrolling, clicking or opening its menu because of a drag in `view`. */
export const guardTouches: TouchGuard = (view, isDragging) => {
  const area = view as unknown as HTMLElement;
  const controller = new AbortController();
  const options = { capture: true, passive: false, signal: controller.signal };
  let down = { x: 0, y: 0 };
  let wasNoTap = false;

  function keepStill(event: Event): void {
    if (!isDragging()) return;
    if (event.cancelable) event.preventDefault();

    // Gesture-handler follows pointer events, so nothing else needs this one.
    event.stopPropagation();
  }

  function handleDown({ clientX, clientY, target }: PointerEvent): void {
    down = { x: clientX, y: clientY };
    wasNoTap = false;

    // Touch events stay with their first element, even after scrolling has removed it.
    target?.addEventListener('touchmove', keepStill, { passive: false });
  }

  function handleUp({ clientX, clientY }: PointerEvent): void {
    wasNoTap = isDragging() || Math.hypot(clientX - down.x, clientY - down.y) > TAP_SLOP;
  }

  function dropClick(event: UIEvent): void {
    const isFromKeyboard = event.type === 'click' && event.detail === 0;
    if (!wasNoTap || isFromKeyboard) return;
    if (event.cancelable) event.preventDefault();
    if (event.type === 'click') event.stopPropagation();
  }

  // Outside the area, gesture-handler skips the move that leaves it, and hears nothing at all once
  // scrolling has removed the element that was touched.
  function forwardFromOutside(event: PointerEvent): void {
    if (!isDragging() || !event.isTrusted) return;
    const { top, bottom, left, right } = area.getBoundingClientRect();
    const isOutside = event.y < top || event.y > bottom || event.x < left || event.x > right;
    if (isOutside) area.dispatchEvent(new PointerEvent(event.type, event));
  }

  area.addEventListener('pointerdown', handleDown, options);
  area.addEventListener('pointerup', handleUp, options);
  window.addEventListener('touchmove', keepStill, options);
  area.addEventListener('touchend', dropClick, options);
  area.addEventListener('click', dropClick, options);
  area.addEventListener('contextmenu', (event) => event.preventDefault(), options);
  for (const type of ['pointermove', 'pointerup', 'pointercancel'] as const) {
    window.addEventListener(type, forwardFromOutside, options);
  }
  return () => controller.abort();
};
