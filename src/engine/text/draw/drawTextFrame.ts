import type {SkCanvas} from '@shopify/react-native-skia';
import {getMaxScale, type Matrix3} from '@/engine/geometry/matrix3';
import {outsetRect, type Rect} from '@/engine/geometry/rect';
import type {RenderResources} from '@/engine/render/RenderResources';
import type {TextFrame} from '@/engine/text/animate/animateText';
import {
  MIN_VISIBLE_OPACITY,
  getOpsBounds,
  type ClipRegion,
  type DrawOp,
} from '@/engine/text/animate/drawOps';
import {groupAdjacent} from '@/engine/text/layout/groupAdjacent';
import {IDENTITY_MATRIX} from '@/engine/text/motion/space';
import type {TextScene} from '@/engine/text/scene/textScene';
import {applyClipsAndMatrix} from './applyClipsAndMatrix';
import {drawBlurPicture, suitsBlurPicture} from './blurPicture';
import {drawFigure} from './drawFigure';
import {drawGlyphSet} from './drawGlyphSet';
import {saveBoundedLayer} from '@/engine/render/saveBoundedLayer';
import {drawLetterPicture} from './letterPicture';
import {drawReduced, getReducedScale} from './reducedBlur';
import {getTextPaint} from './TextPaint';

/** Covers anti-aliasing and baseline snapping in a small preview, in project pixels. */
const INK_MARGIN = 12;
/** More offscreen passes than these need would cost more than they save. */
const MAX_GROUP_COUNT = 12;

export function getFrameBounds(frame: TextFrame): Rect {
  return outsetRect(getOpsBounds(frame.ops), INK_MARGIN);
}

function drawOps(
  canvas: SkCanvas,
  frame: TextFrame,
  opacity: number,
  scene: TextScene,
  resources: RenderResources,
): void {
  const {ops} = frame;
  const textPaint = getTextPaint(resources);
  // Consecutive ops with the same matrix and clips share one save.
  let matrix: Matrix3 | null = null;
  let clips: readonly ClipRegion[] | null = null;
  let isSaved = false;
  for (let opIndex = 0; opIndex < ops.length; opIndex++) {
    const op = ops[opIndex];
    if (op.matrix !== matrix || op.clips !== clips) {
      ({matrix, clips} = op);
      if (isSaved) {
        canvas.restore();
      }
      isSaved = matrix !== IDENTITY_MATRIX || clips.length > 0;
      if (isSaved) {
        canvas.save();
        applyClipsAndMatrix(canvas, op);
      }
    }
    const {content} = op;
    if ('ops' in content) {
      drawRestingLetters(
        canvas,
        op,
        {...frame, ops: content.ops},
        opacity,
        scene,
        resources,
      );
      continue;
    }
    if ('template' in content) {
      drawFigure(
        canvas,
        op,
        content,
        textPaint.configure(op, opacity),
        resources,
      );
      continue;
    }
    const isDrawn =
      op.blurSigma > 0 &&
      suitsBlurPicture(op, frame) &&
      drawBlurPicture(canvas, op, content, opacity, scene.store, resources);
    if (!isDrawn) {
      drawGlyphSet(
        canvas,
        op,
        content,
        opacity,
        textPaint,
        scene.store,
        resources,
      );
    }
  }
  if (isSaved) {
    canvas.restore();
  }
}

function drawFrameOps(
  canvas: SkCanvas,
  frame: TextFrame,
  opacity: number,
  scene: TextScene,
  resources: RenderResources,
): void {
  const {ops, pixelScale} = frame;
  const getScale = (op: DrawOp): number =>
    suitsBlurPicture(op, frame) ? 0 : getReducedScale(op, pixelScale);
  if (!ops.some(op => op.blurSigma > 0 && getScale(op) > 0)) {
    return drawOps(canvas, frame, opacity, scene, resources);
  }
  const groups = groupAdjacent(ops, (a, b) => getScale(a) === getScale(b));
  if (groups.length > MAX_GROUP_COUNT) {
    return drawOps(canvas, frame, opacity, scene, resources);
  }
  for (const group of groups) {
    const scale = getScale(group[0]);
    const drawGroup = (target: SkCanvas): void =>
      drawOps(target, {...frame, ops: group}, opacity, scene, resources);
    if (scale > 0) {
      drawReduced(canvas, group, scale, resources, drawGroup);
    } else {
      drawGroup(canvas);
    }
  }
}

/** `letters` holds the passes that `op` stands for. */
function drawRestingLetters(
  canvas: SkCanvas,
  op: DrawOp,
  letters: TextFrame,
  opacity: number,
  scene: TextScene,
  resources: RenderResources,
): void {
  const pixelScale = letters.pixelScale * getMaxScale(op.matrix);
  const isDrawn =
    letters.prefersPicture &&
    drawLetterPicture(
      canvas,
      op,
      opacity,
      pixelScale,
      scene.pieces[0].line.baseline,
      resources,
      (target, scale) =>
        drawFrameOps(
          target,
          {...letters, pixelScale: scale, isInsidePicture: true},
          1,
          scene,
          resources,
        ),
    );
  if (!isDrawn) {
    drawAsGroup(canvas, {...letters, pixelScale}, opacity, scene, resources);
  }
}

/** Fades the ops together where passes or plates would show through a translucent face. */
function drawAsGroup(
  canvas: SkCanvas,
  frame: TextFrame,
  opacity: number,
  scene: TextScene,
  resources: RenderResources,
): void {
  if (
    opacity < 1 &&
    frame.ops.length > 1 &&
    scene.passes.length + scene.shapeGroups.length > 1
  ) {
    saveBoundedLayer(canvas, getFrameBounds(frame), opacity, 0, resources);
    drawFrameOps(canvas, frame, 1, scene, resources);
    canvas.restore();
  } else {
    drawFrameOps(canvas, frame, opacity, scene, resources);
  }
}

export function drawTextFrame(
  canvas: SkCanvas,
  frame: TextFrame,
  layerOpacity: number,
  scene: TextScene,
  resources: RenderResources,
): void {
  const opacity = layerOpacity * frame.opacity;
  if (opacity >= MIN_VISIBLE_OPACITY) {
    drawAsGroup(canvas, frame, opacity, scene, resources);
  }
}
