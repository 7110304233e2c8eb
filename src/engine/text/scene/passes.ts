import type {TextProps} from '@/engine/film/payloads/text';
import {
  templateSchema,
  type PassTemplate,
  type Template,
} from '@/engine/text/template';

/** In drawing order: the text's shadow, the template's under passes, the outline, the face, the over passes. */
export function listPasses(
  props: TextProps,
  template: Template,
): PassTemplate[] {
  const {
    outlineEm,
    outlineColor,
    shadowOpacity,
    shadowBlurEm,
    shadowOffsetEm,
    shadowColor,
  } = props;
  const createPasses = (isEnabled: boolean, face: object): PassTemplate[] =>
    isEnabled ? [templateSchema.parse({face}).face] : [];
  // Half of a stroke lies under the face.
  const stroke = 2 * outlineEm;
  return [
    ...createPasses(shadowOpacity > 0, {
      color: shadowColor,
      stroke,
      rest: {
        x: shadowOffsetEm / 2,
        y: shadowOffsetEm,
        blur: shadowBlurEm,
        opacity: shadowOpacity,
      },
    }),
    ...template.under,
    ...createPasses(outlineEm > 0, {color: outlineColor, stroke}),
    template.face,
    ...template.over,
  ];
}
