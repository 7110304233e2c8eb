import type {SkParagraph} from '@shopify/react-native-skia';
import {DEFAULT_FONT_FAMILY} from '@/data/fonts';
import {createCenteredRect} from '@/engine/geometry/rect';
import {TextAlign} from '@/engine/render/skiaEnums';
import type {
  CanvasPainter,
  MeasureContext,
  PlannedLayer,
} from '@/engine/render/types';
import type {RenderResources} from '@/engine/render/RenderResources';
import {DEFAULT_TEXT_PROPS, resolveTextProps} from '@/engine/text/textProps';
import {memoizeByIdentity} from '@/utils/memoizeByIdentity';

const WRAP_WIDTH_FRACTION = 0.9;

/** `ParagraphBuilder.Make` leaks in CanvasKit, so one builder is reused. */
const getBuilder = memoizeByIdentity(({skia, fontProvider}: RenderResources) =>
  skia.ParagraphBuilder.Make({textAlign: TextAlign.Center}, fontProvider),
);

function getParagraph(
  {clip}: PlannedLayer,
  {resources, frameSize}: MeasureContext,
): SkParagraph {
  const {text, fontFamily, sizePt, colors} = resolveTextProps(clip.payload);
  const color = colors[0] ?? DEFAULT_TEXT_PROPS.colors[0];
  return resources.getCachedObject(
    `text|${frameSize.width}|${fontFamily}|${sizePt}|${color}|${text}`,
    () => {
      const builder = getBuilder(resources);
      builder.reset();
      builder.pushStyle({
        fontFamilies: [
          fontFamily,
          DEFAULT_FONT_FAMILY,
          ...resources.fallbackFamilies,
        ],
        fontSize: sizePt,
        color: resources.skia.Color(color),
      });
      const paragraph = builder.addText(text).build();
      paragraph.layout(frameSize.width * WRAP_WIDTH_FRACTION);
      return paragraph;
    },
  );
}

export const textPainter: CanvasPainter = {
  getContentBounds(layer, context) {
    const paragraph = getParagraph(layer, context);
    return createCenteredRect({
      width: Math.max(0, paragraph.getLongestLine()),
      height: paragraph.getHeight(),
    });
  },

  drawContent(canvas, layer, opacity, context) {
    const paragraph = getParagraph(layer, context);
    if (opacity < 1) {
      const paint = context.resources.createPaint();
      paint.setAlphaf(opacity);
      canvas.saveLayer(paint);
    }
    paragraph.paint(
      canvas,
      -paragraph.getMaxWidth() / 2,
      -paragraph.getHeight() / 2,
    );
    if (opacity < 1) {
      canvas.restore();
    }
  },
};
