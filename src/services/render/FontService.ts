import type {SkData} from '@shopify/react-native-skia';
import {DEFAULT_FONT_FAMILY, FILM_FONTS} from '@/data/fonts';
import type {RenderResources} from '@/engine/render/RenderResources';
import type {PlannedLayer} from '@/engine/render/types';
import {resolveTextProps} from '@/engine/text/textProps';
import type {FontsPort} from '@/services/ports/graphics';
import {TaskQueue} from '@/utils/TaskQueue';

/** Registers each font with Skia when a text first needs it. */
export class FontService {
  private readonly queue = new TaskQueue();
  private readonly registeredFamilies = new Set<string>();
  private readonly preparedPayloads = new WeakSet<object>();

  constructor(
    private readonly fonts: FontsPort,
    private readonly resources: RenderResources,
  ) {
    resources.fallbackFamilies = fonts.fallbackFonts.map(font => font.family);
  }

  async loadFontsFor(layers: readonly PlannedLayer[]): Promise<void> {
    for (const {clip} of layers) {
      if (clip.kind !== 'text' || this.preparedPayloads.has(clip.payload)) {
        continue;
      }
      const {text, fontFamily} = resolveTextProps(clip.payload);
      for (const font of FILM_FONTS.filter(
        ({family}) => family === fontFamily || family === DEFAULT_FONT_FAMILY,
      )) {
        await this.registerFont(font.family, () =>
          this.fonts.loadBundledFont(font.postScriptName),
        );
      }
      for (const font of this.fonts.fallbackFonts.filter(({pattern}) =>
        pattern.test(text),
      )) {
        await this.registerFont(font.family, font.loadData);
      }
      this.preparedPayloads.add(clip.payload);
    }
  }

  private registerFont(
    family: string,
    loadData: () => Promise<SkData>,
  ): Promise<void> {
    return this.queue.runTask(async () => {
      if (this.registeredFamilies.has(family)) {
        return;
      }
      const typeface = this.resources.skia.Typeface.MakeFreeTypeFaceFromData(
        await loadData(),
      );
      if (!typeface) {
        throw new Error(
          `font data of family "${family}" is not a valid typeface`,
        );
      }
      this.resources.fontProvider.registerFont(typeface, family);
      this.registeredFamilies.add(family);
    });
  }
}
