import type {SkCanvas} from '@shopify/react-native-skia';
import {createPlacementMatrix} from '@/engine/geometry/matrix3';
import type {RenderResources} from '@/engine/render/RenderResources';
import {BlendMode} from '@/engine/render/skiaEnums';
import {
  OPAQUE_WHITE,
  getLocalBounds,
  type DrawOp,
} from '@/engine/text/animate/drawOps';
import {SHAPING_SIZE} from '@/engine/text/FontRegistry';
import type {GlyphStore, ParagraphRun} from '@/engine/text/layout/GlyphStore';
import {saveBoundedLayer} from '@/engine/render/saveBoundedLayer';
import {createGradientShader} from './TextPaint';

/** A paragraph's paint is fixed, so opacity, blur and gradients go through a layer of the op's size. */
export function drawParagraphRuns(
  canvas: SkCanvas,
  op: DrawOp,
  runs: readonly ParagraphRun[],
  groupOpacity: number,
  store: GlyphStore,
  resources: RenderResources,
): void {
  const letterRuns = runs.filter(run => !run.isEmoji);
  const emojiRuns = runs.filter(run => run.isEmoji && op.isFace);
  if (letterRuns.length + emojiRuns.length === 0) {
    return;
  }

  function paintRun(run: ParagraphRun): void {
    const color = run.isEmoji || op.gradient ? OPAQUE_WHITE : op.color;
    const {paragraph, origin} = store.getParagraph(
      run,
      color,
      run.isEmoji ? 0 : op.strokeWidth,
    );
    const scale = run.line.fontSize / SHAPING_SIZE;
    canvas.save();
    canvas.concat(
      createPlacementMatrix(run.left, run.line.baseline, scale, scale, 0),
    );
    paragraph.paint(canvas, -origin.x, -origin.y);
    canvas.restore();
  }

  const opacity = Math.min(1, op.opacity) * groupOpacity;
  const needsLayer = opacity < 1 || op.blurSigma > 0 || op.gradient !== null;
  if (needsLayer) {
    saveBoundedLayer(
      canvas,
      getLocalBounds(op),
      opacity,
      op.blurSigma,
      resources,
    );
  }
  letterRuns.forEach(paintRun);
  if (op.gradient) {
    const paint = resources.createPaint();
    paint.setShader(createGradientShader(op.gradient, resources));
    paint.setBlendMode(BlendMode.SrcIn);
    canvas.drawPaint(paint);
  }
  emojiRuns.forEach(paintRun);
  if (needsLayer) {
    canvas.restore();
  }
}
