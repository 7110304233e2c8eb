import type {TextProps} from '@/engine/film/payloads/text';
import {getTextLook} from './presets';

// What an outline or a shadow gets when its colour is chosen while it is off.
const INITIAL_OUTLINE_EM = 0.05;
const INITIAL_SHADOW_OPACITY = 0.6;

/** One colour of a text that the inspector can edit. */
export interface ColorSlot {
  key: string;
  name: string;
  color: string;
  isInUse: boolean;
  /** The payload fields that give the slot `color`. */
  createFields(color: string): Partial<TextProps>;
}

export function getOutlineSlot({
  outlineColor,
  outlineEm,
}: TextProps): ColorSlot {
  return {
    key: 'outlineColor',
    name: 'Outline',
    color: outlineColor,
    isInUse: outlineEm > 0,
    createFields: color => ({
      outlineColor: color,
      outlineEm: outlineEm || INITIAL_OUTLINE_EM,
    }),
  };
}

export function getShadowSlot({
  shadowColor,
  shadowOpacity,
}: TextProps): ColorSlot {
  return {
    key: 'shadowColor',
    name: 'Shadow',
    color: shadowColor,
    isInUse: shadowOpacity > 0,
    createFields: color => ({
      shadowColor: color,
      shadowOpacity: shadowOpacity || INITIAL_SHADOW_OPACITY,
    }),
  };
}

/** The preset's named slots, then the outline and the shadow. */
export function listColorSlots(props: TextProps): ColorSlot[] {
  const presetSlots = Object.keys(getTextLook(props).colors).map(
    (name, slotIndex): ColorSlot => ({
      key: `colors.${slotIndex}`,
      name,
      color: props.colors[slotIndex],
      isInUse: true,
      createFields: color => ({
        colors: props.colors.map((current, index) =>
          index === slotIndex ? color : current,
        ),
      }),
    }),
  );
  return [...presetSlots, getOutlineSlot(props), getShadowSlot(props)];
}
