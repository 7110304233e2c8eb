import type {SkShader} from '@shopify/react-native-skia';
import type {Mask} from '@/engine/film/model';
import type {RenderResources} from '@/engine/render/RenderResources';
import {createEffectShader} from '@/engine/render/shaders';
import {LUMA_SKSL} from './grade';

const MASK_SKSL = `
uniform shader content;
uniform shader maskSource;
uniform float usesLuma;
uniform float isInverted;
half4 main(float2 point) {
  float4 texel = maskSource.eval(point);
  float coverage = mix(texel.a, dot(texel.rgb, ${LUMA_SKSL}), usesLuma);
  return content.eval(point) * half(abs(isInverted - coverage));
}`;

/** Whether the content shows where the source is empty. */
export function isMaskInverted({mode, invert}: Mask): boolean {
  return (mode === 'cutout') !== invert;
}

/** `content` and `maskSource` are in the same coordinates. */
export function applyMask(
  content: SkShader,
  maskSource: SkShader,
  settings: Mask,
  resources: RenderResources,
): SkShader {
  const uniforms = [
    Number(settings.mode === 'luma'),
    Number(isMaskInverted(settings)),
  ];
  return createEffectShader(
    MASK_SKSL,
    uniforms,
    [content, maskSource],
    resources,
  );
}
