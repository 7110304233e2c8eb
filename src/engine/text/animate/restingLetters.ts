import {evaluateProperty, getPropertyRate} from '@/engine/film/animation';
import {hasPerspective} from '@/engine/geometry/matrix3';
import type {PlannedLayer} from '@/engine/render/types';
import {NEUTRAL_POSE, type Channel} from '@/engine/text/motion/pose';
import {IDENTITY_MATRIX, isInFrontOfLens} from '@/engine/text/motion/space';
import type {TextScene} from '@/engine/text/scene/textScene';
import {memoizeByIdentity} from '@/utils/memoizeByIdentity';
import {OPAQUE_WHITE, getOpsBounds, type DrawOp} from './drawOps';
import {animatePass} from './animatePass';
import {evaluatePiece, type TextState} from './pieceState';

/** The channels of the whole text's pose that act on each letter. */
const LETTER_CHANNELS: Channel[] = [
  'blur',
  'tracking',
  'spread',
  'tint',
  'scramble',
  'count',
  'amount',
];
/** A share of the size, per frame. A faster zoom would outgrow each picture before that has paid for itself. */
const MAX_SLOW_ZOOM_RATE = 0.04;
const MIN_RATE = 1e-7;

/** Whether `getRestingOp`, under the text's own matrix and clips, stands for all of its passes. */
export function areLettersResting({
  scene,
  clock,
  pose,
  space,
}: TextState): boolean {
  return (
    scene.canLettersRest &&
    clock.timeMs >= scene.timing.inEndMs &&
    clock.outElapsedMs <= 0 &&
    !hasPerspective(space.matrix) &&
    isInFrontOfLens(space.matrix, scene.bounds) &&
    LETTER_CHANNELS.every(channel => pose[channel] === NEUTRAL_POSE[channel])
  );
}

/** All the passes of the letters at rest, as one op. */
export const getRestingOp = memoizeByIdentity((scene: TextScene): DrawOp => {
  const {pieces, plainGlyphs, timing, store} = scene;
  const text: TextState = {
    scene,
    clock: {
      timeMs: timing.inEndMs,
      endMs: Infinity,
      outElapsedMs: 0,
      staggerMs: timing.staggerMs,
      seed: 0,
    },
    pose: NEUTRAL_POSE,
    space: {matrix: IDENTITY_MATRIX, depthAxis: [0, 0, 0]},
    clips: [],
    isSeenFromBehind: false,
    pixelScale: 0,
  };
  const states = (
    plainGlyphs
      ? [{...pieces[0], glyphs: plainGlyphs, ink: store.layout.ink}]
      : pieces
  ).map(piece => evaluatePiece(piece, text, text.clock));
  const ops: DrawOp[] = [];
  scene.passes.forEach(pass => animatePass(pass, states, text, ops));
  return {
    content: {ops},
    rect: getOpsBounds(ops),
    matrix: IDENTITY_MATRIX,
    clips: text.clips,
    color: OPAQUE_WHITE,
    gradient: null,
    opacity: 1,
    strokeWidth: 0,
    blurSigma: 0,
    hasSteadyBlur: false,
    isFace: false,
  };
});

/** Whether the layer, or its text within it, is turning or slowly changing its size on screen. */
export function isTurningOrZoomingSlowly(
  {clip, clipFrame, matrix, approachRate}: PlannedLayer,
  isTextDrifting: boolean,
): boolean {
  const scaleRate = getPropertyRate(clip, 'scale', clipFrame);
  const zoomRate = Math.abs(
    approachRate +
      (scaleRate && scaleRate / evaluateProperty(clip, 'scale', clipFrame)),
  );
  return (
    zoomRate < MAX_SLOW_ZOOM_RATE &&
    !hasPerspective(matrix) &&
    (zoomRate > MIN_RATE ||
      isTextDrifting ||
      Math.abs(getPropertyRate(clip, 'rotation', clipFrame)) > MIN_RATE)
  );
}
