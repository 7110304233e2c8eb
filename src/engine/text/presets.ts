import {TEXT_PRESETS, type TextPreset} from '@/data/textPresets';
import {findById} from '@/engine/film/queries';
import {memoizeByIdentity} from '@/utils/memoizeByIdentity';
import {templateSchema, type Template} from './template';

export type TextLook = Pick<TextPreset, 'props' | 'colors' | 'template'>;

/** A text with no preset, or with an unknown one. */
const STILL_LOOK: TextLook = {
  props: {},
  colors: {Text: '#FFFFFF'},
  template: {},
};
const REVEALED_LOOK: TextLook = {
  ...STILL_LOOK,
  template: {piece: {in: {ms: 160, ease: 'out', opacity: 0}}},
};

export function findTextPreset(presetId: unknown): TextPreset | undefined {
  return typeof presetId === 'string'
    ? findById(TEXT_PRESETS, presetId)
    : undefined;
}

export function isRevealed(
  revealUnit: unknown,
): revealUnit is 'letter' | 'word' | 'line' {
  return (
    revealUnit === 'letter' || revealUnit === 'word' || revealUnit === 'line'
  );
}

export function getTextLook({
  presetId,
  revealUnit,
}: {
  presetId?: unknown;
  revealUnit?: unknown;
}): TextLook {
  return (
    findTextPreset(presetId) ??
    (isRevealed(revealUnit) ? REVEALED_LOOK : STILL_LOOK)
  );
}

/** Validates a template on its first use, so that start-up parses none. */
export const getTemplate = memoizeByIdentity((look: TextLook): Template =>
  templateSchema.parse(look.template),
);
