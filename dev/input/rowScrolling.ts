const DRAG_THRESHOLD_PX = 6;

function findScrollableRow(target: EventTarget | null): Element | null {
  if (!(target instanceof Element)) {
    return null;
  }
  const isScrollable =
    target.scrollWidth > target.clientWidth &&
    getComputedStyle(target).overflowX === 'auto';
  return isScrollable ? target : findScrollableRow(target.parentElement);
}

function handleWheel(event: WheelEvent): void {
  const row = findScrollableRow(event.target);
  if (row) {
    event.preventDefault();
    row.scrollLeft += event.deltaX + event.deltaY;
  }
}

function handlePointerDown({
  pointerType,
  target,
  clientX: originX,
}: PointerEvent): void {
  const row = pointerType === 'mouse' && findScrollableRow(target);
  if (!row) {
    return;
  }
  const originScrollLeft = row.scrollLeft;
  const controller = new AbortController();
  const options = {capture: true, signal: controller.signal};
  let isDragging = false;

  window.addEventListener(
    'pointermove',
    ({clientX}) => {
      isDragging ||= Math.abs(clientX - originX) > DRAG_THRESHOLD_PX;
      if (isDragging) {
        row.scrollLeft = originScrollLeft + originX - clientX;
      }
    },
    options,
  );
  // The click that ends a drag must not press the chip under the pointer. It follows `pointerup` in the same task.
  window.addEventListener(
    'click',
    event => isDragging && event.stopPropagation(),
    options,
  );
  window.addEventListener(
    'pointerup',
    () => setTimeout(() => controller.abort()),
    options,
  );
}

/** Lets a mouse scroll the rows that a finger swipes, by dragging or with the wheel. */
export function installRowScrolling(app: HTMLElement): void {
  app.addEventListener('wheel', handleWheel, {passive: false});
  app.addEventListener('pointerdown', handlePointerDown);
}
