import {expect} from './fixtures';
import {getCenter} from './Touchscreen';

const EDGE_MARGIN_PT = 30;
/** The browser starts to scroll only after a touch has moved this far. */
const SCROLL_SLOP_PT = 15;

/**
 * Drives the app with nothing but a finger, and counts each tap, drag and typed field.
 * A control that is off the screen costs the swipes that bring it in.
 */
export class TouchCounter {
  touchCount = 0;

  constructor(app) {
    this.app = app;
  }

  async revealControl(role, name) {
    const control = this.app.getControl(role, name);
    const screenWidth = this.app.page.viewportSize().width;
    const maxSwipePt = screenWidth - 2 * EDGE_MARGIN_PT;
    let center = await getCenter(control);
    for (let swipe = 0; swipe < 3 && center.x > screenWidth; swipe++) {
      await this.app.touch.dragBy(
        {x: screenWidth - EDGE_MARGIN_PT, y: center.y},
        -Math.min(maxSwipePt, center.x - screenWidth / 2 + SCROLL_SLOP_PT),
      );
      this.touchCount++;
      center = await getCenter(control);
    }
    await expect(control).toBeInViewport({ratio: 0.4});
    return control;
  }

  async tapControl(role, name) {
    await (await this.revealControl(role, name)).tap();
    this.touchCount++;
  }

  async tapButton(name) {
    await this.tapControl('button', name);
  }

  async tapTab(name) {
    await this.tapControl('tab', name);
  }

  async tapRadio(name) {
    await this.tapControl('radio', name);
  }

  async dragSlider(name, fraction) {
    await this.revealControl('slider', name);
    await this.app.dragSlider(name, fraction);
    this.touchCount++;
  }

  async typeWords(words) {
    await this.app.getControl('textbox', 'Words').fill(words);
    this.touchCount++;
    await this.tapButton('Done');
  }

  /** The button is one touch, and the system's picker another. */
  async pickFiles(buttonName, fileNames) {
    await this.revealControl('button', buttonName);
    await this.app.pickFiles(buttonName, fileNames);
    this.touchCount += 2;
  }

  /** Exports at 720p, and returns the path of the file. */
  async exportFilm() {
    await this.tapButton('Export');
    await this.tapRadio('720p');
    this.touchCount++;
    return (await this.app.downloadFile('Export film')).path();
  }
}
