import type {SkCanvas} from '@shopify/react-native-skia';
import {outsetRect, scaleRect} from '@/engine/geometry/rect';
import {createShaderPaint} from '@/engine/render/effects/blend';
import {renderAtSize} from '@/engine/render/effects/reducedPass';
import {alignRect} from '@/engine/render/effects/region';
import type {RenderResources} from '@/engine/render/RenderResources';
import {BlendMode} from '@/engine/render/skiaEnums';
import {getOpsBounds, type DrawOp} from '@/engine/text/animate/drawOps';
import {isOnlyMoved} from '@/engine/text/motion/space';

// Skia blurs glyphs on the CPU, again for each new size, angle or blur, at a cost that grows with their area.

/** In pixels of the reduced pass. A smaller blur would show the enlargement. */
const MIN_REDUCED_SIGMA = 2.5;
const MAX_PASS_SIDE = 1024;

/** The pixels per unit at which `op` is better drawn offscreen, a power of two; 0 to draw it directly. */
export function getReducedScale(op: DrawOp, pixelScale: number): number {
  if (
    op.blurSigma === 0 ||
    op.clips.length > 0 ||
    (!op.isFace && isOnlyMoved(op.matrix))
  ) {
    return 0;
  }
  const {matrix} = op;
  const opScale =
    Math.min(
      Math.hypot(matrix[0], matrix[3]),
      Math.hypot(matrix[1], matrix[4]),
    ) / Math.abs(matrix[8]);
  const scale =
    2 ** Math.ceil(Math.log2(MIN_REDUCED_SIGMA / (op.blurSigma * opScale)));
  return scale <= pixelScale / 2 ? scale : 0;
}

/** Has `draw` put `ops` on a surface of `scale` pixels per unit, and enlarges that onto `canvas`. */
export function drawReduced(
  canvas: SkCanvas,
  ops: readonly DrawOp[],
  scale: number,
  resources: RenderResources,
  draw: (target: SkCanvas) => void,
): void {
  const ink = outsetRect(scaleRect(getOpsBounds(ops), scale), 2);
  if (Math.max(ink.width, ink.height) > MAX_PASS_SIDE) {
    return draw(canvas);
  }
  const pixels = alignRect(ink);
  const bounds = scaleRect(pixels, 1 / scale);
  const shader = renderAtSize(bounds, pixels, resources, draw);
  canvas.drawRect(
    bounds,
    createShaderPaint(shader, 1, BlendMode.SrcOver, resources),
  );
}
