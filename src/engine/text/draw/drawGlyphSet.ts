import type {SkCanvas} from '@shopify/react-native-skia';
import type {RenderResources} from '@/engine/render/RenderResources';
import type {DrawOp} from '@/engine/text/animate/drawOps';
import type {GlyphSet, GlyphStore} from '@/engine/text/layout/GlyphStore';
import {drawParagraphRuns} from './drawParagraphRuns';
import type {TextPaint} from './TextPaint';

export function drawGlyphSet(
  canvas: SkCanvas,
  op: DrawOp,
  {runs, paragraphRuns}: GlyphSet,
  opacity: number,
  textPaint: TextPaint,
  store: GlyphStore,
  resources: RenderResources,
): void {
  for (let runIndex = 0; runIndex < runs.length; runIndex++) {
    const {glyphIds, positions, font} = runs[runIndex];
    canvas.drawGlyphs(
      glyphIds,
      positions,
      0,
      0,
      font,
      textPaint.configure(op, opacity),
    );
  }
  if (paragraphRuns.length > 0) {
    drawParagraphRuns(canvas, op, paragraphRuns, opacity, store, resources);
  }
}
