import type {SkCanvas, SkPaint, SkShader} from '@shopify/react-native-skia';
import type {ShapeProps} from '@/engine/film/payloads/shape';
import {
  createCenteredRect,
  outsetRect,
  type Rect,
} from '@/engine/geometry/rect';
import type {RenderResources} from '@/engine/render/RenderResources';
import {saveBoundedLayer} from '@/engine/render/saveBoundedLayer';
import {PaintStyle, StrokeJoin, TileMode} from '@/engine/render/skiaEnums';
import type {CanvasPainter, PlannedLayer, SkiaApi} from '@/engine/render/types';
import {resolveShapeProps} from '@/engine/shapes/shapeProps';
import {createStarPathData} from '@/engine/shapes/starPath';
import {toRadians} from '@/utils/math';

function getShapeBounds({clip}: PlannedLayer): Rect {
  const props = resolveShapeProps(clip.payload);
  return outsetRect(createCenteredRect(props), props.strokeWidth / 2);
}

function hasGradient({gradient}: ShapeProps): boolean {
  return gradient === 'linear' || gradient === 'radial';
}

function hasFill(props: ShapeProps): boolean {
  return hasGradient(props) || !/^#.{6}00$/.test(props.fill);
}

function createGradientShader(props: ShapeProps, skia: SkiaApi): SkShader {
  const {width, height} = props;
  const colors = [skia.Color(props.fill), skia.Color(props.gradientColor)];
  if (props.gradient === 'radial') {
    return skia.Shader.MakeRadialGradient(
      {x: 0, y: 0},
      Math.max(width, height, 1) / 2,
      colors,
      null,
      TileMode.Clamp,
    );
  }
  const cos = Math.cos(toRadians(props.gradientAngle));
  const sin = Math.sin(toRadians(props.gradientAngle));
  const halfLength =
    Math.max(Math.abs(width * cos) + Math.abs(height * sin), 1) / 2;
  const end = {x: cos * halfLength, y: sin * halfLength};
  return skia.Shader.MakeLinearGradient(
    {x: -end.x, y: -end.y},
    end,
    colors,
    null,
    TileMode.Clamp,
  );
}

function createColorPaint(
  hexColor: string,
  opacity: number,
  resources: RenderResources,
): SkPaint {
  const paint = resources.createPaint();
  const color = resources.skia.Color(hexColor);
  color[3] *= opacity;
  paint.setColor(color);
  return paint;
}

function createFillPaint(
  props: ShapeProps,
  opacity: number,
  resources: RenderResources,
): SkPaint {
  if (!hasGradient(props)) {
    return createColorPaint(props.fill, opacity, resources);
  }
  const paint = resources.createPaint();
  paint.setShader(
    resources.addToScope(createGradientShader(props, resources.skia)),
  );
  paint.setAlphaf(opacity);
  return paint;
}

function createStrokePaint(
  props: ShapeProps,
  opacity: number,
  resources: RenderResources,
): SkPaint {
  const paint = createColorPaint(props.stroke, opacity, resources);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(props.strokeWidth);
  // A mitred tip of a star would reach far outside the shape's bounds.
  paint.setStrokeJoin(
    props.shape === 'star' ? StrokeJoin.Round : StrokeJoin.Miter,
  );
  return paint;
}

/** A shape of an unknown kind draws as a rectangle. */
function drawGeometry(
  canvas: SkCanvas,
  props: ShapeProps,
  paint: SkPaint,
  resources: RenderResources,
): void {
  const rect = createCenteredRect(props);
  if (props.shape === 'ellipse') {
    canvas.drawOval(rect, paint);
  } else if (props.shape === 'star') {
    canvas.drawPath(
      resources.getCachedObject(props, () =>
        resources.skia.Path.MakeFromSVGString(createStarPathData(props))!,
      ),
      paint,
    );
  } else {
    canvas.drawRRect(
      {rect, rx: props.cornerRadius, ry: props.cornerRadius},
      paint,
    );
  }
}

export const shapePainter: CanvasPainter = {
  getContentBounds: getShapeBounds,

  drawContent(canvas, layer, opacity, {resources}) {
    const props = resolveShapeProps(layer.clip.payload);
    const isFilled = hasFill(props);
    const isStroked = props.strokeWidth > 0;
    // A stroke overlaps its fill, so the two fade as a group.
    const fadesAsGroup = opacity < 1 && isFilled && isStroked;
    const partOpacity = fadesAsGroup ? 1 : opacity;
    if (fadesAsGroup) {
      saveBoundedLayer(
        canvas,
        outsetRect(getShapeBounds(layer), 1),
        opacity,
        0,
        resources,
      );
    }
    if (isFilled) {
      drawGeometry(
        canvas,
        props,
        createFillPaint(props, partOpacity, resources),
        resources,
      );
    }
    if (isStroked) {
      drawGeometry(
        canvas,
        props,
        createStrokePaint(props, partOpacity, resources),
        resources,
      );
    }
    if (fadesAsGroup) {
      canvas.restore();
    }
  },
};
