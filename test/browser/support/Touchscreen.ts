const STEP_COUNT = 10;
/** Long enough for a gesture recognizer to see no velocity at the release. */
const REST_MS = 150;

export async function getCenter(locator) {
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
}

/** Real one- and two-finger touches, through the DevTools protocol. Points are in page coordinates. */
export class Touchscreen {
  points = [];

  constructor(page, session) {
    this.page = page;
    this.session = session;
  }

  async pressPoints(points) {
    await this.dispatchEvent('touchStart', points);
  }

  async movePoints(targets, stepCount = STEP_COUNT) {
    const origins = this.points;
    for (let step = 1; step <= stepCount; step++) {
      const progress = step / stepCount;
      const points = origins.map(({x, y}, index) => ({
        x: x + (targets[index].x - x) * progress,
        y: y + (targets[index].y - y) * progress,
      }));
      await this.dispatchEvent('touchMove', points);
    }
  }

  /** With `restMs` 0 the gesture ends as a fling. */
  async releasePoints(restMs = REST_MS) {
    await this.page.waitForTimeout(restMs);
    await this.dispatchEvent('touchEnd', []);
  }

  async dragPoints(origins, targets) {
    await this.pressPoints(origins);
    await this.movePoints(targets);
    await this.releasePoints();
  }

  async dragBy(origin, deltaX, deltaY = 0) {
    await this.dragPoints(
      [origin],
      [{x: origin.x + deltaX, y: origin.y + deltaY}],
    );
  }

  async dispatchEvent(type, points) {
    this.points = points;
    await this.session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({...point, id})),
    });
  }
}
