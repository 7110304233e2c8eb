import type {SkCanvas, SkShader} from '@shopify/react-native-skia';
import type {Rect, Size} from '@/engine/geometry/rect';
import type {RenderResources} from '@/engine/render/RenderResources';
import {captureBounds, placeOverBounds} from './region';

/** Scales `size` down, if need be, to a short side of `maxShortSide`. */
export function limitShortSide(size: Size, maxShortSide: number): Size {
  const scale = Math.min(1, maxShortSide / Math.min(size.width, size.height));
  return {
    width: Math.round(size.width * scale),
    height: Math.round(size.height * scale),
  };
}

/** One offscreen pass of `size` pixels over `bounds`. `draw` and the result share the coordinates of `bounds`. */
export function renderAtSize(
  bounds: Rect,
  size: Size,
  resources: RenderResources,
  draw: (canvas: SkCanvas) => void,
): SkShader {
  return placeOverBounds(
    captureBounds(bounds, size, resources, draw),
    size,
    bounds,
    resources,
  );
}
