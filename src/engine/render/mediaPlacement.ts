import type {Asset, Clip} from '@/engine/film/model';
import {
  createCenteredRect,
  getFitScale,
  type Rect,
  type Size,
} from '@/engine/geometry/rect';

const MIN_CROP_FRACTION = 0.01;

export interface MediaPlacement {
  /** The cropped picture in the layer's plane: centred, and fitted whole inside the frame. */
  bounds: Rect;
  /** The uncropped, upright picture in the layer's plane. */
  sourceBounds: Rect;
}

export function getMediaPlacement(
  {crop}: Clip,
  asset: Asset | undefined,
  frameSize: Size,
): MediaPlacement {
  const source =
    asset && asset.width > 0 && asset.height > 0 ? asset : frameSize;
  const cropped = {
    width:
      source.width * Math.max(MIN_CROP_FRACTION, 1 - crop.left - crop.right),
    height:
      source.height * Math.max(MIN_CROP_FRACTION, 1 - crop.top - crop.bottom),
  };
  const fitScale = getFitScale(cropped, frameSize);
  const bounds = createCenteredRect({
    width: cropped.width * fitScale,
    height: cropped.height * fitScale,
  });
  const width = source.width * fitScale;
  const height = source.height * fitScale;
  return {
    bounds,
    sourceBounds: {
      x: bounds.x - crop.left * width,
      y: bounds.y - crop.top * height,
      width,
      height,
    },
  };
}

/** The scale at which the centred picture just fills the frame. */
export function getCoverScale(
  clip: Clip,
  asset: Asset | undefined,
  frameSize: Size,
): number {
  return (
    1 / getFitScale(frameSize, getMediaPlacement(clip, asset, frameSize).bounds)
  );
}
