import {createMaskSettings} from '@/engine/edits/masks';
import type {BezierCurve} from '@/engine/film/easing';
import type {Lane} from '@/engine/film/model';
import type {ShapeProps} from '@/engine/film/payloads/shape';
import {synthesizeMusic} from './music';
import {
  createKeyframes,
  createSampleLane,
  SAMPLE_FPS,
  type SampleFilm,
} from './sampleFilm';

const SECONDS = 6;
const BEAT_FRAMES = SAMPLE_FPS / 2;
const OVERSHOOT: BezierCurve = [0.3, 1.55, 0.6, 1];
const INK = '#14102B';
const frameCount = SECONDS * SAMPLE_FPS;

const BADGES: Partial<ShapeProps>[] = [
  {
    shape: 'star',
    points: 12,
    innerRatio: 0.68,
    fill: '#FFB800',
    width: 245,
    height: 245,
  },

  {
    shape: 'star',
    points: 4,
    innerRatio: 0.36,
    fill: '#2440FF',
    width: 245,
    height: 245,
  },
];

/** Pops in on its own beat, then makes an eighth of a turn on each of the others. */
function createBadgeLane(payload: Partial<ShapeProps>, index: number): Lane {
  const startFrame = index * BEAT_FRAMES;
  const rotation = Object.fromEntries(
    Array.from(
      {length: (frameCount - startFrame) / BEAT_FRAMES + 1},
      (_, beat) => [beat * BEAT_FRAMES, beat * 45],
    ),
  );
  return createSampleLane('shape', {
    startFrame,
    frameCount: frameCount - startFrame,
    posX: -10 + index * 265,
    posY: -35,
    payload,
    keyframes: createKeyframes(
      {rotation, scale: {0: 0, [BEAT_FRAMES]: 1}},
      OVERSHOOT,
    ),
  });
}

/** A kinetic poster: words revealed on the beat mask a turning gradient, beside keyframed shapes. */
export const MAKE_IT_MOVE: SampleFilm = {
  id: 'sample-make-it-move',
  name: 'Make It Move',
  aspect: '4:5',

  async createContent(importAsset) {
    const music = await importAsset(
      'Move.wav',
      synthesizeMusic('funk', SECONDS),
    );

    return {
      background: '#F4EBDA',
      masks: [{id: 'letters', ...createMaskSettings('words')}],
      lanes: [
        createSampleLane('sound', {
          assetId: music.id,
          frameCount,
          fadeOutMs: 400,
        }),
        createSampleLane('text', {
          startFrame: 2 * BEAT_FRAMES,
          frameCount: frameCount - 2 * BEAT_FRAMES,
          posY: 560,
          payload: {
            text: 'TYPE / SHAPES / MASKS / KEYFRAMES',
            fontFamily: 'Space Mono',
            sizePt: 36,
            colors: [INK],
            revealUnit: 'letter',
            staggerMs: 25,
          },
        }),
        createSampleLane('shape', {
          frameCount,
          clipMaskId: 'letters',
          posY: -35,
          payload: {
            shape: 'ellipse',
            width: 1400,
            height: 1400,
            fill: '#FF3B14',
            gradient: 'linear',
            gradientColor: '#1430FF',
          },
          keyframes: createKeyframes({rotation: {0: 0, [frameCount]: 720}}),
        }),
        createSampleLane('text', {
          id: 'words',
          frameCount,
          posY: -35,
          payload: {
            text: 'MAKE\nIT\nMOVE',
            fontFamily: 'Anton',
            sizePt: 355,
            lineHeightEm: 1.03,
            align: 'left',
            revealUnit: 'word',
            staggerMs: 500,
          },
        }),
        ...BADGES.map(createBadgeLane),
      ],
    };
  },
};
