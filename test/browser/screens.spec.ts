import {source as axeSource} from 'axe-core';
import {expect, test} from './support/fixtures';
import {
  listAxeViolations,
  listLayoutFaults,
  waitForLayout,
} from './support/screenAudit';
import * as tour from './support/screenTour';

const NO_INSETS = {top: 0, right: 0, bottom: 0, left: 0};

function buildScreen(width, height, insets) {
  return {width, height, insets: {...NO_INSETS, ...insets}};
}

const SMALL_PHONE = buildScreen(360, 640, {});
const PHONE = buildScreen(390, 844, {top: 47, bottom: 34});
const LANDSCAPE_PHONE = buildScreen(844, 390, {
  left: 47,
  right: 47,
  bottom: 21,
});
const TABLET = buildScreen(820, 1180, {top: 24, bottom: 20});

const TOURS = [
  {
    colorScheme: 'dark',
    hasLargeText: false,
    screens: [PHONE, SMALL_PHONE, LANDSCAPE_PHONE],
  },
  {colorScheme: 'light', hasLargeText: true, screens: [SMALL_PHONE, TABLET]},
];

for (const {colorScheme, hasLargeText, screens} of TOURS) {
  test.describe(`in ${colorScheme} mode with ${hasLargeText ? 'large' : 'normal'} text`, () => {
    test.use({colorScheme});

    test('every screen is whole, reachable and accessible', async ({
      app,
      page,
      film,
    }) => {
      const faults = [];
      const screenOrder = [...screens];

      async function launchWithAxe() {
        await app.launch(hasLargeText ? '?largeText' : '');
        await page.evaluate(axeSource);
      }

      async function auditLayout(viewName, {width, height, insets}) {
        await app.touch.session.send('Emulation.setSafeAreaInsetsOverride', {
          insets,
        });
        await page.setViewportSize({width, height});
        await page.evaluate(waitForLayout);
        const options = {
          insets,
          userTexts: [tour.LONG_NAME],
          allowsPanelScrolling: hasLargeText,
        };
        let layoutFaults = await page.evaluate(listLayoutFaults, options);
        // New insets reach the app a moment after the new size.
        for (let retry = 0; retry < 6 && layoutFaults.length > 0; retry++) {
          await page.waitForTimeout(20 * 2 ** retry);
          layoutFaults = await page.evaluate(listLayoutFaults, options);
        }
        faults.push(
          ...layoutFaults.map(
            fault => `${viewName} at ${width}×${height}: ${fault}`,
          ),
        );
      }

      async function auditView(viewName) {
        // Each view starts at the size at which the last one ended, which saves a resize.
        for (const screen of screenOrder.reverse()) {
          await auditLayout(viewName, screen);
        }
        const violations = await page.evaluate(listAxeViolations);
        faults.push(...violations.map(fault => `${viewName}: ${fault}`));
      }

      await launchWithAxe();
      await tour.tourFreshInstall(app, auditView);
      await tour.storeDamagedFilm(page);
      await tour.storeTourFilms(film);
      await launchWithAxe();
      await tour.tourLibrary(app, auditView);
      await tour.tourEditor(app, auditView);
      await tour.tourExport(app, auditView);
      await tour.tourDamagedFilm(app, auditView);

      expect(faults).toEqual([]);
    });
  });
}
