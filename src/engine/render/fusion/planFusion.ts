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

/** Returns null for a layer above which nothing can be fused. */
function findRole(
  layer: PlannedLayer,
  context: DrawContext,
): FusionRole | null {
  if (layer.clip.kind === 'adjustment') {
    const isSharp = getBlurSigma(layer.blur, context.outputScale) === 0;
    return isSharp && replacesBackdrop(layer) ? 'grade' : null;
  }
  const painter = findPainter(layer.clip.kind);
  const isFill =
    painter &&
    'createShader' in painter &&
    !layer.mask &&
    canBlendInShader(toSkiaBlendMode(layer.clip.blendMode)) &&
    coversRect(
      getInkBounds(layer, painter, context),
      getOutputMatrix(layer, context),
      context.outputBounds,
    );
  return isFill ? 'fill' : 'patch';
}

function measurePatch(layer: PlannedLayer, context: DrawContext): Rect | null {
  const painter = findPainter(layer.clip.kind);
  return painter
    ? getRegionBounds(
        layer,
        painter,
        getBlurSigma(layer.blur, context.outputScale),
        context,
      )
    : null;
}

/** The patches are not measured yet. */
function listCandidateSteps(
  items: readonly PlannedItem[],
  context: DrawContext,
): FusionStep[] {
  const steps: FusionStep[] = [];
  let patchCount = 0;
  for (const layer of items) {
    const role = layer.type === 'layer' && findRole(layer, context);
    // A grade cannot reach a patch below it, which is on the canvas and not in the shader.
    if (!role || (role === 'grade' && patchCount > 0)) {
      break;
    }
    steps.push({layer, role, bounds: null});
    patchCount += Number(role === 'patch');
    if (
      patchCount > MAX_PATCH_COUNT ||
      steps.length - patchCount === MAX_FUSED_LAYER_COUNT
    ) {
      break;
    }
  }
  return steps;
}

/** Drops the patches above the last fused layer, and everything when fewer than two layers are fused. */
function trimSteps(steps: FusionStep[]): FusionStep[] {
  const fused = steps.filter(step => step.role !== 'patch');
  return fused.length < 2
    ? []
    : steps.slice(0, steps.indexOf(fused[fused.length - 1]) + 1);
}

/** One step for each of the lowest `items` that `drawFused` can draw in fewer passes; empty when it would save none. */
export function planFusion(
  items: readonly PlannedItem[],
  context: DrawContext,
): FusionStep[] {
  const steps = trimSteps(listCandidateSteps(items, context));
  let spareArea =
    MAX_PATCHED_SHARE * context.outputSize.width * context.outputSize.height;
  for (const step of steps) {
    step.bounds =
      step.role === 'patch' ? measurePatch(step.layer, context) : null;
    spareArea -= step.bounds ? step.bounds.width * step.bounds.height : 0;
    if (spareArea < 0) {
      return trimSteps(steps.slice(0, steps.indexOf(step)));
    }
  }
  return steps;
}
