const PINCHABLE_SELECTOR = '[data-testid=timeline], [data-testid=canvas-area]';
const INITIAL_RADIUS_PX = 100;
/** The timeline's pinch is recognized only after the fingers have travelled, and measures its scale from there. */
const ACTIVATION_TRAVEL_PX = 32;
const ZOOM_PER_WHEEL_PX = 0.0015;
/** Wheel events closer together than this are one pinch, and so one undo step. */
const RELEASE_DELAY_MS = 200;
const FIRST_POINTER_ID = 1000;

interface Pinch {
  scaleBy(factor: number): void;
  release(): void;
}

/** Presses two synthetic fingers on either side of the view's centre. */
function startPinch(view: HTMLElement, direction: number): Pinch {
  const {x, y, width, height} = view.getBoundingClientRect();
  // The browser refuses to capture a pointer that does not exist, so the events come from a child that ignores capture.
  const target = Object.assign(document.createElement('span'), {
    setPointerCapture: () => undefined,
    releasePointerCapture: () => undefined,
  });
  let radius = INITIAL_RADIUS_PX;

  function dispatchPointers(type: string): void {
    [-radius, radius].forEach((offsetX, index) =>
      target.dispatchEvent(
        new PointerEvent(type, {
          bubbles: true,
          pointerType: 'touch',
          pointerId: FIRST_POINTER_ID + index,
          buttons: 1,
          clientX: x + width / 2 + offsetX,
          clientY: y + height / 2,
        }),
      ),
    );
  }

  view.append(target);
  dispatchPointers('pointerdown');
  if (view.dataset.testid === 'timeline') {
    radius += direction * ACTIVATION_TRAVEL_PX;
    dispatchPointers('pointermove');
  }

  return {
    scaleBy(factor) {
      radius *= factor;
      dispatchPointers('pointermove');
    },
    release() {
      dispatchPointers('pointerup');
      target.remove();
    },
  };
}

/** Turns the wheel into a pinch, which zooms the timeline, dollies the camera or scales the selected layer. */
export function installWheelPinch(app: HTMLElement): void {
  let pinch: Pinch | null = null;
  let releaseTimer: number | undefined;

  function releasePinch(): void {
    pinch?.release();
    pinch = null;
  }

  function handleWheel(event: WheelEvent): void {
    const view = (event.target as Element).closest<HTMLElement>(
      PINCHABLE_SELECTOR,
    );
    if (!view || event.deltaY === 0 || event.buttons !== 0) {
      return;
    }
    event.preventDefault();
    event.stopPropagation();
    pinch ??= startPinch(view, -Math.sign(event.deltaY));
    pinch.scaleBy(Math.exp(-event.deltaY * ZOOM_PER_WHEEL_PX));
    clearTimeout(releaseTimer);
    releaseTimer = window.setTimeout(releasePinch, RELEASE_DELAY_MS);
  }

  app.addEventListener('wheel', handleWheel, {capture: true, passive: false});
  // A click during the delay would count as a third finger.
  app.addEventListener(
    'pointerdown',
    event => event.isTrusted && releasePinch(),
    {capture: true},
  );
}
