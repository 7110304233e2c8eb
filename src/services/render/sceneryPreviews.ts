import {SCENERIES, SCENERY_SKSL, type SceneryName} from '@/data/sceneryShader';
import {applyTransitionToAllCuts} from '@/engine/edits/applyTransition';
import {insertOverlay} from '@/engine/edits/overlays';
import {createClip, createLane, createProject} from '@/engine/film/defaults';
import {getOutputSize} from '@/engine/film/frameSize';
import type {Project} from '@/engine/film/model';
import {framesToMs, roundToFrame} from '@/engine/film/time';
import {drawFrame} from '@/engine/render/drawFrame';
import {fillWithShader} from '@/engine/render/effects/blend';
import {planFrame} from '@/engine/render/planFrame';
import type {RenderResources} from '@/engine/render/RenderResources';
import {captureOffscreen, createEffectShader} from '@/engine/render/shaders';
import type {SourceFrame} from '@/engine/render/types';
import type {OverlayPreset} from '@/data/overlays';
import type {TransitionPreset} from '@/data/transitions';
import type {TilePreview, TileRenderer} from './TileScheduler';

const PREVIEW_ASPECT = '16:9';
const PREVIEW_FPS = 30;
const SCENERY_SIZE = getOutputSize(PREVIEW_ASPECT, 180);
const SCENERY_NAMES: SceneryName[] = ['night', 'dawn'];
const CLIP_FRAME_COUNT = 27;
const TRANSITION_FRAME_COUNT = 36;

function getSceneryFrame(
  name: SceneryName,
  resources: RenderResources,
): SourceFrame {
  const {width, height} = SCENERY_SIZE;
  const {shader} = resources.getCachedObject(SCENERIES[name], () =>
    captureOffscreen(SCENERY_SIZE, resources, canvas => {
      const uniforms = [
        width,
        height,
        1 / height,
        ...Object.values(SCENERIES[name]).flat(),
      ];
      fillWithShader(
        canvas,
        createEffectShader(SCENERY_SKSL, uniforms, [], resources),
        resources,
      );
    }),
  );
  return {
    getShader: () => shader,
    width,
    height,
    rotation: 0,
    mirrored: false,
    release: () => undefined,
  };
}

/** Plans and draws like `Renderer`, with drawn landscapes in place of decoded files. */
function createSceneryRenderer(resources: RenderResources): TileRenderer {
  return {
    async render(project, timeMs, surface) {
      drawFrame(
        surface.getCanvas(),
        {width: surface.width(), height: surface.height()},
        planFrame(project, timeMs),
        new Map(
          SCENERY_NAMES.map(name => [name, getSceneryFrame(name, resources)]),
        ),
        resources,
      );
      surface.flush();
    },
  };
}

/** A lane for each landscape, with one clip whose id is the landscape's name. */
function createSceneryFilm(names: SceneryName[], frameCount: number): Project {
  return {
    ...createProject({
      id: 'scenery',
      name: 'Scenery',
      aspect: PREVIEW_ASPECT,
      fps: PREVIEW_FPS,
      createdAt: '',
    }),
    lanes: names.map(id =>
      createLane({
        id,
        kind: 'media',
        clips: [createClip({id, kind: 'media', startFrame: 0, frameCount})],
      }),
    ),
  };
}

/** Joins the clips of the lowest and the top lane of `footage` with a transition from 0.3 s to 1.5 s, at 30 fps. */
export function createTransitionFilm(
  footage: Project,
  presetId: string,
): Project {
  const [lane] = footage.lanes;
  const clips = [lane, footage.lanes[footage.lanes.length - 1]].map(
    ({clips: [clip]}, index) => ({
      ...clip,
      id: SCENERY_NAMES[index],
      startFrame: index * CLIP_FRAME_COUNT,
      frameCount: CLIP_FRAME_COUNT,
    }),
  );
  return applyTransitionToAllCuts(
    {...footage, lanes: [{...lane, clips}]},
    lane.id,
    {id: presetId, presetId, frameCount: TRANSITION_FRAME_COUNT},
  );
}

export function createTransitionPreview(
  resources: RenderResources,
  {id}: TransitionPreset,
): TilePreview {
  const film = createSceneryFilm(SCENERY_NAMES, CLIP_FRAME_COUNT);
  return {
    project: createTransitionFilm(film, id),
    // At the exact midpoint, several transitions show no picture.
    posterMs: framesToMs(
      CLIP_FRAME_COUNT - 0.13 * TRANSITION_FRAME_COUNT,
      PREVIEW_FPS,
    ),
    renderer: createSceneryRenderer(resources),
  };
}

/** The film is one loop long, so that the tile repeats with no seam. */
export function createOverlayPreview(
  resources: RenderResources,
  {id, loopMs}: OverlayPreset,
): TilePreview {
  return {
    project: insertOverlay(
      createSceneryFilm(['night'], roundToFrame(loopMs, PREVIEW_FPS)),
      id,
      id,
    ),
    posterMs: 0,
    renderer: createSceneryRenderer(resources),
  };
}
