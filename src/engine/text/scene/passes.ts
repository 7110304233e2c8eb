import type {TextProps} from '@/engine/film/payloads/text';
import {
  passSchema,
  type PassTemplate,
  type Template,
} from '@/engine/text/template';

function createPassIf(isEnabled: boolean, pass: object): PassTemplate[] {
  return isEnabled ? [passSchema.parse(pass)] : [];
}

/** In drawing order: the text's shadow, the template's under passes, the outline, the face, the over passes. */
export function listPasses(
  props: TextProps,
  template: Template,
): PassTemplate[] {
  const {shadowOpacity, shadowOffsetEm} = props;
  // Half of a stroke lies under the face.
  const stroke = 2 * props.outlineEm;
  const shadow = {
    color: props.shadowColor,
    rest: {
      x: shadowOffsetEm / 2,
      y: shadowOffsetEm,
      blur: props.shadowBlurEm,
      opacity: shadowOpacity,
    },
  };
  return [
    ...createPassIf(shadowOpacity > 0, shadow),
    ...createPassIf(shadowOpacity > 0 && stroke > 0, {...shadow, stroke}),
    ...template.under,
    ...createPassIf(stroke > 0, {color: props.outlineColor, stroke}),
    template.face,
    ...template.over,
  ];
}
