import {test as baseTest, expect} from '@playwright/test';
import {Harness} from '../../../dev/browser/Harness';
import {AppDriver} from './AppDriver';
import {FilmDriver} from './FilmDriver';
import {Touchscreen} from './Touchscreen';

export {expect};

/** `app` and `film` share one origin, and therefore one storage. */
export const test = baseTest.extend({
  async harness({context}, provide) {
    await provide(
      await Harness.open(await context.newPage(), process.env.KINOPLY_URL),
    );
  },

  async film({harness}, provide, testInfo) {
    await provide(new FilmDriver(harness, testInfo));
  },

  async app({page, context}, provide) {
    await page.addInitScript(() => {
      window.hapticTickCount = 0;
      navigator.vibrate = () => window.hapticTickCount++;
    });
    const pageErrors = [];
    page.on('pageerror', error => pageErrors.push(error.stack));
    await provide(
      new AppDriver(
        page,
        new Touchscreen(page, await context.newCDPSession(page)),
      ),
    );
    expect(pageErrors).toEqual([]);
  },
});
