import type {TextProps} from '@/engine/film/payloads/text';
import type {Size} from '@/engine/geometry/rect';
import type {Template} from '@/engine/text/template';
import type {Paragraph} from './paragraphs';

/** Keeps a justified line of one or two letters from dwarfing the others. */
const MAX_JUSTIFY_SCALE = 2.6;

export interface MeasuredLine {
  paragraph: Paragraph;
  widthEm: number;
}

/** Lengths are multiples of the title's font size. */
export interface LineStack extends Size {
  rows: {scale: number; indent: number; baseline: number}[];
}

/** Places lines under each other. The stack runs from the first cap line to the last baseline. */
export function stackLines(
  lines: readonly MeasuredLine[],
  {lineHeightEm}: TextProps,
  layout: Template['layout'],
): LineStack {
  const naturalWidth = Math.max(
    ...lines.map(line => line.widthEm * line.paragraph.scale),
  );
  let width = naturalWidth;
  let baseline = 0;
  const rows = lines.map(({paragraph, widthEm}, index) => {
    const scale =
      layout.justify && paragraph.role === 'title' && widthEm > 0
        ? Math.min(naturalWidth / widthEm, MAX_JUSTIFY_SCALE)
        : paragraph.scale;
    if (index > 0) {
      const previous = lines[index - 1].paragraph;
      baseline +=
        (lineHeightEm -
          paragraph.capHeightEm +
          previous.overhangEm +
          paragraph.overhangEm) *
        Math.min(previous.scale, paragraph.scale);
      baseline +=
        previous.role === paragraph.role ? 0 : (layout.subtitle?.gap ?? 0);
    }
    baseline += paragraph.capHeightEm * scale;
    const indent = index * layout.indent;
    width = Math.max(width, indent + widthEm * scale);
    return {scale, indent, baseline};
  });
  return {rows, width, height: baseline};
}
