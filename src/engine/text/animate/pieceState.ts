import {TIME_EPSILON_MS} from '@/engine/film/time';
import type {GlyphSet} from '@/engine/text/layout/GlyphStore';
import {
  evaluateMotion,
  type MotionClock,
} from '@/engine/text/motion/evaluateMotion';
import {NEUTRAL_POSE, type Pose} from '@/engine/text/motion/pose';
import {
  applyPose,
  translateSpace,
  type Space,
} from '@/engine/text/motion/space';
import type {Piece} from '@/engine/text/scene/pieces';
import type {TextScene} from '@/engine/text/scene/textScene';
import {addWipe, type ClipRegion} from './drawOps';
import {countGlyphs, scrambleGlyphs} from './substitution';

/** The whole text at one time. */
export interface TextState {
  scene: TextScene;
  clock: MotionClock;
  pose: Readonly<Pose>;
  space: Space;
  clips: readonly ClipRegion[];
  /** Whether the camera sees the layer's plane from behind. */
  isSeenFromBehind: boolean;
  /** Output pixels per unit of the layer's plane. */
  pixelScale: number;
}

export interface PieceState {
  piece: Piece;
  pose: Readonly<Pose>;
  space: Space;
  clips: readonly ClipRegion[];
  /** `clips` and the piece's mask. */
  maskedClips: readonly ClipRegion[];
  glyphs: GlyphSet;
}

export function hasStarted(startMs: number, clock: MotionClock): boolean {
  return clock.timeMs + TIME_EPSILON_MS >= startMs;
}

function getGlyphs(
  piece: Piece,
  pose: Readonly<Pose>,
  text: TextState,
): GlyphSet {
  if (pose.scramble + text.pose.scramble > 0) {
    return scrambleGlyphs(piece, text.scene, text.clock);
  }
  const count = pose.count * text.pose.count;
  return count < 1 && piece.line.role === 'title'
    ? countGlyphs(piece, text.scene, count)
    : piece.glyphs;
}

/** Returns null for a piece that is invisible at the time of `clock`. */
export function evaluatePiece(
  piece: Piece,
  text: TextState,
  clock: MotionClock,
): PieceState | null {
  const motion = text.scene.template.piece;
  if (!motion.showsPending && !hasStarted(piece.startMs, clock)) {
    return null;
  }
  const pose = evaluateMotion(motion, piece, clock);
  if (pose.opacity <= 0) {
    return null;
  }
  const {pivot, placement, band, mask} = piece;
  const spread = pose.spread * text.pose.spread - 1;
  const tracking =
    (pose.tracking + text.pose.tracking) * piece.columnOffset * pivot.em;
  let space = translateSpace(
    text.space,
    tracking + spread * piece.offsetX,
    spread * piece.offsetY,
    0,
  );
  let {clips} = text;
  if (placement) {
    space = applyPose(space, placement, pivot);
  }
  if (pose !== NEUTRAL_POSE) {
    space = applyPose(space, pose, pivot);
    clips = addWipe(
      clips,
      pose,
      band ?? piece.ink,
      space.matrix,
      piece.line.style.isRtl,
    );
  }
  if (band) {
    clips = [
      ...clips,
      {rect: band, matrix: space.matrix, isAntiAliased: false},
    ];
  }
  return {
    piece,
    pose,
    space,
    clips,
    maskedClips:
      mask && pose !== NEUTRAL_POSE
        ? [
            ...clips,
            {rect: mask, matrix: text.space.matrix, isAntiAliased: true},
          ]
        : clips,
    glyphs: getGlyphs(piece, pose, text),
  };
}
