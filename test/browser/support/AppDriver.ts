import {expect} from '@playwright/test';
import path from 'node:path';
import {getFixturePath} from '../../helpers/films';
import {
  decodePng,
  getColorDistance,
  getMaxError,
  samplePixel,
} from '../../helpers/pixels';
import {scrubTo} from './timelineDriver';

const SLIDER_THUMB_RADIUS_PT = 10;
/** Longer than the autosave deadline. */
const AUTOSAVE_WAIT_MS = 1100;

/** Playwright scrolls even `overflow: hidden` boxes to reveal an element, which no finger can. */
const UNSCROLLABLE_TIMELINE_CSS =
  '[data-testid=timeline], [data-testid=timeline-lanes] {overflow: clip !important}';
const HIDDEN_OVERLAY_CSS = '[data-testid=canvas-overlay] {visibility: hidden}';

/** Drives the real screens by touch. */
export class AppDriver {
  constructor(page, touch) {
    this.page = page;
    this.touch = touch;
  }

  async launch(query = '') {
    await this.page.bringToFront();
    await this.page.goto(process.env.KINOPLY_URL + query);
    await this.page.addStyleTag({content: UNSCROLLABLE_TIMELINE_CSS});
  }

  getHapticTickCount() {
    return this.page.evaluate(() => window.hapticTickCount);
  }

  /** A control's name may go on after a colon, with its value or description. */
  getControl(role, name) {
    const escapedName = name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
    return this.page.getByRole(role, {
      name: new RegExp(`^${escapedName}(: |$)`),
    });
  }

  async tapButton(name) {
    await this.getControl('button', name).tap();
  }

  async tapTab(name) {
    await this.getControl('tab', name).tap();
  }

  async tapRadio(name) {
    await this.getControl('radio', name).tap();
  }

  async tapSwitch(name) {
    await this.getControl('switch', name).tap();
  }

  /** Stores settings for the next launch. */
  async storeSettings(settings) {
    await this.page.addInitScript(
      json => localStorage.setItem('settings', json),
      JSON.stringify(settings),
    );
  }

  /** Opens a tab's panel, unless it is open already. */
  async openPanel(name) {
    const tab = this.getControl('tablist', 'Tools').getByRole('tab', {
      name,
      exact: true,
    });
    if ((await tab.getAttribute('aria-selected')) !== 'true') {
      await tab.tap();
    }
  }

  async createFilm({aspect = '9:16', fps = 30} = {}) {
    await this.launch();
    await this.tapButton('New film');
    await this.tapRadio(aspect);
    await this.tapRadio(String(fps));
    await this.tapButton('Create');
    await expect(this.page.getByTestId('canvas')).toBeVisible();
  }

  /** Stores `project` and opens it in the editor. Its assets come from `film.importAssets`. */
  async openProject(project) {
    await this.page.addInitScript(seededProject => {
      window.seedStorage = async ({projectStore}) => {
        // A reload must find the film as the test left it.
        if (!sessionStorage.getItem(seededProject.id)) {
          sessionStorage.setItem(seededProject.id, 'seeded');
          await projectStore.saveProject(seededProject);
        }
      };
    }, project);
    await this.launch();
    await this.page.getByText(project.name, {exact: true}).tap();
    await expect(this.page.getByTestId('canvas')).toBeVisible();
  }

  /** Taps a button and answers its picker with fixture names or absolute paths. */
  async pickFiles(buttonName, fileNames) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.tapButton(buttonName),
    ]);
    await chooser.setFiles(
      fileNames.map(name =>
        path.isAbsolute(name) ? name : getFixturePath(name),
      ),
    );
  }

  async importMedia(fileNames, buttonName = 'Photos') {
    await this.openPanel('Add');
    await this.pickFiles(buttonName, fileNames);
    await expect(this.page.getByTestId('panel')).toBeHidden();
  }

  async addText(words) {
    await this.openPanel('Add');
    await this.tapButton('Text');
    await this.getControl('textbox', 'Words').fill(words);
    await this.tapButton('Done');
  }

  /** Drags a slider to `fraction` of its track. */
  async dragSlider(name, fraction) {
    const slider = this.getControl('slider', name);
    await slider.scrollIntoViewIfNeeded();
    const {x, y, width, height} = await slider.boundingBox();
    const getPoint = at => ({
      x: x + SLIDER_THUMB_RADIUS_PT + (width - 2 * SLIDER_THUMB_RADIUS_PT) * at,
      y: y + height / 2,
    });
    await this.touch.pressPoints([getPoint(fraction < 0.5 ? 0.8 : 0.2)]);
    await this.touch.movePoints([getPoint(fraction)]);
    // Two releases in quick succession would be a double tap.
    await this.touch.releasePoints(350);
  }

  async scrubTo(seconds) {
    await scrubTo(this, seconds);
  }

  /** A screenshot of the film's picture, without the selection and guides. */
  async screenshotCanvas() {
    return decodePng(
      await this.page
        .getByTestId('canvas')
        .screenshot({style: HIDDEN_OVERLAY_CSS}),
    );
  }

  /** Waits until the canvas has `expectedColor` at fractions of its width and height. */
  async expectCanvasColor(xFraction, yFraction, expectedColor, tolerance = 4) {
    await expect
      .poll(async () =>
        getColorDistance(
          samplePixel(await this.screenshotCanvas(), xFraction, yFraction),
          expectedColor,
        ),
      )
      .toBeLessThanOrEqual(tolerance);
  }

  /** A screenshot of the canvas once it has stopped changing. */
  async captureCanvas() {
    let previous;
    for (;;) {
      await this.page.waitForTimeout(250);
      const image = await this.screenshotCanvas();
      if (
        previous?.data.length === image.data.length &&
        getMaxError(previous, image) === 0
      ) {
        return image;
      }
      previous = image;
    }
  }

  /** The last edited film as the autosave stored it. */
  async getSavedProject() {
    await this.page.waitForTimeout(AUTOSAVE_WAIT_MS);
    return this.page.evaluate(async () => {
      const {projectStore} = window.kinoply.services;
      return projectStore.getProject(
        (await projectStore.listProjects()).summaries[0].id,
      );
    });
  }

  /** Sets `deniesPhotos`, `isStorageFull` or `isInBackground`. */
  async simulateConditions(conditions) {
    await this.page.evaluate(
      state => window.kinoply.simulation.setState(state),
      conditions,
    );
  }

  /** Taps a button that shares or saves a file, and returns the download. */
  async downloadFile(buttonName) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download', {timeout: 0}),
      this.tapButton(buttonName),
    ]);
    return download;
  }
}
