const MAX_CLICK_DISTANCE = 10;

/** A finger that swipes does not also tap. A mouse that drags does click, so that click is dropped. */
export function suppressClickAfterDrag(): void {
  let startPoint = { x: 0, y: 0 };

  function handleClick(event: MouseEvent) {
    const distance = Math.hypot(event.x - startPoint.x, event.y - startPoint.y);
    const isMouse = event instanceof PointerEvent && event.pointerType === 'mouse';
    if (isMouse && distance > MAX_CLICK_DISTANCE) event.stopPropagation();
  }

  window.addEventListener('pointerdown', ({ x, y }) => (startPoint = { x, y }), { capture: true });
  window.addEventListener('click', handleClick, { capture: true });
}
