import {describe, expect, test} from '@jest/globals';
import {
  applyTransitionToAllCuts,
  resizeTransition,
} from '@/engine/edits/applyTransition';
import {setClipSpeed} from '@/engine/edits/speed';
import {splitClip} from '@/engine/edits/split';
import {removeTransition} from '@/engine/edits/transitions';
import {toggleLaneFlag} from '@/engine/edits/lanes';
import {createDocumentStore} from '@/store/documentStore';
import {createMemoryKeyValue} from '../../dev/ports/memoryKeyValue';
import {buildMask} from '../compositing/builders';
import {buildClip, buildLane} from '../helpers/films';
import {describeLanes} from '../helpers/lanes';
import {LANE_ID, addTransition, buildSequence} from './builders';

const TOO_SHORT = 'Clips too short for this transition.';
const NO_CUT = 'Place two clips next to each other first.';

const buildClips = (...frameCounts) =>
  buildSequence(frameCounts.map(frameCount => ({frameCount})));
const listLengths = project =>
  project.lanes[0].transitions.map(({frameCount}) => frameCount);
const applyToAll = (project, frameCount) =>
  applyTransitionToAllCuts(project, LANE_ID, {
    id: 'all',
    presetId: 'glitch',
    frameCount,
  });

describe('applying a transition', () => {
  test('takes half of its length from each clip', () => {
    const project = addTransition(buildClips(90, 90));
    expect(describeLanes(project)).toEqual(['a 0-75, b 105-180']);
    expect(project.lanes[0].clips[1].sourceInMs).toBe(500);
  });

  test('takes the odd frame from the right clip', () => {
    expect(
      describeLanes(addTransition(buildClips(90, 90), {frameCount: 15})),
    ).toEqual(['a 0-83, b 98-180']);
  });

  test.each([
    [134, 'a'],
    [136, 'b'],
  ])('at frame %d takes the cut after clip %s', (frame, leftClipId) => {
    expect(
      addTransition(buildClips(90, 90, 90), {frame}).lanes[0].transitions,
    ).toMatchObject([{leftClipId}]);
  });

  test('is capped at 0.6 s by two 0.5 s clips', () => {
    expect(listLengths(addTransition(buildClips(15, 15)))).toEqual([18]);
  });

  test('is refused by two clips of 7 frames', () => {
    expect(() => addTransition(buildClips(7, 7))).toThrow(TOO_SHORT);
  });

  test('is refused across a gap', () => {
    expect(() => addTransition(buildSequence([{}, {startFrame: 91}]))).toThrow(
      NO_CUT,
    );
  });

  test('is refused on a locked lane', () => {
    expect(() =>
      addTransition(toggleLaneFlag(buildClips(90, 90), LANE_ID, 'locked')),
    ).toThrow('This lane is locked.');
  });

  test('is refused on an adjustment lane', () => {
    expect(() =>
      addTransition(
        buildSequence([{kind: 'adjustment'}, {kind: 'adjustment'}]),
      ),
    ).toThrow("This kind of layer can't have transitions.");
  });

  test('is refused by a mask source', () => {
    const {lanes, ...project} = buildSequence([{}, {}], {
      masks: [buildMask('b')],
    });
    const maskedLane = buildLane([buildClip('masked', {clipMaskId: 'mask-b'})]);
    expect(() =>
      addTransition({...project, lanes: [...lanes, maskedLane]}),
    ).toThrow("A layer used as a mask can't have transitions.");
  });

  test('is accepted on a sound lane', () => {
    expect(
      listLengths(
        addTransition(buildSequence([{kind: 'sound'}, {kind: 'sound'}])),
      ),
    ).toEqual([30]);
  });
});

describe('an existing transition', () => {
  const plain = buildClips(90, 90);
  const project = addTransition(plain);

  test('is replaced with no second trim', () => {
    const replaced = addTransition(project, {id: 'other', presetId: 'glitch'});
    expect(replaced.lanes[0].clips).toEqual(project.lanes[0].clips);
    expect(replaced.lanes[0].transitions).toMatchObject([
      {id: 'transition', presetId: 'glitch'},
    ]);
  });

  test('makes no undo step when it is applied again', () => {
    expect(addTransition(project)).toBe(project);
  });

  test.each([
    [60, 'a 0-60, b 120-180'],
    [0, 'a 0-89, b 92-180'],
    [500, 'a 0-45, b 135-180'],
  ])(
    'resized to %d frames stays on its cut, from 0.1 s to 3 s',
    (frameCount, expected) => {
      expect(
        describeLanes(resizeTransition(project, 'transition', frameCount)),
      ).toEqual([expected]);
    },
  );

  test('restores both clips exactly when it is removed after a resize', () => {
    expect(
      removeTransition(
        resizeTransition(project, 'transition', 47),
        'transition',
      ),
    ).toEqual(plain);
  });

  test('passes through each exact state in undo and redo', () => {
    const {getState} = createDocumentStore(
      plain,
      createMemoryKeyValue(),
      error => {
        throw error;
      },
    );
    getState().commitEdit(addTransition);
    getState().commitEdit(film => resizeTransition(film, 'transition', 60));
    const states = ['undo', 'undo', 'redo', 'redo'].map(command => {
      getState()[command]();
      return getState().project;
    });
    expect(states).toEqual([
      project,
      plain,
      project,
      addTransition(plain, {frameCount: 60}),
    ]);
  });
});

describe('apply to all cuts', () => {
  test("shares a clip's spare frames between its two ends", () => {
    expect(describeLanes(applyToAll(buildClips(90, 16, 90), 30))).toEqual([
      'a 0-85, b 95-101, c 112-196',
    ]);
  });

  test('replaces the transitions that are there', () => {
    const project = applyToAll(addTransition(buildClips(90, 90, 90)), 10);
    expect(describeLanes(project)).toEqual(['a 0-85, b 95-175, c 185-270']);
    expect(project.lanes[0].transitions).toMatchObject([
      {presetId: 'glitch'},
      {presetId: 'glitch'},
    ]);
  });

  test('skips a cut that has no room', () => {
    expect(listLengths(applyToAll(buildClips(90, 90, 6), 30))).toEqual([30]);
  });

  test('is refused when no cut has room', () => {
    expect(() => applyToAll(buildClips(7, 7, 7), 30)).toThrow(TOO_SHORT);
  });

  test('is refused on a lane with one clip', () => {
    expect(() => applyToAll(buildClips(90), 30)).toThrow(NO_CUT);
  });
});

test("a speed change keeps another cut's transition beside a short split piece", () => {
  const project = splitClip(
    addTransition(buildClips(90, 90, 90)),
    'a',
    73,
    'piece',
  );
  expect(listLengths(setClipSpeed(project, 'c', 2))).toEqual([30]);
});
