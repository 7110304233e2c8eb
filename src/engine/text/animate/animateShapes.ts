import {outsetRect, type Rect} from '@/engine/geometry/rect';
import {EASINGS} from '@/engine/text/motion/curves';
import {
  evaluateMotion,
  type MotionClock,
} from '@/engine/text/motion/evaluateMotion';
import {
  applyPose,
  createPivot,
  isInFrontOfLens,
} from '@/engine/text/motion/space';
import type {Shape, ShapeGroup} from '@/engine/text/scene/shapes';
import {clamp, lerp} from '@/utils/math';
import {MIN_VISIBLE_OPACITY, addWipe, type DrawOp} from './drawOps';
import {createGradientFill} from './gradients';
import {hasStarted, type PieceState, type TextState} from './pieceState';

const MAX_GLIDE_MS = 160;

/** The shape of the latest unit to start, on its way from the unit before. It enters once, with the first unit. */
function listCurrentShapes(
  shapes: readonly Shape[],
  clock: MotionClock,
): Shape[] {
  const [current, previous] = shapes
    .filter(shape => hasStarted(shape.startMs, clock))
    .slice(-2)
    .reverse();
  if (!previous) {
    return current ? [current] : [];
  }
  const glideMs = clamp(clock.staggerMs / 2, 1, MAX_GLIDE_MS);
  const progress = EASINGS.out(
    clamp((clock.timeMs - current.startMs) / glideMs, 0, 1),
  );
  const glide = (field: keyof Rect): number =>
    lerp(previous.rect[field], current.rect[field], progress);
  const rect = {
    x: glide('x'),
    y: glide('y'),
    width: glide('width'),
    height: glide('height'),
  };
  return [{...current, startMs: 0, rect}];
}

export function animateShapes(
  {template, shapes}: ShapeGroup,
  states: readonly (PieceState | null)[],
  text: TextState,
  ops: DrawOp[],
): void {
  const {clock} = text;
  const {palette} = text.scene;
  for (const shape of template.per === 'current'
    ? listCurrentShapes(shapes, clock)
    : shapes) {
    const parent = shape.piece ? states[shape.piece.index] : text;
    if (!parent || !hasStarted(shape.startMs, clock)) {
      continue;
    }
    const {rect, em, index} = shape;
    const pose = evaluateMotion(template, shape, clock);
    const {matrix} = applyPose(
      parent.space,
      pose,
      createPivot(rect, template.pivot, em),
    );
    const opacity =
      pose.opacity * (shape.piece ? Math.min(1, parent.pose.opacity) : 1);
    if (
      opacity < MIN_VISIBLE_OPACITY ||
      pose.trim <= 0 ||
      !isInFrontOfLens(matrix, rect)
    ) {
      continue;
    }
    const strokeWidth = template.stroke * em;
    ops.push({
      content: {template, em, trim: pose.trim, seed: clock.seed + index},
      rect,
      matrix,
      clips: addWipe(
        parent.clips,
        pose,
        outsetRect(rect, strokeWidth / 2),
        matrix,
        shape.isRtl,
      ),
      color: palette.getColor(
        template.color[index % template.color.length] ?? palette.slotNames[0],
      ),
      gradient: template.gradient
        ? createGradientFill(template.gradient, rect, em, clock.timeMs, palette)
        : null,
      opacity,
      strokeWidth,
      blurSigma: Math.max(0, pose.blur) * em,
      hasSteadyBlur: false,
      isFace: false,
    });
  }
}
