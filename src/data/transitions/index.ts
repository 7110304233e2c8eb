import {toCatalogId} from '@/data/catalogId';
import {BLEND_DESIGNS} from './blend';
import {CAMERA_MOVE_DESIGNS} from './cameraMoves';
import {CAMERA_OPTICS_DESIGNS} from './cameraOptics';
import type {
  BlurKernel,
  TransitionDesign,
  TransitionParameters,
} from './design';
import {INPUTS_SKSL, PERSPECTIVE_SKSL, TIMING_SKSL} from './library';
import {MOTION_DESIGNS} from './motion';
import {REVEAL_DESIGNS} from './reveal';
import {CURVED_DESIGNS} from './spatialCurved';
import {PLANAR_DESIGNS} from './spatialPlanar';
import {DIGITAL_DESIGNS} from './styleDigital';
import {MATERIAL_DESIGNS} from './styleMaterial';

export interface TransitionPreset {
  id: string;
  group: string;
  name: string;
  /** Complete SkSL. The variants of one design share it, and so compile once. */
  shader: string;
  /** The values of the uniforms that follow the contract's own. */
  parameters: number[];
  isStationary: boolean;
  blur?: {kernel: BlurKernel; shader: string};
}

export interface TransitionGroup {
  id: string;
  name: string;
  presets: TransitionPreset[];
}

function declareUniforms(parameters: TransitionParameters): string {
  return Object.entries(parameters)
    .map(
      ([name, value]) =>
        `uniform float${typeof value === 'number' ? '' : value.length} ${name};`,
    )
    .join('\n');
}

/** One pass of four taps, which are given along and across the blur vector. */
function createBlurShader(header: string, vector: string): string {
  return `${header}
uniform float4 tapsAlong;
uniform float4 tapsAcross;
uniform shader picture;
half4 main(float2 point) {
  float2 along = ${vector};
  float2 across = getPerpendicular(along);
  half4 sum = half4(0.0);
  for (int index = 0; index < 4; index++) {
    sum += picture.eval(point + along * tapsAlong[index] + across * tapsAcross[index]);
  }
  return sum / 4.0;
}`;
}

function createPresets(
  group: string,
  design: TransitionDesign,
): TransitionPreset[] {
  const {body, blur, variants = {[design.name]: {}}} = design;
  const library = INPUTS_SKSL + (group === '3d' ? PERSPECTIVE_SKSL : '');
  return Object.entries(variants).map(([name, parameters]) => {
    const header = TIMING_SKSL + declareUniforms(parameters);
    return {
      id: toCatalogId(name),
      group,
      name,
      shader: `${header}${library}half4 main(float2 point) {${body}\n}`,
      parameters: Object.values(parameters).flat(),
      isStationary: design.isStationary ?? false,
      blur: blur && {
        kernel: blur.kernel,
        shader: createBlurShader(header, blur.vector),
      },
    };
  });
}

function createGroup(
  id: string,
  name: string,
  designs: readonly TransitionDesign[],
): TransitionGroup {
  return {
    id,
    name,
    presets: designs.flatMap(design => createPresets(id, design)),
  };
}

export const TRANSITION_GROUPS: readonly TransitionGroup[] = [
  createGroup('blend', 'Blend', BLEND_DESIGNS),
  createGroup('motion', 'Motion', MOTION_DESIGNS),
  createGroup('reveal', 'Reveal', REVEAL_DESIGNS),
  createGroup('camera', 'Camera', [
    ...CAMERA_MOVE_DESIGNS,
    ...CAMERA_OPTICS_DESIGNS,
  ]),
  createGroup('3d', '3D', [...PLANAR_DESIGNS, ...CURVED_DESIGNS]),
  createGroup('style', 'Style', [...DIGITAL_DESIGNS, ...MATERIAL_DESIGNS]),
];

export const TRANSITION_PRESETS: readonly TransitionPreset[] =
  TRANSITION_GROUPS.flatMap(group => group.presets);

export const DEFAULT_TRANSITION_ID = 'dissolve';

const PRESETS_BY_ID = new Map(
  TRANSITION_PRESETS.map(preset => [preset.id, preset]),
);

/** An unknown `presetId` resolves to the plain dissolve. */
export function getTransitionPreset(presetId: string): TransitionPreset {
  return (
    PRESETS_BY_ID.get(presetId) ?? PRESETS_BY_ID.get(DEFAULT_TRANSITION_ID)!
  );
}
