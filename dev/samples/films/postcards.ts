import type {Clip} from '@/engine/film/model';
import {createId} from '@/utils/createId';
import {drawLandscape} from './drawLandscape';
import {LANDSCAPES} from './landscapes';
import {synthesizeMusic} from './music';
import {
  createKeyframes,
  createSampleLane,
  SAMPLE_FPS,
  type SampleFilm,
} from './sampleFilm';

const SHOTS = [
  {landscape: LANDSCAPES.dunes, text: 'Giza', presetId: 'groovy'},
  {landscape: LANDSCAPES.alps, text: 'Tyrol', presetId: 'superhero'},
  {landscape: LANDSCAPES.mesa, text: 'Meroe', presetId: 'layer-cake'},
  {landscape: LANDSCAPES.night, text: 'Yukon', presetId: 'neon-script'},
];
const TRANSITION_IDS = ['paper-tear', 'burn-through', 'shockwave'];
/** Six beats. */
const SHOT_FRAMES = 3 * SAMPLE_FPS;
const TRANSITION_FRAMES = 20;
const frameCount = SHOTS.length * SHOT_FRAMES;

/** A shot gives half a transition at each of its cuts. */
function getShotSpan(index: number): Pick<Clip, 'startFrame' | 'frameCount'> {
  const headFrames = index === 0 ? 0 : TRANSITION_FRAMES / 2;
  const tailFrames = index === SHOTS.length - 1 ? 0 : TRANSITION_FRAMES / 2;
  return {
    startFrame: index * SHOT_FRAMES + headFrames,
    frameCount: SHOT_FRAMES - headFrames - tailFrames,
  };
}

/** A reel: four shots cut on the beat, with transitions, text presets and film dust. */
export const POSTCARDS: SampleFilm = {
  id: 'sample-postcards',
  name: 'Postcards',
  aspect: '9:16',

  async createContent(importAsset) {
    const music = await importAsset(
      'Postcards.wav',
      synthesizeMusic('house', frameCount / SAMPLE_FPS),
    );
    const pictures = await Promise.all(
      SHOTS.map(({text, landscape}) =>
        importAsset(`${text}.png`, drawLandscape(landscape)),
      ),
    );
    const pictureLane = createSampleLane(
      'media',
      ...pictures.map((picture, index) => ({
        assetId: picture.id,
        keyframes: createKeyframes(
          {scale: {0: 1.14, 70: 1}},
          [0.2, 0.3, 0.5, 1],
        ),
        ...getShotSpan(index),
      })),
    );
    const transitions = TRANSITION_IDS.map((presetId, index) => ({
      id: createId(),
      presetId,
      leftClipId: pictureLane.clips[index].id,
      rightClipId: pictureLane.clips[index + 1].id,
      frameCount: TRANSITION_FRAMES,
    }));

    return {
      lanes: [
        createSampleLane('sound', {
          assetId: music.id,
          frameCount,
          fadeOutMs: 800,
        }),
        {...pictureLane, transitions},
        createSampleLane('overlay', {
          frameCount,
          followsFilm: true,
          payload: {overlayId: 'dust-hair', intensity: 40},
        }),
        createSampleLane(
          'text',
          ...SHOTS.map(({text, presetId}, index) => ({
            startFrame: index * SHOT_FRAMES,
            frameCount: SHOT_FRAMES,
            posY: -330,
            scale: 1.2,
            payload: {presetId, text},
          })),
        ),
      ],
    };
  },
};
