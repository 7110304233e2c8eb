import {writeFile} from 'node:fs/promises';
import {synthesizeDrums} from '../../dev/samples/drumPattern';
import {encodeWav} from '../../dev/samples/encodeWav';
import {
  assertColor,
  BLUE,
  createImage,
  encodePng,
  findPixels,
  getColorDistance,
  GREEN,
  RED,
  samplePixel,
} from '../helpers/pixels';
import {expect, test} from './support/fixtures';
import {TouchCounter} from './support/TouchCounter';

const FPS = 24;
const KICK_ON_EACH_BEAT = {kick: 'x...x...x...x...', snare: '', hat: ''};

async function startFilm(app) {
  const creator = new TouchCounter(app);
  await app.launch();
  await creator.tapButton('New film');
  await creator.tapRadio(String(FPS));
  await creator.tapButton('Create');
  return creator;
}

async function writeTestFile(fileName, content) {
  const filePath = test.info().outputPath(fileName);
  await writeFile(filePath, content);
  return filePath;
}

function findColor(image, color, tolerance = 60) {
  return findPixels(image, pixel => getColorDistance(pixel, color) < tolerance);
}

test('a 15 s reel takes at most 30 touches', async ({app, film}) => {
  const music = await encodeWav(synthesizeDrums(KICK_ON_EACH_BEAT, 104, 20));
  const musicPath = await writeTestFile('music.wav', music.stream());
  const clipNames = [
    'red',
    'lime',
    'motion60',
    'count60',
    'patch',
    'lime',
    'rot90',
    'red',
  ].map(name => `${name}.mp4`);

  const creator = await startFilm(app);
  await creator.pickFiles('Add photos or videos', clipNames);
  await creator.tapButton('Put in sequence');
  await creator.tapButton('Fill all');
  await creator.tapTab('Add');
  await creator.pickFiles('Sound', [musicPath]);
  await creator.tapButton('Auto cut');
  await creator.tapRadio('15 s');
  await expect(app.getControl('radio', '15 s')).toBeChecked();
  await creator.tapTab('Transitions');
  await creator.tapButton('Dissolve');
  await creator.tapButton('Apply to all cuts');
  await creator.tapTab('Adjust');
  await creator.tapButton('Adjustment layer');
  await creator.dragSlider('Exposure', 0.4);
  await creator.tapTab('Overlays');
  await creator.tapTab('Leaks');
  await creator.tapButton('Amber Leak');
  await creator.tapTab('Text');
  await creator.tapButton('Trailer Slam');
  await creator.tapButton('Edit words');
  await creator.typeWords('Summer');
  const videoPath = await creator.exportFilm();
  expect(creator.touchCount).toBeLessThanOrEqual(30);

  const [{clips, transitions}] = (await app.getSavedProject()).lanes;
  const cutFrames = transitions.map(
    ({frameCount}, index) =>
      clips[index + 1].startFrame - Math.ceil(frameCount / 2),
  );
  const beatFrames = (await film.inspectSound(videoPath)).onsetTimesMs.map(
    timeMs => (timeMs * FPS) / 1000,
  );
  const cutsOnBeats = cutFrames.filter(cut =>
    beatFrames.some(beat => Math.abs(beat - cut) < 1),
  );
  expect(cutsOnBeats).toHaveLength(7);

  const video = await film.decodeVideo(videoPath, {
    frameIndexes: [6, cutFrames[0], cutFrames[0] + 40],
  });
  const [redShot, dissolve, titledShot] = video.images;
  expect(video.frameCount).toBe(15 * FPS);
  // The landscape clip fills the frame, and only the leak adds green to it.
  expect(findPixels(redShot, ([red]) => red < 200).count).toBe(0);
  expect(findPixels(redShot, ([, green]) => green > 60).count).toBeGreaterThan(
    500,
  );
  // 0.4 stops down, full red is 226.
  expect(findColor(redShot, [226, 0, 0], 12).count).toBeGreaterThan(500);
  expect(Math.min(...samplePixel(dissolve).slice(0, 2))).toBeGreaterThan(80);
  expect(
    findPixels(titledShot, ([, , blue]) => blue > 190).count,
  ).toBeGreaterThan(300);
});

test('a quote with video inside its letters takes at most 20 touches', async ({
  app,
  film,
}) => {
  const creator = await startFilm(app);
  await creator.tapButton('Background');
  await creator.tapRadio('Yellow');
  await creator.tapTab('Text');
  await creator.tapButton('Plain');
  await creator.typeWords('STAY WILD MOON CHILD');
  await creator.dragSlider('Size', 0.69);
  await creator.tapTab('Reveal');
  await creator.tapRadio('Word');
  await creator.tapTab('Mask');
  await creator.pickFiles('Fill with video', ['red.mp4']);
  await expect(app.getControl('button', 'Edit mask')).toBeVisible();
  const videoPath = await creator.exportFilm();
  expect(creator.touchCount).toBeLessThanOrEqual(20);

  const {images} = await film.decodeVideo(videoPath, {frameIndexes: [8, 60]});
  const [firstWords, allWords] = images.map(image => findColor(image, RED));
  assertColor(samplePixel(images[1], 0.5, 0.05), [0xff, 0xd4, 0x3b], 12);
  expect(firstWords.count).toBeGreaterThan(500);
  expect(allWords.count).toBeGreaterThan(1.8 * firstWords.count);
  expect(allWords.bottom).toBeGreaterThan(firstWords.bottom + 40);
  expect(await film.inspectSound(videoPath)).toBeNull();
});

test('a parallax title takes at most 20 touches', async ({app, film}) => {
  const picturePaths = await Promise.all(
    [BLUE, GREEN, RED].map((color, index) =>
      writeTestFile(
        `${index}.png`,
        encodePng(createImage(90, 160, () => color)),
      ),
    ),
  );

  const creator = await startFilm(app);
  await creator.pickFiles('Add photos or videos', picturePaths);
  await expect(app.page.getByTestId('lane')).toHaveCount(3);
  await creator.tapTab('Text');
  await creator.tapTab('Real 3D');
  await creator.tapButton('Monument');
  await creator.tapButton('Edit words');
  await creator.typeWords('North');
  await creator.tapTab('Camera');
  await creator.tapButton('Spread in depth');
  await creator.tapButton('Arrange');
  await creator.tapButton('Slide');
  const videoPath = await creator.exportFilm();
  expect(creator.touchCount).toBeLessThanOrEqual(20);

  const [title, camera] = (await app.getSavedProject()).lanes
    .slice(-2)
    .map(lane => lane.clips[0]);
  expect(camera.payload).toMatchObject({
    focusFollow: true,
    focusClipId: title.id,
  });

  const {images} = await film.decodeVideo(videoPath, {
    frameIndexes: [0, 48, 95],
    outputWidth: 360,
  });
  const [first, middle, last] = images;
  const getTravel = (color, side) =>
    findColor(first, color)[side] - findColor(last, color)[side];
  expect(getTravel(GREEN, 'right')).toBeGreaterThan(20);
  expect(getTravel(RED, 'left')).toBeGreaterThan(getTravel(GREEN, 'right') + 4);
  expect(
    findPixels(middle, pixel => Math.min(...pixel) > 150).count,
  ).toBeGreaterThan(1000);
  // The backdrop shows no edge at either end of the move.
  for (const image of [first, last]) {
    expect(findPixels(image, pixel => Math.max(...pixel) < 40).count).toBe(0);
  }
});
