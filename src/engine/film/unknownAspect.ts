import {ASPECTS, type Aspect} from './constants';
import {getFrameSize} from './frameSize';
import type {Project} from './model';
import type {ProjectDocument} from './schema';

/** A ratio that this version lacks is shown as the nearest one that it has, and remembered for saving. */
export function resolveAspect({
  aspect,
  width,
  height,
}: ProjectDocument): Pick<Project, 'aspect' | 'unknownAspect'> {
  const knownAspect = ASPECTS.find(candidate => candidate === aspect);
  if (knownAspect) {
    return {aspect: knownAspect};
  }
  const [ratioWidth, ratioHeight] = aspect.split(':').map(Number);
  const ratio = ratioWidth / ratioHeight || (width ?? 1) / (height ?? 1);
  const getMismatch = (candidate: Aspect): number =>
    Math.abs(
      Math.log(
        getFrameSize(candidate).width / getFrameSize(candidate).height / ratio,
      ),
    );
  const [shownAs] = [...ASPECTS].sort(
    (a, b) => getMismatch(a) - getMismatch(b),
  );
  return {
    aspect: shownAs,
    unknownAspect: {shownAs, storedFields: {aspect, width, height}},
  };
}

/** The frame fields to save. An unknown ratio is written back until the user picks another. */
export function getStoredFrameFields({aspect, unknownAspect}: Project): object {
  return unknownAspect?.shownAs === aspect
    ? unknownAspect.storedFields
    : {aspect, ...getFrameSize(aspect)};
}
