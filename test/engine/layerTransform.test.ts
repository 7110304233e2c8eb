import {beforeAll, expect, test} from '@jest/globals';
import {findOutlineAt, measureOutline} from '@/engine/edits/layerOutline';
import {
  createCanvasSnapping,
  resolveMove,
  resolveScale,
} from '@/engine/edits/layerTransform';
import {getFrameSize} from '@/engine/film/frameSize';
import {createCenteredRect, getCorners} from '@/engine/geometry/rect';
import {planActiveItems} from '@/engine/render/planFrame';
import {listLayers} from '@/engine/render/plannedItems';
import {buildClip, buildLane, buildProject} from '../helpers/films';
import {createTestApp} from '../helpers/testApp';

const frameSize = getFrameSize('16:9');
let resources;

beforeAll(async () => {
  resources = (await createTestApp()).renderResources;
});

function measureLayers(layers, fields) {
  const project = buildProject(layers, fields);
  return listLayers(planActiveItems(project, 0)).flatMap(
    layer => measureOutline(project, layer, {resources, frameSize}) ?? [],
  );
}

function findIdAtCenter(layers, fields) {
  return findOutlineAt(measureLayers(layers, fields), {x: 0, y: 0}, 0).layer
    .clip.id;
}

test('under a turned camera, the dragged point of a layer stays under the finger', () => {
  const camera = buildClip('camera', {kind: 'camera', orbit: 35, tilt: 15});
  const fields = {scale: 0.3, rotation: 20, z: 400, flipX: true};
  const [outline] = measureLayers([buildClip('a', fields), camera]);
  const {values} = resolveMove(
    outline,
    outline.corners[0],
    {x: 300, y: 200},
    null,
  );
  const [moved] = measureLayers([
    buildClip('a', {...fields, ...values}),
    camera,
  ]);
  expect(moved.corners[0]).toEqual({
    x: expect.closeTo(300),
    y: expect.closeTo(200),
  });
});

test.each([
  [0.98, 1],
  [0.9, 0.9],
])('scaling to %d of the frame gives %d', (scale, expectedScale) => {
  const [outline] = measureLayers([buildClip('a', {scale: 0.5})]);
  const snapping = createCanvasSnapping(
    [getCorners(createCenteredRect(frameSize))],
    0.2,
  );
  expect(resolveScale(outline, scale / 0.5, snapping).values.scale).toBe(
    expectedScale,
  );
});

test.each([
  ['an overlay', buildClip('top', {kind: 'overlay'})],
  ['a transparent layer', buildClip('top', {opacity: 0})],
  ['a locked layer', buildLane([buildClip('top')], {locked: true})],
])('a tap passes through %s', (_name, topLayer) => {
  expect(findIdAtCenter([buildClip('below'), topLayer])).toBe('below');
});

test('a mask source can be tapped, though it is not drawn', () => {
  const layers = [
    buildClip('picture', {clipMaskId: 'mask'}),
    buildClip('source', {kind: 'shape'}),
  ];
  expect(
    findIdAtCenter(layers, {
      masks: [{id: 'mask', sourceClipId: 'source', mode: 'inside'}],
    }),
  ).toBe('source');
});
