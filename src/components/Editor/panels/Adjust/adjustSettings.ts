import type {Choice} from '@/components/ui/ChipRow';
import {getTrack} from '@/engine/film/animation';
import type {BlendModeName} from '@/engine/film/constants';
import {NEUTRAL_GRADE} from '@/engine/film/defaults';
import type {Clip, Grade} from '@/engine/film/model';

export type AdjustSetting = keyof Grade | 'blur' | 'blendMode' | 'opacity';

export const SETTING_LABELS: Record<AdjustSetting, string> = {
  exposure: 'Exposure',
  contrast: 'Contrast',
  highlights: 'Highlights',
  shadows: 'Shadows',
  saturation: 'Saturation',
  temperature: 'Temperature',
  tint: 'Tint',
  vignette: 'Vignette',
  blur: 'Blur',
  blendMode: 'Blend',
  opacity: 'Opacity',
};

export const ADJUST_SETTINGS = Object.entries(SETTING_LABELS).map(
  ([value, label]) => ({value, label}),
) as Choice<AdjustSetting>[];

export const BLEND_MODE_LABELS: Record<BlendModeName, string> = {
  normal: 'Normal',
  multiply: 'Multiply',
  screen: 'Screen',
  overlay: 'Overlay',
  add: 'Add',
  darken: 'Darken',
  lighten: 'Lighten',
  colorDodge: 'Colour dodge',
  colorBurn: 'Colour burn',
  hardLight: 'Hard light',
  softLight: 'Soft light',
  difference: 'Difference',
  exclusion: 'Exclusion',
  hue: 'Hue',
  saturation: 'Saturation',
  color: 'Colour',
  luminosity: 'Luminosity',
};

export function isSettingModified(clip: Clip, setting: AdjustSetting): boolean {
  switch (setting) {
    case 'blur':
      return clip.blur !== 0;
    case 'blendMode':
      return clip.blendMode !== 'normal';
    case 'opacity':
      return clip.opacity !== 1 && getTrack(clip, 'opacity').length === 0;
    default:
      return clip.grade[setting] !== 0;
  }
}

/** Opacity keyframes are animation, so they stay. */
export function resetAdjustments(clip: Clip): Clip {
  return {
    ...clip,
    grade: {...clip.grade, ...NEUTRAL_GRADE},
    blur: 0,
    blendMode: 'normal',
    opacity: 1,
  };
}
