import {beforeAll, expect, test} from '@jest/globals';
import fc from 'fast-check';
import {splitClip} from '@/engine/edits/split';
import {trimClip} from '@/engine/edits/trim';
import {findById, findClip} from '@/engine/film/queries';
import {readDocument} from '@/engine/film/readDocument';
import {framesToMs} from '@/engine/film/time';
import {writeDocument} from '@/engine/film/writeDocument';
import {createDocumentStore} from '@/store/documentStore';
import {createMemoryKeyValue} from '../../dev/ports/memoryKeyValue';
import {
  buildClip,
  buildKeyframes,
  buildLane,
  buildProject,
} from '../helpers/films';
import {describeLanes} from '../helpers/lanes';
import {getMaxError} from '../helpers/pixels';
import {
  createEdit,
  resolveInput,
  seedsArbitrary,
  stepArbitrary,
} from '../helpers/randomEdits';
import {createTestApp} from '../helpers/testApp';

const SEED = 20270109;
const TIMEOUT_MS = 60_000;
/** `applyEdit` would hide a faulty edit behind these refusals. */
const BROKEN_INVARIANT = /overlap|does not fill the gap/;

let app;
let quad;
let original;

beforeAll(async () => {
  app = await createTestApp();
  quad = await app.importFile('quad.png');
  const video = await app.importVideo({color: '#FF0000', durationMs: 4000});
  const footage = [
    buildClip('a', {
      assetId: video.id,
      frameCount: 75,
      keyframes: buildKeyframes('scale', {0: 1, 90: 2}, 'easeInOut'),
    }),
    buildClip('b', {
      assetId: video.id,
      startFrame: 105,
      frameCount: 75,
      sourceInMs: 250,
      speed: 0.5,
    }),
    buildClip('c', {
      assetId: quad.id,
      startFrame: 180,
      unknownFields: {extrusion: 2},
    }),
  ];
  const transitions = [
    {
      id: 't',
      leftClipId: 'a',
      rightClipId: 'b',
      presetId: 'dissolve',
      frameCount: 30,
    },
  ];
  original = buildProject(
    [
      buildLane(footage, {transitions}),
      buildClip('masked', {
        assetId: quad.id,
        scale: 0.6,
        clipMaskId: 'mask',
        keyframes: buildKeyframes('rotation', {0: 0, 30: 400}, 'easeIn'),
      }),
      buildClip('title', {
        kind: 'text',
        startFrame: 15,
        payload: {
          text: 'One two',
          sizePt: 400,
          revealUnit: 'letter',
          staggerMs: 200,
        },
        keyframes: buildKeyframes('posX', {0: -300, 30: 300}),
      }),
      buildClip('adjustment', {
        kind: 'adjustment',
        frameCount: 270,
        followsFilm: true,
      }),
      buildClip('camera', {
        kind: 'camera',
        frameCount: 270,
        followsFilm: true,
        payload: {focusClipId: 'title'},
      }),
    ],
    {
      assets: [quad, video],
      masks: [
        {
          id: 'mask',
          sourceClipId: 'title',
          mode: 'inside',
          invert: false,
          feather: 0,
        },
      ],
    },
  );
}, TIMEOUT_MS);

function openStore(project) {
  return createDocumentStore(project, createMemoryKeyValue(), refusal =>
    expect(refusal.message).not.toMatch(BROKEN_INVARIANT),
  );
}

function applySteps(steps, checkProject = () => undefined) {
  const store = openStore(original);
  steps.forEach((step, index) => {
    store.getState().commitEdit(createEdit(step, `new${index}`));
    checkProject(store.getState().project);
  });
  return store;
}

function assertValid(project) {
  expect(describeLanes(readDocument(writeDocument(project)))).toEqual(
    describeLanes(project),
  );
  const clips = project.lanes.flatMap(lane => lane.clips);
  const maskIds = [
    ...project.lanes.map(lane => lane.laneMaskId),
    ...clips.map(clip => clip.clipMaskId),
  ];
  const clipIds = [
    ...project.masks.map(mask => mask.sourceClipId),
    ...clips.map(clip => clip.payload.focusClipId),
  ];
  expect(maskIds.filter(id => id && !findById(project.masks, id))).toEqual([]);
  expect(clipIds.filter(id => id && !findClip(project, id))).toEqual([]);
  expect(
    clips.filter(
      clip => ![clip.startFrame, clip.frameCount].every(Number.isInteger),
    ),
  ).toEqual([]);
}

async function assertSameFrames(before, after, frames) {
  for (const frame of frames) {
    const render = project =>
      app.renderImage(project, framesToMs(frame, project.fps), {shortSide: 36});
    expect({
      frame,
      error: getMaxError(await render(before), await render(after)),
    }).toEqual({frame, error: 0});
  }
}

const stepsArbitrary = fc.array(stepArbitrary, {maxLength: 30, size: 'max'});

test('any sequence of edits keeps the film valid', () => {
  fc.assert(
    fc.property(stepsArbitrary, steps => {
      applySteps(steps, assertValid);
    }),
    {seed: SEED, numRuns: 100},
  );
});

test('undoing any sequence of edits gives back the original', () => {
  const originalJson = JSON.stringify(original);
  fc.assert(
    fc.property(stepsArbitrary, steps => {
      const store = applySteps(steps);
      while (store.getState().canUndo) {
        store.getState().undo();
      }
      expect(JSON.stringify(store.getState().project)).toBe(originalJson);
    }),
    {seed: SEED, numRuns: 100},
  );
});

test(
  'a split changes no frame, after any sequence of edits',
  async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, {maxLength: 6}),
        seedsArbitrary,
        async (steps, seeds) => {
          const store = applySteps(steps);
          const before = store.getState().project;
          store
            .getState()
            .commitEdit(createEdit({name: 'split', seeds}, 'piece'));
          const after = store.getState().project;
          fc.pre(after !== before);
          const {innerFrame} = resolveInput(before, seeds);
          await assertSameFrames(before, after, [
            innerFrame - 1,
            innerFrame,
            innerFrame + 9,
            seeds.frame,
          ]);
        },
      ),
      {seed: SEED, numRuns: 30},
    );
  },
  TIMEOUT_MS,
);

test(
  'an eased scale over 3 s, split at 1 s, keeps every frame',
  async () => {
    const keyframes = buildKeyframes('scale', {0: 1, 90: 2}, 'easeInOut');
    const project = buildProject(
      [buildClip('a', {assetId: quad.id, keyframes})],
      {assets: [quad], aspect: '9:16'},
    );
    await assertSameFrames(
      project,
      splitClip(project, 'a', 30, 'b'),
      Array(90).keys(),
    );
  },
  TIMEOUT_MS,
);

test('undoing a head trim restores the keyframes', () => {
  const project = buildProject([
    buildClip('a', {keyframes: buildKeyframes('opacity', {15: 0, 60: 1})}),
  ]);
  const expectedDocument = writeDocument(project);
  const store = openStore(project);
  store.getState().commitEdit(film => trimClip(film, 'a', 'start', 30));
  expect(describeLanes(store.getState().project)).toEqual(['a 30-90']);
  store.getState().undo();
  expect(writeDocument(store.getState().project)).toBe(expectedDocument);
});
