import {TEXT_FAMILIES} from '@/data/textPresets';
import {insertTextPreset} from '@/engine/edits/text';
import type {Project} from '@/engine/film/model';
import {createTextPreview} from '@/services/render/textPreviews';
import type {CatalogKind} from '../../film/catalog';
import {services} from '../environment';

export interface SheetRow {
  label: string;
  /** `backdrop` is null, or a film with one frame-filling lane per footage file. */
  createFilm(backdrop: Project | null): Project | Promise<Project>;
}

/** One image: a row per entry and a column per time. */
export interface Sheet {
  name: string;
  timesMs: number[];
  rows: SheetRow[];
}

const TEXT_TIMES_MS = [130, 330, 600, 950, 2300, 3750];

export const SHEETS: Partial<Record<CatalogKind, Sheet[]>> = {
  text: TEXT_FAMILIES.map(family => ({
    name: family.id,
    timesMs: TEXT_TIMES_MS,
    rows: family.presets.map(preset => ({
      label: preset.name,
      createFilm: async backdrop =>
        backdrop
          ? insertTextPreset(backdrop, preset.id, preset.id, 0)
          : (await createTextPreview(services, preset)).project,
    })),
  })),
};
