import {readFileSync} from 'node:fs';
import {
  buildClip,
  buildLane,
  buildProject,
  getFixturePath,
} from '../helpers/films';
import {
  BLUE,
  GREEN,
  RED,
  YELLOW,
  assertColor,
  findPixels,
  readFrameCounter,
  samplePixel,
} from '../helpers/pixels';
import {expect, test} from './support/fixtures';

const UPRIGHT_QUADRANTS = [RED, GREEN, BLUE, YELLOW];
const ROTATED_QUADRANTS = [BLUE, RED, YELLOW, GREEN];

function assertQuadrants(image, expectedColors, tolerance = 12) {
  expectedColors.forEach((color, index) =>
    assertColor(
      samplePixel(image, index % 2 ? 0.7 : 0.3, index < 2 ? 0.3 : 0.7),
      color,
      tolerance,
    ),
  );
}

for (const [fileName, width, height, quadrants] of [
  ['rot90.mp4', 360, 640, ROTATED_QUADRANTS],
  ['exif6.jpg', 360, 640, ROTATED_QUADRANTS],
  ['quad.heic', 640, 360, UPRIGHT_QUADRANTS],
  ['Café 100% #1.JPG', 640, 360, UPRIGHT_QUADRANTS],
  ['screen.mp4', 1080, 2340, UPRIGHT_QUADRANTS],
  ['odd.png', 333, 777, UPRIGHT_QUADRANTS],
]) {
  test(`${fileName} imports upright and whole at ${width}×${height}`, async ({
    film,
  }) => {
    const project = await film.createProject([fileName], {
      aspect: width > height ? '16:9' : '9:16',
    });
    expect(project.assets[0]).toMatchObject({width, height});
    const image = await film.renderImage(project);
    assertQuadrants(image, quadrants);
    const {left, right, top, bottom} = findPixels(
      image,
      color => Math.max(...color) > 127,
    );
    expect((right - left) / (bottom - top)).toBeCloseTo(width / height, 2);
  });
}

test('a rotated photo is upright in its thumbnail', async ({film}) => {
  assertQuadrants(
    await film.renderPoster(
      await film.createProject(['exif6.jpg'], {aspect: '9:16'}),
    ),
    ROTATED_QUADRANTS,
  );
});

test('a rotated photo is upright in the export', async ({film}) => {
  const assets = await film.importAssets(['exif6.jpg']);
  const project = buildProject(
    [buildClip('a', {assetId: assets[0].id, frameCount: 2})],
    {assets, aspect: '9:16'},
  );
  assertQuadrants(
    (await film.decodeVideo(await film.exportVideo(project))).images[0],
    ROTATED_QUADRANTS,
    // The inspector's conversion, which is Chromium's, darkens pure blue by 13.
    18,
  );
});

test('seeking forward and back reaches exact frames', async ({film}) => {
  const images = await film.renderImages(
    await film.createProject(['count60.mp4']),
    [2500, 1000],
  );
  expect(images.map(readFrameCounter)).toEqual([150, 60]);
});

test('a 60 fps export holds each source frame once', async ({film}) => {
  const {images} = await film.decodeVideo(
    await film.exportVideo(await film.createProject(['count60.mp4']), {
      fps: 60,
    }),
  );
  expect(images.map(readFrameCounter)).toEqual([...Array(240).keys()]);
});

test('a video with longer sound leaves no black frame at the cut', async ({
  film,
}) => {
  const {assets, lanes} = await film.createProject([
    'long-sound.mp4',
    'lime.mp4',
  ]);
  const [first, second] = lanes.map(lane => lane.clips[0]);
  const project = buildProject(
    [buildLane([first, {...second, startFrame: first.frameCount}])],
    {assets},
  );
  const frames = [...Array(180).keys()];
  const images = await film.renderImages(
    project,
    frames.map(frame => (frame * 1000) / 30),
    36,
  );
  images.forEach((image, frame) =>
    assertColor(samplePixel(image), frame < 90 ? RED : GREEN, 4),
  );
});

for (const fps of [24, 25, 30, 60]) {
  test(`a cut at 1.1 s has no black frame in a ${fps} fps export`, async ({
    film,
  }) => {
    const assets = await film.importAssets(['red.mp4', 'lime.mp4']);
    const clips = [
      buildClip('a', {assetId: assets[0].id, frameCount: 33}),
      buildClip('b', {assetId: assets[1].id, startFrame: 33, frameCount: 3}),
    ];
    const {images} = await film.decodeVideo(
      await film.exportVideo(buildProject([buildLane(clips)], {assets}), {fps}),
    );
    expect(images).toHaveLength(Math.ceil((12 * fps) / 10));
    // Chromium's own conversion of a decoded frame shifts saturated green by up to 13.
    images.forEach((image, frame) =>
      assertColor(samplePixel(image), frame * 10 < 11 * fps ? RED : GREEN, 13),
    );
  });
}

test('a red patch keeps its colour in the preview', async ({film}) => {
  assertColor(
    samplePixel(
      await film.renderImage(await film.createProject(['patch.mp4'])),
    ),
    [229, 24, 24],
    4,
  );
});

test('a red patch keeps its colour in the export', async ({film}) => {
  const {images} = await film.decodeVideo(
    await film.exportVideo(await film.createProject(['patch.mp4'])),
  );
  assertColor(samplePixel(images[15]), [229, 24, 24], 4);
});

test('a silent export is a plain MP4, with no fragments', async ({film}) => {
  const bytes = readFileSync(
    await film.exportVideo(await film.createProject(['quad.png'])),
  );
  const boxTypes = [];
  for (
    let offset = 0;
    offset < bytes.length;
    offset += bytes.readUInt32BE(offset)
  ) {
    boxTypes.push(bytes.toString('latin1', offset + 4, offset + 8));
  }
  expect(boxTypes).toEqual(['ftyp', 'mdat', 'moov']);
});

test('videos beyond the decoder capacity composite correctly on WebGL', async ({
  film,
}) => {
  const assets = await film.importAssets(['red.mp4', 'lime.mp4']);
  const clips = Array.from({length: 12}, (_, index) =>
    buildClip(`clip${index}`, {assetId: assets[index % 2].id, opacity: 0.5}),
  );
  // The weights of the green layers sum to 2/3, and those of the red ones to 1/3.
  assertColor(
    samplePixel(await film.renderImage(buildProject(clips, {assets}))),
    [85, 170, 0],
    3,
  );
});

test('files that arrive after the wait for them was cancelled are not added', async ({
  app,
  page,
}) => {
  await app.createFilm();
  await app.openPanel('Add');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    app.tapButton('Photos'),
  ]);
  await expect(page.getByText('Getting your files…')).toBeVisible();
  await app.tapButton('Cancel');
  await chooser.setFiles(getFixturePath('quad.png'));
  expect((await app.getSavedProject()).lanes).toEqual([]);
});
