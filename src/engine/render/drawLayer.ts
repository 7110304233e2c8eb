import type {SkCanvas} from '@shopify/react-native-skia';
import {findPainter} from './layers/painters';
import type {DrawContext, PlannedLayer} from './types';

/** Draws one layer. `canvas` is in output pixels. */
export function drawLayer(
  canvas: SkCanvas,
  layer: PlannedLayer,
  context: DrawContext,
): void {
  const painter = findPainter(layer.clip.kind);
  if (!painter) {
    return;
  }
  canvas.save();
  canvas.concat(context.outputMatrix);
  canvas.concat(layer.matrix);
  if ('createShader' in painter) {
    const paint = context.resources.createPaint();
    paint.setShader(painter.createShader(layer, context));
    paint.setAlphaf(layer.opacity);
    canvas.drawRect(painter.getContentBounds(layer, context), paint);
  } else {
    painter.drawContent(canvas, layer, layer.opacity, context);
  }
  canvas.restore();
}
