import {beforeAll, expect, test} from '@jest/globals';
import {CAMERA_MOVES} from '@/data/cameraMoves';
import {applyEdit} from '@/engine/edits/applyEdit';
import {
  applyCameraMove,
  setCameraProps,
  setFocalLength,
} from '@/engine/edits/camera';
import {ensureCamera} from '@/engine/edits/compositingLayers';
import {setDepthKeepingSize, spreadInDepth} from '@/engine/edits/depth';
import {
  createMaskSettings,
  findMask,
  setMask,
  setMaskScope,
} from '@/engine/edits/masks';
import {ASPECTS} from '@/engine/film/constants';
import {getFrameSize} from '@/engine/film/frameSize';
import {readDocument} from '@/engine/film/readDocument';
import {writeDocument} from '@/engine/film/writeDocument';
import {buildClip, buildProject} from '../helpers/films';
import {WHITE, createImage, getMeanError} from '../helpers/pixels';
import {createTestApp} from '../helpers/testApp';
import {buildCamera, buildMask, buildShape, findBrightPixels} from './builders';

const CARD = {width: 400, height: 200};

let app;

beforeAll(async () => {
  app = await createTestApp();
});

async function getRenderError(projectA, projectB) {
  return getMeanError(
    await app.renderImage(projectA),
    await app.renderImage(projectB),
  );
}

test('a circular mask chain is refused', () => {
  const project = setMask(
    buildProject([buildShape('a'), buildShape('b')]),
    'a',
    'clip',
    createMaskSettings('b'),
  );
  expect(() =>
    applyEdit(project, current =>
      setMask(current, 'b', 'lane', createMaskSettings('a')),
    ),
  ).toThrow("Masks can't form a circle.");
});

test('a document with a circular mask chain is refused', () => {
  const layers = [
    buildShape('a', {}, {clipMaskId: 'mask-b'}),
    buildShape('b', {}, {clipMaskId: 'mask-c'}),
    buildShape('c', {}, {clipMaskId: 'mask-a'}),
  ];
  const text = writeDocument(
    buildProject(layers, {masks: ['a', 'b', 'c'].map(id => buildMask(id))}),
  );
  expect(() => readDocument(text)).toThrow(
    expect.objectContaining({detail: "Masks can't form a circle."}),
  );
});

test('editing a shared mask changes it for one clip only', () => {
  const layers = [
    buildShape('a', {}, {clipMaskId: 'mask-c'}),
    buildShape('b', {}, {clipMaskId: 'mask-c'}),
    buildShape('c'),
  ];
  const edited = setMask(
    buildProject(layers, {masks: [buildMask('c')]}),
    'a',
    'clip',
    buildMask('c', {invert: true}),
  );
  expect(['a', 'b'].map(id => findMask(edited, id, 'clip').invert)).toEqual([
    true,
    false,
  ]);
});

test('lane scope moves the mask from the clip to its lane', () => {
  const project = setMask(
    buildProject([buildShape('a'), buildShape('b')]),
    'a',
    'clip',
    createMaskSettings('b'),
  );
  const {lanes, masks} = setMaskScope(project, 'a', 'lane');
  expect(masks).toHaveLength(1);
  expect(lanes[0]).toMatchObject({
    laneMaskId: masks[0].id,
    clips: [{clipMaskId: null}],
  });
});

test('a depth change can keep the apparent size and position', async () => {
  const project = buildProject([
    buildShape('a', CARD, {posX: 300}),
    buildCamera({dolly: 500}),
  ]);
  const edited = setDepthKeepingSize(project, 'a', 0, 1500);
  expect(edited.lanes[0].clips[0].z).toBe(1500);
  expect(await getRenderError(project, edited)).toBeLessThan(0.01);
});

test('a focal length change keeps the framing of z = 0', async () => {
  const project = buildProject([
    buildShape('a', CARD),
    buildCamera({dolly: 900}),
  ]);
  expect(
    await getRenderError(project, setFocalLength(project, 18)),
  ).toBeLessThan(0.01);
});

test('spreading orders the lanes in depth and keeps their apparent size', async () => {
  const project = buildProject([
    ...[-500, 0, 500].map(posX => buildShape(`card${posX}`, CARD, {posX})),
    buildCamera(),
  ]);
  const spread = spreadInDepth(project);
  expect(spread.lanes.slice(0, 3).map(lane => lane.clips[0].z)).toEqual([
    1333, 667, 0,
  ]);
  expect(await getRenderError(project, spread)).toBeLessThan(0.01);
});

test.each(ASPECTS)(
  'no camera move shows the edge of a spread backdrop in %s',
  async aspect => {
    const {width, height} = getFrameSize(aspect);
    const asset = await app.importImage(
      createImage(width / 30, height / 30, () => WHITE),
    );
    const flat = buildProject(
      [buildClip('a', {assetId: asset.id}), buildShape('b', CARD)],
      {assets: [asset], aspect},
    );
    const project = setCameraProps(
      spreadInDepth(ensureCamera(flat, 'camera')),
      {aperture: 22},
    );
    for (const move of CAMERA_MOVES) {
      for (const timeMs of [0, 2990]) {
        const image = await app.renderImage(
          applyCameraMove(project, move),
          timeMs,
        );
        expect([move.name, findBrightPixels(image).count]).toEqual([
          move.name,
          image.width * image.height,
        ]);
      }
    }
  },
);
