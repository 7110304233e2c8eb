import type {SkShader} from '@shopify/react-native-skia';
import type {RenderResources} from '@/engine/render/RenderResources';
import {createEffectShader} from '@/engine/render/shaders';
import {BlendMode} from '@/engine/render/skiaEnums';

/** Each blends the premultiplied `color` with `below`. An opaque backdrop leaves far less to compute than Skia's general forms. */
const FORMULAS = new Map([
  [BlendMode.SrcOver, 'color + below * (1.0 - alpha)'],
  [BlendMode.Multiply, 'below * (color + 1.0 - alpha)'],
  [BlendMode.Screen, 'color + below * (1.0 - color)'],
  [BlendMode.Plus, 'min(color + below, 1.0)'],
  [
    BlendMode.Overlay,
    'below + (2.0 * color - alpha) * min(below, 1.0 - below)',
  ],
]);

const SOURCES = new Map(
  [...FORMULAS].map(([blendMode, formula]) => [
    blendMode,
    `
uniform shader backdrop;
uniform shader source;
uniform float opacity;
half4 main(float2 point) {
  float3 below = backdrop.eval(point).rgb;
  float4 texel = float4(source.eval(point)) * opacity;
  float3 color = texel.rgb;
  float alpha = texel.a;
  return half4(${formula}, 1.0);
}`,
  ]),
);

export function canBlendInShader(blendMode: BlendMode): boolean {
  return SOURCES.has(blendMode);
}

/** `backdrop` is opaque, and so is the result. */
export function blendShaders(
  backdrop: SkShader,
  source: SkShader,
  opacity: number,
  blendMode: BlendMode,
  resources: RenderResources,
): SkShader {
  return createEffectShader(
    SOURCES.get(blendMode)!,
    [opacity],
    [backdrop, source],
    resources,
  );
}
