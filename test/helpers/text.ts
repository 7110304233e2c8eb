import {getFrameSize} from '@/engine/film/frameSize';
import {planLayer} from '@/engine/render/planLayer';
import {animateText} from '@/engine/text/animate/animateText';
import {getTextScene} from '@/engine/text/scene/textScene';
import {buildClip, buildProject} from './films';
import {findPixels} from './pixels';

export const TITLE_MS = 4000;

/** A square film with one 4 s text clip, whose id is "title". */
export function buildTitleFilm(payload, clipFields = {}, projectFields = {}) {
  return buildProject(
    [
      buildClip('title', {
        kind: 'text',
        frameCount: 120,
        payload,
        ...clipFields,
      }),
    ],
    {aspect: '1:1', ...projectFields},
  );
}

/** The pixels that are clearly not black. */
export function findInk(image, threshold = 24) {
  return findPixels(
    image,
    color =>
      color[0] > threshold || color[1] > threshold || color[2] > threshold,
  );
}

/** The scene of the film's first clip, and what the painter needs to measure it. */
export async function prepareTitle(app, project) {
  const [lane] = project.lanes;
  const [clip] = lane.clips;
  const context = {
    resources: app.renderResources,
    frameSize: getFrameSize(project.aspect),
    outputScale: 0.25,
  };
  await app.fonts.loadTextFonts(clip.payload);
  return {
    context,
    scene: getTextScene(clip.payload, context),
    planAt: timeMs => planLayer(project, lane, clip, timeMs),
  };
}

/** The frame with one op per letter and pass, also where the letters rest. */
export function animateEachLetter(scene, layer, {frameSize}) {
  return animateText({...scene, canLettersRest: false}, layer, frameSize, 0);
}
