import type {SkCanvas, SkShader} from '@shopify/react-native-skia';
import {createPlacementMatrix} from '@/engine/geometry/matrix3';
import {intersectRects, type Rect, type Size} from '@/engine/geometry/rect';
import type {RenderResources} from '@/engine/render/RenderResources';
import {renderOffscreen, transformShader} from '@/engine/render/shaders';

/** Region sizes are rounded up to this, so that an animated layer reuses its pooled surfaces. */
const SIZE_STEP_PX = 32;

/** A picture in output pixels. The shader is only meaningful inside `bounds`. */
export interface Region {
  shader: SkShader;
  bounds: Rect;
}

function alignSpan(
  start: number,
  length: number,
  limitStart: number,
  limitLength: number,
): [number, number] {
  const wholeLength = Math.ceil(start + length) - Math.floor(start);
  const alignedLength = Math.min(
    Math.ceil(wholeLength / SIZE_STEP_PX) * SIZE_STEP_PX,
    limitLength,
  );
  return [
    Math.min(Math.floor(start), limitStart + limitLength - alignedLength),
    alignedLength,
  ];
}

/** A whole-pixel rectangle inside `limit` that holds their intersection; null when there is none. */
export function alignBounds(bounds: Rect, limit: Rect): Rect | null {
  const visible = intersectRects(bounds, limit);
  if (!visible) {
    return null;
  }
  const [x, width] = alignSpan(visible.x, visible.width, limit.x, limit.width);
  const [y, height] = alignSpan(
    visible.y,
    visible.height,
    limit.y,
    limit.height,
  );
  return {x, y, width, height};
}

/** Runs `draw`, in output pixels, on a `size` surface that spans `bounds`. The result is in surface pixels. */
export function captureBounds(
  bounds: Rect,
  size: Size,
  resources: RenderResources,
  draw: (canvas: SkCanvas) => void,
): SkShader {
  return renderOffscreen(size, resources, canvas => {
    canvas.scale(size.width / bounds.width, size.height / bounds.height);
    canvas.translate(-bounds.x, -bounds.y);
    draw(canvas);
  });
}

/** Stretches a shader of `size` surface pixels back over `bounds`. */
export function placeOverBounds(
  shader: SkShader,
  size: Size,
  bounds: Rect,
  resources: RenderResources,
): SkShader {
  const matrix = createPlacementMatrix(
    bounds.x,
    bounds.y,
    bounds.width / size.width,
    bounds.height / size.height,
    0,
  );
  return transformShader(shader, matrix, resources);
}
