import type {TextEntry} from '@/store/editorStore';

/** What can be typed, in `unit`. It may exceed the slider's range. A percentage stands for a fraction. */
export interface TypedRange {
  min: number;
  max: number;
  unit: string;
}

/** Accepts a decimal comma and a typographic minus. Returns NaN for anything but a number. */
function parseNumber(text: string): number {
  const normalized = text.trim().replace(',', '.').replace('−', '-');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(normalized) ? Number(normalized) : NaN;
}

export function createNumberEntry(
  label: string,
  value: number,
  {min, max, unit}: TypedRange,
  onSubmit: (value: number) => void,
): TextEntry {
  const factor = unit === '%' ? 100 : 1;
  return {
    label: `${label} (${unit})`,
    kind: 'number',
    initialText: String(Number((value * factor).toFixed(2))),
    validateText: text =>
      parseNumber(text) >= min && parseNumber(text) <= max
        ? null
        : `Enter a number from ${min} to ${max}.`,
    onSubmit: text => onSubmit(parseNumber(text) / factor),
  };
}
