import type {SkColor} from '@shopify/react-native-skia';
import {transformPoint} from '@/engine/geometry/matrix3';
import {getCorners} from '@/engine/geometry/rect';
import {evaluateMotion} from '@/engine/text/motion/evaluateMotion';
import {NEUTRAL_POSE, type Pose} from '@/engine/text/motion/pose';
import {
  applyPose,
  isInFrontOfLens,
  isMirrored,
  translateSpace,
  type Space,
} from '@/engine/text/motion/space';
import {mixColors} from '@/engine/text/scene/Palette';
import type {PassTemplate} from '@/engine/text/template';
import {clamp} from '@/utils/math';
import {memoizeByIdentity} from '@/utils/memoizeByIdentity';
import {
  MIN_VISIBLE_OPACITY,
  addWipe,
  type DrawOp,
  type GradientFill,
} from './drawOps';
import {getLinePaint, type LinePaint} from './linePaint';
import {evaluatePiece, type PieceState, type TextState} from './pieceState';

/** A solid's copies grow with the square root of its depth on screen: 1 px apart at 7 px, 3 px apart at 60 px. */
const SOLID_COPIES_PER_ROOT_PX = 2.6;
const MAX_SOLID_COPY_COUNT = 40;
const MAX_SOLID_OP_COUNT = 480;
/** A soft pass ignores its piece's mask, and fades out over this distance from rest instead. */
const MASK_FADE_EM = 0.25;

const hasSteadyPaint = memoizeByIdentity(
  (pass: PassTemplate) =>
    !pass.gradient &&
    !pass.sweep &&
    pass.shade === 0 &&
    [...pass.in, ...pass.after, ...pass.hold, ...pass.out].every(({curves}) =>
      curves.every(({channel}) => channel !== 'blur'),
    ),
);

/** Emits the draw calls of one pass over the pieces of a text. */
class PassAnimator {
  private readonly isFace: boolean;
  private readonly hasSteadyPaint: boolean;

  constructor(
    private readonly pass: PassTemplate,
    private readonly text: TextState,
    private readonly ops: DrawOp[],
  ) {
    this.isFace = pass === text.scene.template.face;
    this.hasSteadyPaint = !this.isFace && hasSteadyPaint(pass);
  }

  addSingle(
    state: PieceState,
    pose: Readonly<Pose>,
    {colors, gradient}: LinePaint,
  ): void {
    const {scene} = this.text;
    const tint = state.pose.tint + this.text.pose.tint + pose.tint;
    let color = colors[state.piece.index % colors.length];
    if (this.isFace && tint > 0) {
      color = mixColors(
        color,
        scene.palette.getColor(scene.template.tint),
        tint,
      );
    }
    this.addOp(
      state,
      pose,
      this.getCopySpace(state, pose, 1),
      color,
      gradient,
      1,
    );
  }

  /** Farthest first. Copy k of n takes k/n of the pass's transform. */
  addCopies(
    state: PieceState,
    pose: Readonly<Pose>,
    {colors, gradient}: LinePaint,
  ): void {
    const {copies, lagMs, fade, shade} = this.pass;
    const isSolid = copies === 'solid';
    const copyCount = isSolid ? this.countSolidCopies(state, pose) : copies;
    // Stacked translucent copies add up to opaque, so a solid fades ahead of its face.
    const stackOpacity = isSolid ? Math.min(1, state.pose.opacity) ** 3 : 1;
    const black = this.text.scene.palette.getColor('#000000');
    for (let copy = copyCount; copy > 0; copy--) {
      const fraction = copy / copyCount;
      const copyState =
        lagMs > 0 ? this.evaluateEarlier(state, copy * lagMs) : state;
      const space = copyState && this.getCopySpace(copyState, pose, fraction);
      // A copy that lies exactly under the face would only fringe its edges.
      if (copyState && space && space !== state.space) {
        const color =
          colors[
            isSolid
              ? Math.ceil(fraction * colors.length) - 1
              : (copy - 1) % colors.length
          ];
        const opacity = stackOpacity * (1 - (fade * (copy - 1)) / copyCount);
        this.addOp(
          copyState,
          pose,
          space,
          shade > 0 ? mixColors(color, black, shade * fraction) : color,
          gradient,
          opacity,
        );
      }
    }
  }

  private evaluateEarlier(
    {piece}: PieceState,
    lagMs: number,
  ): PieceState | null {
    const {clock} = this.text;
    return evaluatePiece(piece, this.text, {
      ...clock,
      timeMs: clock.timeMs - lagMs,
      outElapsedMs: clock.outElapsedMs - lagMs,
    });
  }

  private getCopySpace(
    state: PieceState,
    pose: Readonly<Pose>,
    fraction: number,
  ): Space {
    if (pose === NEUTRAL_POSE) {
      return state.space;
    }
    const amount =
      fraction * pose.amount * state.pose.amount * this.text.pose.amount;
    return applyPose(state.space, pose, state.piece.pivot, amount);
  }

  private countSolidCopies(state: PieceState, pose: Readonly<Pose>): number {
    const farMatrix = this.getCopySpace(state, pose, 1).matrix;
    const distances = getCorners(state.piece.ink).map(corner => {
      const near = transformPoint(state.space.matrix, corner);
      const far = transformPoint(farMatrix, corner);
      return Math.hypot(far.x - near.x, far.y - near.y);
    });
    const {pixelScale, scene} = this.text;
    const maxCount = clamp(
      MAX_SOLID_OP_COUNT / scene.pieces.length,
      1,
      MAX_SOLID_COPY_COUNT,
    );
    const count = clamp(
      Math.sqrt(Math.max(...distances) * pixelScale) * SOLID_COPIES_PER_ROOT_PX,
      1,
      maxCount,
    );
    // A multiple of the colour count keeps stripes at the same depths at every resolution.
    const colorCount = Math.max(1, this.pass.color.length);
    return Math.ceil(count / colorCount) * colorCount;
  }

  private addOp(
    state: PieceState,
    pose: Readonly<Pose>,
    {matrix}: Space,
    color: SkColor,
    gradient: GradientFill | null,
    copyOpacity: number,
  ): void {
    const {piece, pose: piecePose} = state;
    const {em} = piece.pivot;
    let opacity =
      (piecePose.opacity < 1 ? piecePose.opacity : 1) *
      pose.opacity *
      copyOpacity;
    let clips = state.maskedClips;
    if (pose.blur > 0 && clips !== state.clips) {
      clips = state.clips;
      opacity *= Math.max(
        0,
        1 - Math.hypot(piecePose.x, piecePose.y) / MASK_FADE_EM,
      );
    }
    if (opacity < MIN_VISIBLE_OPACITY || !isInFrontOfLens(matrix, piece.ink)) {
      return;
    }
    const blur = piecePose.blur + this.text.pose.blur + pose.blur;
    this.ops.push({
      content: state.glyphs,
      rect: piece.ink,
      matrix,
      clips:
        pose === NEUTRAL_POSE
          ? clips
          : addWipe(clips, pose, piece.ink, matrix, piece.line.style.isRtl),
      color,
      gradient,
      opacity,
      strokeWidth: this.pass.stroke * em,
      blurSigma: blur > 0 ? blur * em : 0,
      hasSteadyBlur:
        blur > 0 &&
        blur === pose.blur &&
        this.hasSteadyPaint &&
        state.glyphs === piece.glyphs,
      isFace: this.isFace,
    });
  }
}

function isSameForAllPieces({
  rest,
  in: entrance,
  after,
  hold,
  out,
}: PassTemplate): boolean {
  return (
    entrance.length + after.length + hold.length + out.length === 0 &&
    rest.every(track => !track.vary)
  );
}

export function animatePass(
  pass: PassTemplate,
  states: readonly (PieceState | null)[],
  text: TextState,
  ops: DrawOp[],
): void {
  const {scene, clock} = text;
  const animator = new PassAnimator(pass, text, ops);
  const linePaints = scene.store.layout.lines.map(line =>
    getLinePaint(pass, line, text),
  );
  const sharedPose = isSameForAllPieces(pass)
    ? evaluateMotion(pass, scene.subject, clock)
    : null;
  const isSingle = pass.copies === 1 && pass.lagMs === 0;
  for (let index = 0; index < states.length; index++) {
    const state = states[index];
    const paint = state && linePaints[state.piece.lineIndex];
    if (state && paint) {
      const pose = sharedPose ?? evaluateMotion(pass, state.piece, clock);
      if (isSingle) {
        animator.addSingle(state, pose, paint);
      } else {
        animator.addCopies(state, pose, paint);
      }
    }
  }
}

/**
 * Passes draw back to front. For a solid of `thicknessEm` that is seen from
 * behind, this swaps its two faces, which leaves the solid where it is.
 */
export function turnTowardViewer(
  state: PieceState,
  thicknessEm: number,
  text: TextState,
): PieceState {
  if (isMirrored(state.space.matrix) === text.isSeenFromBehind) {
    return state;
  }
  const depth =
    thicknessEm * state.piece.pivot.em * state.pose.amount * text.pose.amount;
  const {matrix, depthAxis} = translateSpace(state.space, 0, 0, depth);
  return {...state, space: {matrix, depthAxis: depthAxis.map(value => -value)}};
}
