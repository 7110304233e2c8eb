// Captures docs/images from the app and its sample films. Needs ffmpeg.
// Usage: npx tsx dev/scripts/makeReadmeImages.ts
import {chromium, expect, type Browser, type Page} from '@playwright/test';
import {execFileSync} from 'node:child_process';
import path from 'node:path';
import {INITIAL_POINTS_PER_SECOND} from '@/hooks/editor/timeline/timelineMetrics';
import {getLaunchOptions} from '../browser/chromium';
import {ROOT_DIRECTORY, serveWebBuild} from '../browser/webBuild';

const SCREEN = {width: 390, height: 844};
/** Long enough for the filmstrips and the catalogue previews on a software GPU. */
const SETTLE_MS = 6000;
const GIF_FPS = 15;

async function openFilmAt(
  page: Page,
  name: string,
  seconds: number,
): Promise<void> {
  await page.goto(page.url());
  await page.addStyleTag({
    content: '[data-testid=hint] {display: none !important}',
  });
  await page.getByText(name).tap();
  await page.getByTestId('clip').first().waitFor();
  await advancePlayhead(page, seconds);
}

async function captureSettledScreen(page: Page): Promise<Buffer> {
  await page.waitForTimeout(SETTLE_MS);
  return page.screenshot();
}

/** Moves the playhead on by a tap on the ruler. */
async function advancePlayhead(page: Page, seconds: number): Promise<void> {
  const {y} = (await page.getByTestId('timeline').boundingBox())!;
  await page.touchscreen.tap(
    SCREEN.width / 2 + seconds * INITIAL_POINTS_PER_SECOND,
    y + 10,
  );
}

/** The sample films move on every frame, so the canvas changes once the new one has been drawn. */
async function showNextGifFrame(page: Page): Promise<void> {
  const readCanvas = (): Promise<string> =>
    page
      .locator('[data-testid=canvas] canvas')
      .evaluate((canvas: HTMLCanvasElement) => canvas.toDataURL());
  const previousPicture = await readCanvas();
  await advancePlayhead(page, 1 / GIF_FPS);
  await expect
    .poll(async () => (await readCanvas()) !== previousPicture, {
      intervals: [30],
      timeout: SETTLE_MS,
    })
    .toBe(true);
}

async function capturePlayback(
  page: Page,
  filmName: string,
  startSeconds: number,
  seconds: number,
): Promise<Buffer[]> {
  await openFilmAt(page, filmName, startSeconds);
  const frames = [await captureSettledScreen(page)];
  while (frames.length < seconds * GIF_FPS) {
    await showNextGifFrame(page);
    frames.push(await page.screenshot());
  }
  return frames;
}

async function arrangeScreens(page: Page, screens: Buffer[]): Promise<Buffer> {
  const images = screens.map(
    screen =>
      `<img src="data:image/png;base64,${screen.toString('base64')}" style="width: 420px; border: 8px solid #3c4043; border-radius: 44px">`,
  );
  await page.setContent(
    `<main style="display: flex; gap: 28px; width: max-content">${images.join('')}</main>`,
  );
  return page.getByRole('main').screenshot({omitBackground: true});
}

function encodeImage(
  fileName: string,
  pngFiles: Buffer[],
  outputArguments: string[],
): void {
  execFileSync(
    'ffmpeg',
    [
      ...`-v error -y -f image2pipe -r ${GIF_FPS} -i -`.split(' '),
      ...outputArguments,
      path.join(ROOT_DIRECTORY, 'docs/images', fileName),
    ],
    {input: Buffer.concat(pngFiles)},
  );
}

async function openSamples(
  browser: Browser,
  url: string,
  deviceScaleFactor: number,
): Promise<Page> {
  const page = await browser.newPage({
    viewport: SCREEN,
    deviceScaleFactor,
    isMobile: true,
    hasTouch: true,
    colorScheme: 'dark',
    reducedMotion: 'reduce',
  });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: {top: 14, bottom: 14},
  });
  await page.goto(`${url}?samples`);
  await page.getByTestId('poster').nth(2).waitFor();
  return page;
}

async function captureScreens(page: Page): Promise<Buffer[]> {
  const tapTab = (name: string): Promise<void> =>
    page.getByRole('tab', {name, exact: true}).tap();
  await page.emulateMedia({colorScheme: 'light'});
  const library = await captureSettledScreen(page);
  await openFilmAt(page, 'Make It Move', 3);
  await tapTab('Text');
  await tapTab('Retro and handmade');
  const presets = await captureSettledScreen(page);

  await page.emulateMedia({colorScheme: 'dark'});
  await openFilmAt(page, 'Wild North', 3.9);
  const timeline = await captureSettledScreen(page);
  await openFilmAt(page, 'Postcards', 3);
  await page.getByTestId('transition').first().tap();
  await tapTab('Transitions');
  return [library, timeline, await captureSettledScreen(page), presets];
}

async function captureDemo(page: Page): Promise<Buffer[]> {
  return [
    ...(await capturePlayback(page, 'Wild North', 0, 1.8)),
    ...(await capturePlayback(page, 'Postcards', 1.8, 2.8)),
    ...(await capturePlayback(page, 'Make It Move', 0, 2.6)),
  ];
}

async function main(): Promise<void> {
  const server = await serveWebBuild();
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const demoPage = await openSamples(browser, server.url, 1);
    encodeImage('demo.gif', await captureDemo(demoPage), [
      '-vf',
      'split[a][b];[a]palettegen[p];[b][p]paletteuse=dither=bayer:bayer_scale=3',
    ]);
    const screens = await captureScreens(
      await openSamples(browser, server.url, 2),
    );
    encodeImage(
      'screens.png',
      [await arrangeScreens(await browser.newPage(), screens)],
      ['-pred', 'mixed'],
    );
  } finally {
    await browser.close();
    await server.close();
  }
}

main();
