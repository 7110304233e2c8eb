import {TEXT_PRESETS} from '@/data/textPresets';

export const CATALOG_KINDS = ['text', 'transitions', 'overlays'] as const;
export type CatalogKind = (typeof CATALOG_KINDS)[number];

/** What `film catalog` prints. */
export function listCatalog(): Partial<Record<CatalogKind, object[]>> {
  return {text: TEXT_PRESETS.map(({id, family, name}) => ({id, family, name}))};
}
