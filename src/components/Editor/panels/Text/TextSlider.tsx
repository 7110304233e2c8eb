import type {ReactElement} from 'react';
import {PayloadSlider} from '@/components/Editor/panels/PayloadSlider';
import type {Clip} from '@/engine/film/model';
import {getTextLook} from '@/engine/text/presets';
import {getLookProps, resolveTextProps} from '@/engine/text/textProps';
import {formatPercent, formatPixels} from '@/utils/format';

const PERCENT = {step: 0.01, formatValue: formatPercent};

const SLIDERS = {
  sizePt: {
    label: 'Size',
    min: 24,
    max: 900,
    isLogarithmic: true,
    formatValue: formatPixels,
  },
  trackingEm: {label: 'Tracking', min: -0.1, max: 0.6, ...PERCENT},
  lineHeightEm: {label: 'Line height', min: 0.7, max: 2.4, ...PERCENT},
  outlineEm: {label: 'Thickness', min: 0, max: 0.2, ...PERCENT},
  shadowOpacity: {label: 'Strength', min: 0, max: 1, ...PERCENT},
  shadowBlurEm: {label: 'Softness', min: 0, max: 0.25, ...PERCENT},
  shadowOffsetEm: {label: 'Distance', min: 0, max: 0.3, ...PERCENT},
  staggerMs: {
    label: 'Stagger',
    min: 0,
    max: 800,
    step: 5,
    formatValue: (staggerMs: number) => `${staggerMs} ms`,
  },
};

/** A double tap restores the preset's value. */
export function TextSlider({
  clip,
  field,
}: {
  clip: Clip;
  field: keyof typeof SLIDERS;
}): ReactElement {
  return (
    <PayloadSlider
      {...SLIDERS[field]}
      clipId={clip.id}
      field={field}
      value={resolveTextProps(clip.payload)[field]}
      defaultValue={getLookProps(getTextLook(clip.payload))[field]}
    />
  );
}
