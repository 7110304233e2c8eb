import type {SkCanvas} from '@shopify/react-native-skia';
import {
  invertMatrix3,
  multiplyMatrix3,
  type Matrix3,
} from '@/engine/geometry/matrix3';
import {outsetRect, type Rect} from '@/engine/geometry/rect';
import type {RenderResources} from '@/engine/render/RenderResources';
import {ClipOp} from '@/engine/render/skiaEnums';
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
import {drawFigure} from './drawFigure';
import {drawParagraphRuns} from './drawParagraphRuns';
import {saveBoundedLayer} from '@/engine/render/saveBoundedLayer';
import {drawReduced, getReducedScale} from './reducedBlur';
import {getTextPaint} from './TextPaint';

/** Covers anti-aliasing and baseline snapping in a small preview, in project pixels. */
const INK_MARGIN = 12;
/** More offscreen passes than these need would cost more than they save. */
const MAX_GROUP_COUNT = 12;

export function getFrameBounds(frame: TextFrame): Rect {
  return outsetRect(getOpsBounds(frame.ops), INK_MARGIN);
}

/** Skia takes its slow perspective path for any matrix whose last row is not (0, 0, 1). */
function normalizeMatrix(matrix: Matrix3): Matrix3 {
  const w = matrix[8];
  return w !== 1 && matrix[6] === 0 && matrix[7] === 0
    ? matrix.map(value => value / w)
    : matrix;
}

/** Replaces `from`, the last matrix concatenated to the canvas, with `to`. */
function changeMatrix(canvas: SkCanvas, from: Matrix3, to: Matrix3): void {
  if (from === to) {
    return;
  }
  // A singular `from` has already emptied the clip.
  const inverse = from === IDENTITY_MATRIX ? null : invertMatrix3(from);
  canvas.concat(normalizeMatrix(inverse ? multiplyMatrix3(inverse, to) : to));
}

function applyClipsAndMatrix(canvas: SkCanvas, {clips, matrix}: DrawOp): void {
  let currentMatrix = IDENTITY_MATRIX;
  for (let index = 0; index < clips.length; index++) {
    const clip = clips[index];
    changeMatrix(canvas, currentMatrix, clip.matrix);
    canvas.clipRect(clip.rect, ClipOp.Intersect, clip.isAntiAliased);
    currentMatrix = clip.matrix;
  }
  changeMatrix(canvas, currentMatrix, matrix);
}

function drawOps(
  canvas: SkCanvas,
  ops: readonly DrawOp[],
  opacity: number,
  scene: TextScene,
  resources: RenderResources,
): void {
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
    for (let runIndex = 0; runIndex < content.runs.length; runIndex++) {
      const {glyphIds, positions, font} = content.runs[runIndex];
      canvas.drawGlyphs(
        glyphIds,
        positions,
        0,
        0,
        font,
        textPaint.configure(op, opacity),
      );
    }
    if (content.paragraphRuns.length > 0) {
      drawParagraphRuns(
        canvas,
        op,
        content.paragraphRuns,
        opacity,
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
  {ops, pixelScale}: TextFrame,
  opacity: number,
  scene: TextScene,
  resources: RenderResources,
): void {
  const getScale = (op: DrawOp): number => getReducedScale(op, pixelScale);
  if (!ops.some(op => op.blurSigma > 0 && getScale(op) > 0)) {
    return drawOps(canvas, ops, opacity, scene, resources);
  }
  const groups = groupAdjacent(ops, (a, b) => getScale(a) === getScale(b));
  if (groups.length > MAX_GROUP_COUNT) {
    return drawOps(canvas, ops, opacity, scene, resources);
  }
  for (const group of groups) {
    const scale = getScale(group[0]);
    const drawGroup = (target: SkCanvas): void =>
      drawOps(target, group, opacity, scene, resources);
    if (scale > 0) {
      drawReduced(canvas, group, scale, resources, drawGroup);
    } else {
      drawGroup(canvas);
    }
  }
}

/** Whether passes or plates would show through a translucent face. A shadow may. */
function hasOverlappingInk({template, props}: TextScene): boolean {
  return (
    props.outlineEm > 0 ||
    template.under.length + template.over.length + template.shapes.length > 0
  );
}

export function drawTextFrame(
  canvas: SkCanvas,
  frame: TextFrame,
  layerOpacity: number,
  scene: TextScene,
  resources: RenderResources,
): void {
  const opacity = layerOpacity * frame.opacity;
  if (opacity < MIN_VISIBLE_OPACITY) {
    return;
  }
  if (opacity < 1 && hasOverlappingInk(scene)) {
    saveBoundedLayer(canvas, getFrameBounds(frame), opacity, 0, resources);
    drawFrameOps(canvas, frame, 1, scene, resources);
    canvas.restore();
  } else {
    drawFrameOps(canvas, frame, opacity, scene, resources);
  }
}
