import {buildProject} from '../helpers/films';
import {
  BLACK,
  BLUE,
  GREEN,
  RED,
  WHITE,
  YELLOW,
  assertColor,
  decodePng,
  samplePixel,
} from '../helpers/pixels';
import {expect, test} from './support/fixtures';
import {buildRectangle, buildTitle} from './support/layers';
import {expectLanes, getClip} from './support/timelineDriver';
import {getCenter} from './support/Touchscreen';

test('a multi-import is put in sequence, and + appends to it, with filmstrips', async ({
  app,
  page,
}) => {
  await app.createFilm();
  await app.importMedia(['red.mp4', 'lime.mp4']);
  await app.tapButton('Put in sequence');
  await app.scrubTo(4);
  await expect(async () => {
    assertColor(
      samplePixel(
        decodePng(await getClip(page, 'lime').screenshot()),
        0.7,
        0.8,
      ),
      GREEN,
      8,
    );
  }).toPass();
  await app.pickFiles('Add media to this lane', ['quad.png']);
  await expectLanes(page, [
    [
      'red.mp4, 0:00.00 to 0:03.00',
      'lime.mp4, 0:03.00 to 0:06.00',
      'quad.png, 0:06.00 to 0:09.00',
    ],
  ]);
});

test('a split piece is duplicated, and the gap of a deleted one closes', async ({
  app,
  page,
}) => {
  await app.openProject(buildProject([buildTitle('A', 0, 90)]));
  await app.scrubTo(1);
  await getClip(page, 'A').tap();
  await app.tapButton('Split');
  await app.tapButton('Duplicate');
  await app.tapButton('A, 0:00.00 to 0:01.00');
  await app.tapButton('Delete');
  await app.tapButton('Close the gap');
  await expectLanes(page, [
    ['A, 0:01.00 to 0:03.00'],
    ['A, 0:00.00 to 0:02.00'],
  ]);
});

test('each picture action changes the canvas', async ({app}) => {
  await app.createFilm({aspect: '1:1'});
  await app.importMedia(['quad.png']);
  // The picture is red, green over blue, yellow, and fitted it leaves the top of the frame empty.
  for (const [action, expectedColor] of [
    ['Fill', RED],
    ['Mirror', GREEN],
    ['Flip', YELLOW],
    ['Fit', BLACK],
  ]) {
    await app.tapButton(action);
    await app.expectCanvasColor(0.25, 0.1, expectedColor);
  }
  await app.tapButton('Crop');
  await app.dragSlider('Left', 0.6);
  await app.expectCanvasColor(0.25, 0.1, BLUE);
  await app.tapButton('Done');
  await app.tapButton('Replace');
  await app.pickFiles('Files', ['lime.mp4']);
  await app.expectCanvasColor(0.25, 0.1, GREEN);
});

test('a lane can be locked against edits, and hidden', async ({app, page}) => {
  await app.openProject(
    buildProject([buildRectangle('a', '#FF0000', 400, 400)]),
  );
  await app.tapButton('Shape lane');
  await app.tapSwitch('Lock');
  await app.touch.pressPoints([await getCenter(page.getByTestId('clip'))]);
  await expect(page.getByRole('alert')).toContainText('This lane is locked.');
  await app.touch.releasePoints(0);
  await app.touch.dragBy(await getCenter(page.getByTestId('canvas')), 100);
  assertColor(samplePixel(await app.captureCanvas()), RED);
  await app.tapSwitch('Hide');
  await app.expectCanvasColor(0.5, 0.5, BLACK);
});

test("the film's ratio and background change later on", async ({app, page}) => {
  await app.createFilm();
  await app.tapButton('Ratio');
  await app.tapRadio('4:5');
  await expect(page.getByTestId('canvas')).toHaveAccessibleName(
    'Canvas, 1080×1350',
  );
  await app.tapButton('Done');
  await app.tapButton('Background');
  await app.tapRadio('White');
  await app.expectCanvasColor(0.5, 0.5, WHITE);
});
