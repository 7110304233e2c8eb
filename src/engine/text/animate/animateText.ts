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
} from '@/engine/text/motion/space';
import {isRevealed} from '@/engine/text/presets';
import type {Piece} from '@/engine/text/scene/pieces';
import type {TextScene} from '@/engine/text/scene/textScene';
import {getOutStartMs, getTextEndMs} from '@/engine/text/scene/timing';
import {animatePass, turnTowardViewer} from './animatePass';
import {animateShapes} from './animateShapes';
import {addWipe, type DrawOp} from './drawOps';
import {evaluatePiece, type TextState} from './pieceState';

export interface TextFrame {
  /** In drawing order. */
  ops: DrawOp[];
  /** Applies to the ops as a group. */
  opacity: number;
  /** Output pixels per unit of the layer's plane. */
  pixelScale: number;
}

const stillFrames = new WeakMap<TextScene, TextFrame>();

function createClock(
  {timing}: TextScene,
  {clip, fps}: PlannedLayer,
  timeMs: number,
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
  timeMs: number,
  frameSize: Size,
  outputScale: number,
): TextState {
  const {matrix, clip} = layer;
  const clock = createClock(scene, layer, timeMs);
  const pose = evaluateMotion(scene.template.text, scene.subject, clock);
  const space = applyPose(
    createLayerSpace(layer, frameSize),
    pose,
    scene.pivot,
  );
  const layerScale =
    Math.max(
      Math.hypot(matrix[0], matrix[3]),
      Math.hypot(matrix[1], matrix[4]),
    ) / Math.abs(matrix[8]);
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
    pixelScale: outputScale * layerScale,
  };
}

function createFrame(text: TextState, pieces: readonly Piece[]): TextFrame {
  const {scene, clock} = text;
  const solidPass = scene.passes.find(pass => pass.copies === 'solid');
  const thicknessEm = solidPass
    ? evaluateMotion(solidPass, scene.subject, clock).z
    : 0;
  const states = pieces.map(piece => {
    const state = evaluatePiece(piece, text, clock);
    return state && thicknessEm > 0
      ? turnTowardViewer(state, thicknessEm, text)
      : state;
  });
  const ops: DrawOp[] = [];
  const addShapes = (isFront: boolean): void =>
    scene.shapeGroups
      .filter(group => group.template.front === isFront)
      .forEach(group => animateShapes(group, states, text, ops));
  addShapes(false);
  scene.passes.forEach(pass => animatePass(pass, states, text, ops));
  addShapes(true);
  return {
    ops,
    opacity: Math.min(1, text.pose.opacity),
    pixelScale: text.pixelScale,
  };
}

/** The draw calls of `scene` at the layer's content time. `outputScale` sets only how finely solids and blurs are drawn. */
export function animateText(
  scene: TextScene,
  layer: PlannedLayer,
  frameSize: Size,
  outputScale: number,
): TextFrame {
  const {pieces, plainGlyphs, timing, props} = scene;
  if (pieces.length === 0) {
    return {ops: [], opacity: 0, pixelScale: 0};
  }
  if (
    !plainGlyphs ||
    (isRevealed(props.revealUnit) && layer.contentTimeMs < timing.inEndMs)
  ) {
    return createFrame(
      createTextState(
        scene,
        layer,
        layer.contentTimeMs,
        frameSize,
        outputScale,
      ),
      pieces,
    );
  }
  let frame = stillFrames.get(scene);
  if (!frame) {
    const wholeText = {
      ...pieces[0],
      glyphs: plainGlyphs,
      ink: scene.store.layout.ink,
    };
    frame = createFrame(
      createTextState(scene, layer, timing.inEndMs, frameSize, 0),
      [wholeText],
    );
    stillFrames.set(scene, frame);
  }
  return frame;
}
