const STEP_COUNT = 10;
const FLING_STEP_SECONDS = 0.012;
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

  /** A gesture with no momentum can pass 0 as `restMs`. */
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

  /** A drag released at speed. Its events carry their own times, so the speed does not depend on the machine. */
  async flingBy({x, y}, deltaX) {
    const startSeconds = Date.now() / 1000;
    const getTime = step => startSeconds + step * FLING_STEP_SECONDS;
    await this.dispatchEvent('touchStart', [{x, y}], startSeconds);
    for (let step = 1; step <= STEP_COUNT; step++) {
      await this.dispatchEvent(
        'touchMove',
        [{x: x + (deltaX * step) / STEP_COUNT, y}],
        getTime(step),
      );
    }
    await this.dispatchEvent('touchEnd', [], getTime(STEP_COUNT));
  }

  async dispatchEvent(type, points, timestamp) {
    this.points = points;
    await this.session.send('Input.dispatchTouchEvent', {
      type,
      timestamp,
      touchPoints: points.map((point, id) => ({...point, id})),
    });
  }
}
