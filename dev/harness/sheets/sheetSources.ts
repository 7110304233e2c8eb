import {OVERLAY_GROUPS} from '@/data/overlays';
import {TEXT_FAMILIES} from '@/data/textPresets';
import {TRANSITION_GROUPS} from '@/data/transitions';
import {insertOverlay} from '@/engine/edits/overlays';
import {insertTextPreset} from '@/engine/edits/text';
import type {Project} from '@/engine/film/model';
import {
  createOverlayPreview,
  createTransitionFilm,
  createTransitionPreview,
} from '@/services/render/sceneryPreviews';
import {createTextPreview} from '@/services/render/textPreviews';
import type {TilePreview} from '@/services/render/TileScheduler';
import type {CatalogKind} from '../../film/catalog';
import {services} from '../environment';

export interface SheetRow {
  label: string;
  /** The film of the entry's tile, for a sheet with no footage. */
  createPreview(): TilePreview | Promise<TilePreview>;
  /** `footage` has one frame-filling lane per file. */
  applyToFootage(footage: Project): Project;
}

/** One image: a row per entry and a column per time. */
export interface Sheet {
  name: string;
  timesMs: number[];
  rows: SheetRow[];
}

const TEXT_TIMES_MS = [130, 330, 600, 950, 2300, 3750];
/** At 15, 30, 50, 70 and 85% of the transition. */
const TRANSITION_TIMES_MS = [480, 660, 900, 1140, 1320];
const OVERLAY_TIMES_MS = [0, 1300, 2900];

export const SHEETS: Record<CatalogKind, Sheet[]> = {
  text: TEXT_FAMILIES.map(family => ({
    name: family.id,
    timesMs: TEXT_TIMES_MS,
    rows: family.presets.map(preset => ({
      label: preset.name,
      createPreview: () => createTextPreview(services, preset),
      applyToFootage: footage =>
        insertTextPreset(footage, preset.id, preset.id, 0),
    })),
  })),
  transitions: TRANSITION_GROUPS.map(group => ({
    name: group.id,
    timesMs: TRANSITION_TIMES_MS,
    rows: group.presets.map(preset => ({
      label: preset.name,
      createPreview: () =>
        createTransitionPreview(services.renderResources, preset),
      applyToFootage: footage => createTransitionFilm(footage, preset.id),
    })),
  })),
  overlays: OVERLAY_GROUPS.map(group => ({
    name: group.id,
    timesMs: OVERLAY_TIMES_MS,
    rows: group.presets.map(preset => ({
      label: preset.name,
      createPreview: () =>
        createOverlayPreview(services.renderResources, preset),
      applyToFootage: footage => insertOverlay(footage, preset.id, preset.id),
    })),
  })),
};
