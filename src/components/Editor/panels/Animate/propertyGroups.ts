import type {PropertySliderSpec} from '@/components/Editor/panels/PropertySlider';
import {formatDegrees, formatPercent, formatPixels} from '@/utils/format';

const POSITION = {
  min: -1920,
  max: 1920,
  defaultValue: 0,
  formatValue: formatPixels,
  typedRange: {min: -20_000, max: 20_000, unit: 'px'},
};
const PERCENTAGE = {
  min: 0,
  step: 0.01,
  defaultValue: 1,
  formatValue: formatPercent,
};

/** The properties of a group are keyed together. */
export const PROPERTY_GROUPS: readonly {
  label: string;
  sliders: PropertySliderSpec[];
}[] = [
  {
    label: 'Position',
    sliders: [
      {property: 'posX', label: 'X', ...POSITION},
      {property: 'posY', label: 'Y', ...POSITION},
    ],
  },
  {
    label: 'Scale',
    sliders: [
      {
        property: 'scale',
        label: 'Scale',
        ...PERCENTAGE,
        max: 4,
        typedRange: {min: 0, max: 10_000, unit: '%'},
      },
    ],
  },
  {
    label: 'Rotation',
    sliders: [
      {
        property: 'rotation',
        label: 'Rotation',
        min: -360,
        max: 360,
        defaultValue: 0,
        formatValue: formatDegrees,
        typedRange: {min: -36_000, max: 36_000, unit: '°'},
      },
    ],
  },
  {
    label: 'Opacity',
    sliders: [
      {
        property: 'opacity',
        label: 'Opacity',
        ...PERCENTAGE,
        max: 1,
        typedRange: {min: 0, max: 100, unit: '%'},
      },
    ],
  },
];
