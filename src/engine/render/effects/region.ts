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

function alignLength(start: number, length: number): number {
  const wholeLength = Math.ceil(start + length) - Math.floor(start);
  return Math.ceil(wholeLength / SIZE_STEP_PX) * SIZE_STEP_PX;
}

/** A whole-pixel rectangle that holds the given one. */
export function alignRect({x, y, width, height}: Rect): Rect {
  return {
    x: Math.floor(x),
    y: Math.floor(y),
    width: alignLength(x, width),
    height: alignLength(y, height),
  };
}

/** A whole-pixel rectangle inside `limit` that holds their intersection; null when there is none. */
export function alignBounds(bounds: Rect, limit: Rect): Rect | null {
  const visible = intersectRects(bounds, limit);
  if (!visible) {
    return null;
  }
  const aligned = alignRect(visible);
  const width = Math.min(aligned.width, limit.width);
  const height = Math.min(aligned.height, limit.height);
  return {
    x: Math.min(aligned.x, limit.x + limit.width - width),
    y: Math.min(aligned.y, limit.y + limit.height - height),
    width,
    height,
  };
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
