const MAX_TAP_DISTANCE = 10;

/** A swipe cancels a press on a phone, but a mouse drag that ends on its element is a click. */
export function suppressDragClicks(): void {
  let pressPosition = { x: 0, y: 0 };

  function recordPress({ x, y }: PointerEvent): void {
    pressPosition = { x, y };
  }

  function filterClick(event: MouseEvent): void {
    const isKeyboardClick = event.detail === 0;
    const distance = Math.hypot(event.x - pressPosition.x, event.y - pressPosition.y);
    if (!isKeyboardClick && distance > MAX_TAP_DISTANCE) event.stopPropagation();
  }

  window.addEventListener('pointerdown', recordPress, { capture: true });
  window.addEventListener('click', filterClick, { capture: true });
}
