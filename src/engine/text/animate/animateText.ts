import {getMaxScale} from '@/engine/geometry/matrix3';
import type {Size} from '@/engine/geometry/rect';
import type {PlannedLayer} from '@/engine/render/types';
import {
  evaluateMotion,
  type MotionClock,
} from '@/engine/text/motion/evaluateMotion';
import {
  applyPose,
  createLayerSpace,
  isMirrored,
  isOnlyMoved,
} from '@/engine/text/motion/space';
import {isRevealed} from '@/engine/text/presets';
import type {TextScene} from '@/engine/text/scene/textScene';
import {getOutStartMs, getTextEndMs} from '@/engine/text/scene/timing';
import {animatePass, turnTowardViewer} from './animatePass';
import {animateShapes} from './animateShapes';
import {addWipe, type DrawOp} from './drawOps';
import {evaluatePiece, type PieceState, type TextState} from './pieceState';
import {
  areLettersResting,
  getRestingOp,
  isTurningOrZoomingSlowly,
} from './restingLetters';

export interface TextFrame {
  /** In drawing order. */
  ops: DrawOp[];
  /** Applies to the ops as a group. */
  opacity: number;
  /** Output pixels per unit of the layer's plane. */
  pixelScale: number;
  /** Whether resting letters and blurs are better drawn from kept pictures. */
  prefersPicture: boolean;
  /** A picture cannot be drawn from others, which may share its texture. */
  isInsidePicture?: boolean;
}

function createClock(
  {timing}: TextScene,
  {clip, fps, contentTimeMs: timeMs}: PlannedLayer,
): MotionClock {
  const endMs = getTextEndMs(clip, fps);
  const outStartMs = getOutStartMs(timing, endMs);
  const outSpeed = outStartMs < endMs ? timing.outMs / (endMs - outStartMs) : 1;
  return {
    timeMs,
    endMs,
    outElapsedMs: (timeMs - outStartMs) * outSpeed,
    staggerMs: timing.staggerMs,
    seed: clip.seed,
  };
}

function createTextState(
  scene: TextScene,
  layer: PlannedLayer,
  frameSize: Size,
  pixelScale: number,
): TextState {
  const {matrix, clip} = layer;
  const clock = createClock(scene, layer);
  const pose = evaluateMotion(scene.template.text, scene.subject, clock);
  const space = applyPose(
    createLayerSpace(layer, frameSize),
    pose,
    scene.pivot,
  );
  return {
    scene,
    clock,
    pose,
    space,
    clips: addWipe(
      [],
      pose,
      scene.bounds,
      space.matrix,
      scene.pieces[0].line.style.isRtl,
    ),
    isSeenFromBehind: isMirrored(matrix) !== (clip.flipX !== clip.flipY),
    pixelScale,
  };
}

function evaluatePieces(text: TextState): (PieceState | null)[] {
  const {scene, clock} = text;
  const solidPass = scene.passes.find(pass => pass.copies === 'solid');
  const thicknessEm = solidPass
    ? evaluateMotion(solidPass, scene.subject, clock).z
    : 0;
  return scene.pieces.map(piece => {
    const state = evaluatePiece(piece, text, clock);
    return state && thicknessEm > 0
      ? turnTowardViewer(state, thicknessEm, text)
      : state;
  });
}

function listOps(text: TextState): DrawOp[] {
  const {scene, space, clips} = text;
  const isResting = areLettersResting(text);
  const states =
    isResting && scene.template.shapes.every(({per}) => per !== 'piece')
      ? []
      : evaluatePieces(text);
  const ops: DrawOp[] = [];
  const addShapes = (isFront: boolean): void =>
    scene.shapeGroups
      .filter(group => group.template.front === isFront)
      .forEach(group => animateShapes(group, states, text, ops));
  addShapes(false);
  if (isResting) {
    ops.push({...getRestingOp(scene), matrix: space.matrix, clips});
  } else {
    scene.passes.forEach(pass => animatePass(pass, states, text, ops));
  }
  addShapes(true);
  return ops;
}

/** The draw calls of `scene` at the layer's content time. `outputScale` sets only how finely solids, blurs and pictures are drawn. */
export function animateText(
  scene: TextScene,
  layer: PlannedLayer,
  frameSize: Size,
  outputScale: number,
): TextFrame {
  const {pieces, plainGlyphs, timing, props} = scene;
  if (pieces.length === 0) {
    return {ops: [], opacity: 0, pixelScale: 0, prefersPicture: false};
  }
  const pixelScale = outputScale * getMaxScale(layer.matrix);
  if (
    plainGlyphs &&
    (!isRevealed(props.revealUnit) || layer.contentTimeMs >= timing.inEndMs)
  ) {
    return {
      ops: [getRestingOp(scene)],
      opacity: 1,
      pixelScale,
      prefersPicture: isTurningOrZoomingSlowly(layer, false),
    };
  }
  const text = createTextState(scene, layer, frameSize, pixelScale);
  return {
    ops: listOps(text),
    opacity: Math.min(1, text.pose.opacity),
    pixelScale,
    prefersPicture: isTurningOrZoomingSlowly(
      layer,
      scene.template.text.hold.length > 0 && !isOnlyMoved(text.space.matrix),
    ),
  };
}
