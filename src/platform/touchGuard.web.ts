import type { TouchGuard } from './touchGuard';

const TAP_SLOP = 12;

/** Keeps a browser from scrolling, clicking or opening its menu because of a drag in `view`. */
export const guardTouches: TouchGuard = (view, isDragging) => {
  const area = view as unknown as HTMLElement;
  const controller = new AbortController();
  const options = { capture: true, passive: false, signal: controller.signal };
  let down = { x: 0, y: 0 };
  let wasNoTap = false;

  function keepStill(event: Event): void {
    if (isDragging() && event.cancelable) event.preventDefault();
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

  // The document hears of a lost capture when the element that held it was removed.
  function recapture({ target, pointerId }: PointerEvent): void {
    if (target === document && isDragging()) area.setPointerCapture(pointerId);
  }

  area.addEventListener('pointerdown', handleDown, options);
  area.addEventListener('pointerup', handleUp, options);
  area.addEventListener('touchmove', keepStill, options);
  area.addEventListener('touchend', dropClick, options);
  area.addEventListener('click', dropClick, options);
  area.addEventListener('contextmenu', (event) => event.preventDefault(), options);
  document.addEventListener('lostpointercapture', recapture, options);
  return () => controller.abort();
};
