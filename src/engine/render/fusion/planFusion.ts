import {coversRect} from '@/engine/geometry/coversRect';
import type {Rect} from '@/engine/geometry/rect';
import {getInkBounds, getOutputMatrix} from '@/engine/render/drawContent';
import {toSkiaBlendMode} from '@/engine/render/effects/blend';
import {getRegionBounds} from '@/engine/render/layerContent';
import {findPainter} from '@/engine/render/layers/painters';
import type {
  DrawContext,
  PlannedItem,
  PlannedLayer,
} from '@/engine/render/types';
import {getBlurSigma} from '@/engine/render/effects/blur';
import {canBlendInShader} from './blendShaders';
import {replacesBackdrop} from '@/engine/render/drawAdjustment';

/** Bounds the size of a fused shader, and so the time that a driver takes to compile it. */
const MAX_FUSED_LAYER_COUNT = 4;
const MAX_PATCH_COUNT = 6;
/** Beyond this share of the frame, too few pixels are left to gain on. */
const MAX_PATCHED_SHARE = 0.6;

/**
 * - `fill`: one shader over the whole frame.
 * - `grade`: an adjustment layer that is only a function of the pixel below.
 * - `patch`: any other layer. Within its bounds, the fills are drawn one by one.
 */
export type FusionRole = 'fill' | 'grade' | 'patch';

export interface FusionStep {
  layer: PlannedLayer;
  role: FusionRole;
  /** What a patch may touch. */
  bounds: Rect | null;
}

function planStep(
  layer: PlannedLayer,
  context: DrawContext,
): FusionStep | null {
  const sigma = getBlurSigma(layer.blur, context.outputScale);
  if (layer.clip.kind === 'adjustment') {
    return sigma === 0 && replacesBackdrop(layer)
      ? {layer, role: 'grade', bounds: null}
      : null;
  }
  const painter = findPainter(layer.clip.kind);
  if (!painter) {
    return null;
  }
  const isFill =
    'createShader' in painter &&
    !layer.mask &&
    canBlendInShader(toSkiaBlendMode(layer.clip.blendMode)) &&
    coversRect(
      getInkBounds(layer, painter, context),
      getOutputMatrix(layer, context),
      context.outputBounds,
    );
  return isFill
    ? {layer, role: 'fill', bounds: null}
    : {
        layer,
        role: 'patch',
        bounds: getRegionBounds(layer, painter, sigma, context),
      };
}

/** One step for each of the lowest `items` that `drawFused` can draw in fewer passes; empty when it would save none. */
export function planFusion(
  items: readonly PlannedItem[],
  context: DrawContext,
): FusionStep[] {
  const {width, height} = context.outputSize;
  const steps: FusionStep[] = [];
  let usefulCount = 0;
  let fusedCount = 0;
  let patchedArea = 0;
  for (const item of items) {
    const step = item.type === 'layer' && planStep(item, context);
    // A grade cannot reach a patch below it, which is on the canvas and not in the shader.
    if (!step || (step.role === 'grade' && patchedArea > 0)) {
      break;
    }
    steps.push(step);
    patchedArea += step.bounds ? step.bounds.width * step.bounds.height : 0;
    if (step.role !== 'patch' && ++fusedCount > 1) {
      usefulCount = steps.length;
    }
    if (
      fusedCount === MAX_FUSED_LAYER_COUNT ||
      steps.length - fusedCount > MAX_PATCH_COUNT ||
      patchedArea > MAX_PATCHED_SHARE * width * height
    ) {
      break;
    }
  }
  return steps.slice(0, usefulCount);
}
