import type {SkColor} from '@shopify/react-native-skia';
import type {Line} from '@/engine/text/layout/layOutText';
import type {PassTemplate} from '@/engine/text/template';
import type {GradientFill} from './drawOps';
import {createGradientFill, createSweepFill} from './gradients';
import type {TextState} from './pieceState';

export interface LinePaint {
  colors: SkColor[];
  gradient: GradientFill | null;
}

/** Returns null where the pass draws nothing on `line`. */
export function getLinePaint(
  pass: PassTemplate,
  line: Line,
  {scene, clock}: TextState,
): LinePaint | null {
  if (pass.role && pass.role !== line.role) {
    return null;
  }
  const {palette, template, store} = scene;
  const subtitleColor =
    line.role === 'subtitle' && template.layout.subtitle?.color;
  if (subtitleColor && pass === template.face) {
    return {colors: [palette.getColor(subtitleColor)], gradient: null};
  }
  const references =
    pass.color.length > 0
      ? pass.color
      : [subtitleColor || palette.slotNames[0]];
  const colors = references.map(reference => palette.getColor(reference));
  if (pass.sweep) {
    const gradient = createSweepFill(
      pass.sweep,
      colors[0],
      store.layout.ink,
      store.layout.fontSize,
      clock.timeMs,
    );
    return gradient && {colors, gradient};
  }
  return {
    colors,
    gradient: pass.gradient
      ? createGradientFill(
          pass.gradient,
          line.box,
          line.fontSize,
          clock.timeMs,
          palette,
        )
      : null,
  };
}
