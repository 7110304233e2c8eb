import {toCatalogId} from '@/data/catalogId';
import {ATMOSPHERE_DESIGNS} from './atmosphere';
import type {OverlayDesign} from './design';
import {FILM_DESIGNS} from './film';
import {LEAK_DESIGNS} from './leaks';
import {OVERLAY_SKSL} from './library';
import {LIGHT_DESIGNS} from './light';

export interface OverlayPreset extends Omit<OverlayDesign, 'body'> {
  id: string;
  /** The bundled loop: complete SkSL that is periodic in time. */
  loopFile: string;
}

export interface OverlayGroup {
  id: string;
  name: string;
  presets: OverlayPreset[];
}

function createPreset({body, ...fields}: OverlayDesign): OverlayPreset {
  return {
    ...fields,
    id: toCatalogId(fields.name),
    loopFile: `${OVERLAY_SKSL}
float4 drawOverlay(float2 point) {${body}
}

half4 main(float2 point) {
  // The default intensity, 0.8, shows the design at full strength.
  return saturate(saturate(drawOverlay(point)) * intensity * 1.25);
}`,
  };
}

function createGroup(
  name: string,
  designs: readonly OverlayDesign[],
): OverlayGroup {
  return {id: toCatalogId(name), name, presets: designs.map(createPreset)};
}

export const OVERLAY_GROUPS: readonly OverlayGroup[] = [
  createGroup('Film', FILM_DESIGNS),
  createGroup('Leaks', LEAK_DESIGNS),
  createGroup('Light', LIGHT_DESIGNS),
  createGroup('Atmosphere', ATMOSPHERE_DESIGNS),
];

export const OVERLAY_PRESETS: readonly OverlayPreset[] = OVERLAY_GROUPS.flatMap(
  group => group.presets,
);
