import type {Size} from '@/engine/geometry/rect';
import type {Aspect} from './constants';

export const PROJECT_SHORT_SIDE = 1080;

const FRAME_SIZES: Record<Aspect, Size> = {
  '9:16': {width: 1080, height: 1920},
  '16:9': {width: 1920, height: 1080},
  '1:1': {width: 1080, height: 1080},
  '4:5': {width: 1080, height: 1350},
};

/** The frame's size in project pixels. */
export function getFrameSize(aspect: Aspect): Size {
  return FRAME_SIZES[aspect];
}

/** The frame's size in output pixels, for a short side of `shortSide`. */
export function getOutputSize(aspect: Aspect, shortSide: number): Size {
  const {width, height} = FRAME_SIZES[aspect];
  const scale = shortSide / PROJECT_SHORT_SIDE;
  return {width: Math.round(width * scale), height: Math.round(height * scale)};
}
