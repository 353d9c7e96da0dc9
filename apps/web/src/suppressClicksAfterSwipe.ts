const MIN_SWIPE_DISTANCE = 24;

/** A swiped row moves with the mouse, so the browser would end the swipe with a click on it. */
export function suppressClicksAfterSwipe(): void {
  let pointerDownX = 0;

  function recordPointerDown(event: MouseEvent): void {
    pointerDownX = event.clientX;
  }

  function suppressSwipeClick(event: MouseEvent): void {
    const isPointerClick = event.detail > 0;
    const distance = Math.abs(event.clientX - pointerDownX);
    if (isPointerClick && distance >= MIN_SWIPE_DISTANCE) event.stopPropagation();
  }

  document.addEventListener('mousedown', recordPointerDown, { capture: true });
  document.addEventListener('click', suppressSwipeClick, { capture: true });
}
