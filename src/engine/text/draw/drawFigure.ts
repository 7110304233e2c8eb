import type {SkCanvas, SkPaint} from '@shopify/react-native-skia';
import {createPlacementMatrix} from '@/engine/geometry/matrix3';
import type {RenderResources} from '@/engine/render/RenderResources';
import {TileMode} from '@/engine/render/skiaEnums';
import type {DrawOp, Figure} from '@/engine/text/animate/drawOps';
import {getPointInRect} from '@/engine/text/boxes';
import {getCornerRadius, traceFigure} from './figures';

const FLARE_STOPS = [0, 0.15, 0.4, 0.7, 1];
const FLARE_OPACITIES = [1, 0.7, 0.3, 0.08, 0];
const UNIT_SQUARE = {x: -1, y: -1, width: 2, height: 2};

/** A soft ellipse of light, as a gradient, which costs far less than a blur. */
function drawFlare(
  canvas: SkCanvas,
  {rect, color}: DrawOp,
  basePaint: SkPaint,
  resources: RenderResources,
): void {
  const paint = resources.addToScope(basePaint.copy());
  const colors = FLARE_OPACITIES.map(opacity =>
    Float32Array.of(color[0], color[1], color[2], opacity),
  );
  paint.setShader(
    resources.addToScope(
      resources.skia.Shader.MakeRadialGradient(
        {x: 0, y: 0},
        1,
        colors,
        FLARE_STOPS,
        TileMode.Clamp,
      ),
    ),
  );
  const {x, y} = getPointInRect(rect);
  canvas.save();
  canvas.concat(
    createPlacementMatrix(x, y, rect.width / 2, rect.height / 2, 0),
  );
  canvas.drawRect(UNIT_SQUARE, paint);
  canvas.restore();
}

export function drawFigure(
  canvas: SkCanvas,
  op: DrawOp,
  figure: Figure,
  basePaint: SkPaint,
  resources: RenderResources,
): void {
  const {skia} = resources;
  const {template, em, trim} = figure;
  let paint = basePaint;
  if (template.dash) {
    paint = resources.addToScope(basePaint.copy());
    const [dash, gap, offset = 0] = template.dash.map(length => length * em);
    paint.setPathEffect(
      resources.addToScope(skia.PathEffect.MakeDash([dash, gap], offset)),
    );
  }
  if (template.figure === 'flare') {
    drawFlare(canvas, op, paint, resources);
  } else if (template.figure === 'ellipse' && trim >= 1) {
    canvas.drawOval(op.rect, paint);
  } else if (template.figure === 'rect' && trim >= 1 && !template.dash) {
    const radius = getCornerRadius(op.rect, figure);
    canvas.drawRRect({rect: op.rect, rx: radius, ry: radius}, paint);
  } else {
    for (const points of traceFigure(op.rect, figure)) {
      canvas.drawPath(
        resources.addToScope(skia.Path.Polygon(points, false)),
        paint,
      );
    }
  }
}
