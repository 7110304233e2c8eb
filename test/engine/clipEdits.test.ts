import {describe, expect, test} from '@jest/globals';
import {duplicateClip} from '@/engine/edits/duplicate';
import {setAspect} from '@/engine/edits/filmSettings';
import {insertText} from '@/engine/edits/insert';
import {moveKeyframes} from '@/engine/edits/keyframes';
import {createMaskSettings, findMask, setMask} from '@/engine/edits/masks';
import {replaceMedia, setCrop, setFraming} from '@/engine/edits/media';
import {closeGap, moveClip, moveClipToNewLane} from '@/engine/edits/move';
import {deleteClip} from '@/engine/edits/remove';
import {putInSequence} from '@/engine/edits/sequence';
import {findSnap} from '@/engine/edits/snapping';
import {splitClip} from '@/engine/edits/split';
import {removeTransition} from '@/engine/edits/transitions';
import {trimClip} from '@/engine/edits/trim';
import {findClip} from '@/engine/film/queries';
import {
  buildClip,
  buildKeyframes,
  buildLane,
  buildProject,
} from '../helpers/films';
import {describeLanes} from '../helpers/lanes';

const VIDEO = {
  id: 'video',
  hash: 'video',
  type: 'video',
  width: 640,
  height: 360,
  durationMs: 4000,
};

function buildSequence(ids) {
  return buildLane(
    ids.map((id, index) => buildClip(id, {startFrame: index * 90})),
  );
}

/** Two 3 s clips with a 1 s transition on their cut. */
function buildDissolve(fields = {}, leftFields = {}) {
  const clips = [
    buildClip('a', {frameCount: 75, ...fields, ...leftFields}),
    buildClip('b', {
      startFrame: 105,
      frameCount: 75,
      sourceInMs: 500,
      ...fields,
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
  return buildProject([buildLane(clips, {transitions})]);
}

describe('trim', () => {
  test('leaves content and keyframes at the same film time', () => {
    const keyframes = buildKeyframes('scale', {15: 1, 60: 2});
    const project = buildProject([buildClip('a', {speed: 2, keyframes})]);
    expect(findClip(trimClip(project, 'a', 'start', 30), 'a')).toMatchObject({
      startFrame: 30,
      frameCount: 60,
      sourceInMs: 2000,
      keyframes: [{frame: -15}, {frame: 30}],
    });
  });

  test('stops at both ends of the footage', () => {
    const clip = buildClip('a', {
      assetId: 'video',
      startFrame: 60,
      frameCount: 30,
      sourceInMs: 1000,
      speed: 2,
    });
    const project = buildProject([clip], {assets: [VIDEO]});
    expect(
      describeLanes(
        trimClip(trimClip(project, 'a', 'start', 0), 'a', 'end', 999),
      ),
    ).toEqual(['a 45-105']);
  });

  test('stops at a neighbour', () => {
    const project = buildProject([buildSequence(['a', 'b'])]);
    expect(trimClip(project, 'a', 'end', 120)).toBe(project);
  });

  test('leaves at least one frame', () => {
    expect(
      describeLanes(trimClip(buildProject([buildClip('a')]), 'a', 'end', -5)),
    ).toEqual(['a 0-1']);
  });

  test('refits a text', () => {
    const split = splitClip(
      buildProject([buildClip('a', {kind: 'text'})]),
      'a',
      30,
      'b',
    );
    expect(findClip(trimClip(split, 'b', 'start', 45), 'b')).toMatchObject({
      sourceInMs: 0,
      contentDurationMs: null,
    });
  });
});

describe('move', () => {
  const project = buildProject([
    buildSequence(['a', 'b', 'c']),
    buildClip('d'),
  ]);

  test('stops at a neighbour', () => {
    expect(moveClip(project, 'a', 40)).toBe(project);
  });

  test.each([
    ['a', 100, 'b 0-90, a 90-180, c 180-270'],
    ['a', 200, 'b 0-90, c 90-180, a 180-270'],
    ['c', -10, 'c 0-90, a 90-180, b 180-270'],
  ])('of %s to frame %i reorders a sequence', (id, frame, expected) => {
    expect(describeLanes(moveClip(project, id, frame))[0]).toBe(expected);
  });

  test('into a cut on another lane makes room and drops the empty lane', () => {
    expect(describeLanes(moveClip(project, 'd', 50, 'lane-a'))).toEqual([
      'a 0-90, d 90-180, b 180-270, c 270-360',
    ]);
  });

  test('to a new lane', () => {
    expect(describeLanes(moveClipToNewLane(project, 'b', 10, 2))).toEqual([
      'a 0-90, c 180-270',
      'd 0-90',
      'b 10-100',
    ]);
  });

  test.each([
    [{locked: true}, 'locked'],
    [{kind: 'text'}, 'its own kind'],
  ])('to a lane with %j is refused', (fields, message) => {
    const lanes = [buildLane([buildClip('a')], fields), buildClip('b')];
    expect(() => moveClip(buildProject(lanes), 'b', 90, 'lane-a')).toThrow(
      message,
    );
  });

  test('closing a gap pulls the later clips along', () => {
    expect(describeLanes(closeGap(deleteClip(project, 'a'), 'b'))[0]).toBe(
      'b 0-90, c 90-180',
    );
  });

  test('a sequence lines clips up on the first lane', () => {
    const stacked = buildProject(
      ['a', 'b', 'c'].map(id => buildClip(id, {startFrame: 10})),
    );
    expect(describeLanes(putInSequence(stacked, ['a', 'b', 'c']))).toEqual([
      'a 10-100, b 100-190, c 190-280',
    ]);
  });
});

describe('a transition', () => {
  test('restores both clips exactly when removed', () => {
    expect(removeTransition(buildDissolve(), 't')).toEqual(
      buildProject([buildSequence(['a', 'b'])]),
    );
  });

  test("releases a text's fixed duration when removed", () => {
    const project = buildDissolve({kind: 'text'}, {contentDurationMs: 3000});
    expect(
      findClip(removeTransition(project, 't'), 'a').contentDurationMs,
    ).toBeNull();
  });

  test.each([
    ['trim', film => trimClip(film, 'a', 'end', 60), 'a 0-60, b 90-180'],
    ['move', film => moveClip(film, 'b', 120), 'a 0-90, b 120-210'],
    ['delete', film => deleteClip(film, 'a'), 'b 90-180'],
  ])('is removed by a %s that parts its clips', (_name, edit, expected) => {
    const edited = edit(buildDissolve());
    expect(describeLanes(edited)).toEqual([expected]);
    expect(edited.lanes[0].transitions).toEqual([]);
  });

  test('survives a trim of the far edge', () => {
    expect(
      trimClip(buildDissolve(), 'a', 'start', 10).lanes[0].transitions,
    ).toHaveLength(1);
  });

  test('goes to the right piece of a split', () => {
    expect(
      splitClip(buildDissolve(), 'a', 30, 'right').lanes[0].transitions,
    ).toMatchObject([{leftClipId: 'right'}]);
  });
});

describe('split and duplicate', () => {
  test('pieces share a group, seed and unknown fields, and divide the fades', () => {
    const shared = {seed: 7, unknownFields: {extrusion: 4}};
    const clip = buildClip('a', {
      ...shared,
      fadeInMs: 100,
      fadeOutMs: 200,
      followsFilm: true,
    });
    const piece = {...shared, groupId: 'a', followsFilm: false};
    expect(
      splitClip(buildProject([clip]), 'a', 30, 'b').lanes[0].clips,
    ).toMatchObject([
      {...piece, fadeInMs: 100, fadeOutMs: 0},
      {...piece, fadeInMs: 0, fadeOutMs: 200, sourceInMs: 1000},
    ]);
  });

  test('leave a camera alone', () => {
    const project = buildProject([buildClip('a', {kind: 'camera'})]);
    expect(duplicateClip(splitClip(project, 'a', 30, 'b'), 'a', 'c')).toBe(
      project,
    );
  });

  test('a copy of footage follows the original, or goes above it without room', () => {
    const project = buildProject([buildClip('a', {assetId: 'video'})]);
    expect(
      describeLanes(duplicateClip(duplicateClip(project, 'a', 'b'), 'a', 'c')),
    ).toEqual(['a 0-90, b 90-180', 'c 0-90']);
  });
});

describe('deleting a mask source that has the focus', () => {
  const project = buildProject(
    [
      buildLane([buildClip('picture', {clipMaskId: 'mask'})], {
        laneMaskId: 'mask',
      }),
      buildClip('title', {kind: 'text'}),
      buildClip('camera', {kind: 'camera', payload: {focusClipId: 'title'}}),
    ],
    {masks: [{id: 'mask', sourceClipId: 'title'}]},
  );

  test('moves the references to a surviving piece', () => {
    const edited = deleteClip(splitClip(project, 'title', 30, 'rest'), 'title');
    expect(edited.masks).toEqual([{id: 'mask', sourceClipId: 'rest'}]);
    expect(findClip(edited, 'camera').payload.focusClipId).toBe('rest');
  });

  test('removes the references with the last piece', () => {
    expect(deleteClip(project, 'title')).toMatchObject({
      masks: [],
      lanes: [
        {laneMaskId: null, clips: [{clipMaskId: null}]},
        {clips: [{payload: {focusClipId: null}}]},
      ],
    });
  });
});

describe('media', () => {
  const buildPortrait = fields =>
    buildProject([buildClip('a', {assetId: 'video', ...fields})], {
      assets: [VIDEO],
      aspect: '9:16',
    });

  test('shorter replacement footage restarts and shortens the clip', () => {
    const short = {...VIDEO, id: 'short', hash: 'short', durationMs: 2000};
    expect(
      findClip(
        replaceMedia(buildPortrait({sourceInMs: 1000, blur: 5}), 'a', short),
        'a',
      ),
    ).toMatchObject({assetId: 'short', sourceInMs: 0, frameCount: 60, blur: 5});
  });

  test.each([
    ['fill', 0, 1920 / 607.5],
    ['fit', 0, 1],
    ['fill', 90, 1920 / 1080],
  ])('%s at %i degrees', (framing, rotation, expectedScale) => {
    expect(
      findClip(
        setFraming(buildPortrait({rotation, scale: 2}), 'a', 0, framing),
        'a',
      ).scale,
    ).toBeCloseTo(expectedScale);
  });

  test('a crop leaves part of the picture', () => {
    const cropped = setCrop(setCrop(buildPortrait(), 'a', {left: 0.6}), 'a', {
      right: 0.9,
    });
    expect(findClip(cropped, 'a').crop.right).toBeCloseTo(0.35);
  });

  test('a new ratio keeps relative positions', () => {
    expect(
      findClip(setAspect(buildPortrait({posX: 270, posY: 960}), '16:9'), 'a'),
    ).toMatchObject({posX: 480, posY: 540});
  });
});

test('a moved keyframe stops before its neighbour', () => {
  const clip = buildClip('a', {
    keyframes: buildKeyframes('scale', {10: 1, 40: 2}),
  });
  expect(moveKeyframes(clip, 10, 80).keyframes).toMatchObject([
    {frame: 39, value: 1},
    {frame: 40},
  ]);
});

test.each([0.01, 1, 32])(
  'snapping takes at 8 pt and not at 9, at %d pt per frame',
  zoom => {
    expect(findSnap([100 + 8 / zoom], [100], zoom).target).toBe(100);
    expect(findSnap([100 + 9 / zoom], [100], zoom)).toBeNull();
  },
);

test('a clip moved to a new lane keeps the mask of its lane', () => {
  const project = setMask(
    buildProject([buildSequence(['a', 'b']), buildClip('source')]),
    'b',
    'lane',
    createMaskSettings('source'),
  );
  expect(
    findMask(moveClipToNewLane(project, 'b', 90, 1), 'b', 'lane').sourceClipId,
  ).toBe('source');
});

test('a clip that becomes a mask source loses its transition', () => {
  const project = insertText(buildDissolve(), 'title', {}, 0);
  const {lanes} = setMask(project, 'title', 'clip', createMaskSettings('a'));
  expect(lanes[0]).toMatchObject({
    transitions: [],
    clips: [{frameCount: 90}, {frameCount: 90}],
  });
});

test('an emptied lane stays while it holds fields of another editor', () => {
  const unknownFields = {desktopColor: 'teal'};
  const project = buildProject([buildLane([buildClip('a')], {unknownFields})]);
  expect(deleteClip(project, 'a').lanes).toMatchObject([
    {clips: [], unknownFields},
  ]);
});
