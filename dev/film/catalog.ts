import {OVERLAY_PRESETS} from '@/data/overlays';
import {TEXT_PRESETS} from '@/data/textPresets';
import {TRANSITION_PRESETS} from '@/data/transitions';

export const CATALOG_KINDS = ['text', 'transitions', 'overlays'] as const;
export type CatalogKind = (typeof CATALOG_KINDS)[number];

/** What `film catalog` prints. */
export function listCatalog(): Record<CatalogKind, object[]> {
  return {
    text: TEXT_PRESETS.map(({id, family, name}) => ({id, family, name})),
    transitions: TRANSITION_PRESETS.map(({id, group, name}) => ({
      id,
      group,
      name,
    })),
    overlays: OVERLAY_PRESETS.map(({id, name}) => ({id, name})),
  };
}
