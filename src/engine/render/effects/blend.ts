import type {SkCanvas, SkPaint, SkShader} from '@shopify/react-native-skia';
import type {BlendModeName} from '@/engine/film/constants';
import type {RenderResources} from '@/engine/render/RenderResources';
import {BlendMode} from '@/engine/render/skiaEnums';

const SKIA_BLEND_MODES = new Map<string, BlendMode>(
  Object.entries({
    normal: BlendMode.SrcOver,
    multiply: BlendMode.Multiply,
    screen: BlendMode.Screen,
    overlay: BlendMode.Overlay,
    add: BlendMode.Plus,
    darken: BlendMode.Darken,
    lighten: BlendMode.Lighten,
    colorDodge: BlendMode.ColorDodge,
    colorBurn: BlendMode.ColorBurn,
    hardLight: BlendMode.HardLight,
    softLight: BlendMode.SoftLight,
    difference: BlendMode.Difference,
    exclusion: BlendMode.Exclusion,
    hue: BlendMode.Hue,
    saturation: BlendMode.Saturation,
    color: BlendMode.Color,
    luminosity: BlendMode.Luminosity,
  } satisfies Record<BlendModeName, BlendMode>),
);

/** An unknown name blends as `normal`. */
export function toSkiaBlendMode(name: string): BlendMode {
  return SKIA_BLEND_MODES.get(name) ?? BlendMode.SrcOver;
}

export function createShaderPaint(
  shader: SkShader,
  opacity: number,
  blendMode: BlendMode,
  resources: RenderResources,
): SkPaint {
  const paint = resources.createPaint();
  paint.setShader(shader);
  if (opacity < 1) {
    paint.setAlphaf(opacity);
  }
  if (blendMode !== BlendMode.SrcOver) {
    paint.setBlendMode(blendMode);
  }
  return paint;
}

/** Replaces every pixel of the canvas with `shader`. */
export function fillWithShader(
  canvas: SkCanvas,
  shader: SkShader,
  resources: RenderResources,
): void {
  canvas.drawPaint(createShaderPaint(shader, 1, BlendMode.Src, resources));
}
