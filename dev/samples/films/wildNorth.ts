import {getRestDistance} from '@/engine/camera/lens';
import type {Lane} from '@/engine/film/model';
import {drawLandscape, type PlaneName} from './drawLandscape';
import {LANDSCAPES} from './landscapes';
import {synthesizeMusic} from './music';
import {
  createKeyframes,
  createSampleLane,
  GLIDE,
  SAMPLE_FPS,
  type SampleFilm,
} from './sampleFilm';

const SECONDS = 6;
const FOCAL_MM = 35;
const frameCount = SECONDS * SAMPLE_FPS;

/** The scale at which a layer at depth `z` looks as large as it would at 0. */
function getDepthScale(z: number): number {
  return 1 + z / getRestDistance('9:16', FOCAL_MM);
}

/** Parallax: the camera pulls back through four planes while a title rises from behind the peaks. */
export const WILD_NORTH: SampleFilm = {
  id: 'sample-wild-north',
  name: 'Wild North',
  aspect: '9:16',

  async createContent(importAsset) {
    async function createPlaneLane(name: PlaneName, z: number): Promise<Lane> {
      const {id} = await importAsset(
        `${name}.png`,
        drawLandscape(LANDSCAPES.dusk, [name]),
      );
      return createSampleLane('media', {
        assetId: id,
        frameCount,
        z,
        scale: 1.08 * getDepthScale(z),
      });
    }
    const music = await importAsset(
      'North.wav',
      synthesizeMusic('rock', SECONDS),
    );

    return {
      lanes: [
        createSampleLane('sound', {
          assetId: music.id,
          frameCount,
          fadeOutMs: 1200,
        }),
        await createPlaneLane('Sky', 2600),
        await createPlaneLane('Peaks', 1100),
        await createPlaneLane('Hills', 300),
        await createPlaneLane('Foreground', -450),
        createSampleLane('text', {
          id: 'title',
          frameCount,
          z: 1400,
          scale: getDepthScale(1400),
          payload: {
            text: 'WILD\nNORTH',
            fontFamily: 'Anton',
            sizePt: 330,
            lineHeightEm: 0.98,
            trackingEm: 0.02,
            colors: ['#FFF6DE'],
          },
          keyframes: createKeyframes(
            {posY: {0: 500, 50: -520}, opacity: {0: 0, 20: 1}},
            GLIDE,
          ),
        }),
        createSampleLane('camera', {
          frameCount,
          followsFilm: true,
          payload: {
            focalMm: FOCAL_MM,
            aperture: 8,
            focusFollow: true,
            focusClipId: 'title',
          },
          keyframes: createKeyframes(
            {dolly: {0: 640, 170: 0}, posX: {0: -170, 170: 30}},
            GLIDE,
          ),
        }),
        createSampleLane('overlay', {
          frameCount,
          followsFilm: true,
          payload: {
            overlayId: 'dust-motes',
            color: '#FFC478',
            intensity: 40,
          },
        }),
        createSampleLane('text', {
          startFrame: 40,
          frameCount: frameCount - 40,
          posY: 700,
          payload: {presetId: 'whisper', text: 'nine days above the tree line'},
        }),
      ],
    };
  },
};
