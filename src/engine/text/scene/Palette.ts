import type {SkColor} from '@shopify/react-native-skia';
import type {TextProps} from '@/engine/film/payloads/text';
import type {SkiaApi} from '@/engine/render/types';
import {getTextLook} from '@/engine/text/presets';
import {clamp, lerp} from '@/utils/math';

/** Mixes are quantised, which bounds the paragraphs that a complex script builds for them. */
const MIX_STEP_COUNT = 32;

export function mixColors(
  from: SkColor,
  to: SkColor,
  fraction: number,
): SkColor {
  const progress =
    Math.round(clamp(fraction, 0, 1) * MIX_STEP_COUNT) / MIX_STEP_COUNT;
  return from.map((value, channel) => lerp(value, to[channel], progress));
}

export function multiplyAlpha(color: SkColor, opacity: number): SkColor {
  return Float32Array.of(color[0], color[1], color[2], color[3] * opacity);
}

/** Resolves a template's colour references against a text's colour slots. */
export class Palette {
  private readonly colors = new Map<string, SkColor>();
  /** The first names the colour of the words. */
  readonly slotNames: string[];

  constructor(
    private readonly props: TextProps,
    private readonly skia: SkiaApi,
  ) {
    this.slotNames = Object.keys(getTextLook(props).colors);
  }

  getColor(reference: string): SkColor {
    let color = this.colors.get(reference);
    if (!color) {
      const [name, opacity = '1'] = reference.split('/');
      const hex = name.startsWith('#')
        ? name
        : this.props.colors[this.slotNames.indexOf(name)];
      if (!hex) {
        throw new Error(
          `preset "${this.props.presetId}" has no colour slot "${name}"`,
        );
      }
      color = multiplyAlpha(this.skia.Color(hex), Number(opacity));
      this.colors.set(reference, color);
    }
    return color;
  }
}
