import type {SkData} from '@shopify/react-native-skia';
import {FILM_FONTS, SCRIPT_FONTS} from '@/data/fonts';
import type {Payload} from '@/engine/film/model';
import type {RenderResources} from '@/engine/render/RenderResources';
import type {PlannedLayer} from '@/engine/render/types';
import {getFontRegistry, type FontRegistry} from '@/engine/text/FontRegistry';
import {resolveTextProps} from '@/engine/text/textProps';
import type {FontsPort} from '@/services/ports/graphics';
import {TaskQueue} from '@/utils/TaskQueue';

const BUNDLED_FONTS = [...FILM_FONTS, ...SCRIPT_FONTS];

/** Registers each font with Skia when a text first needs it. */
export class FontService {
  private readonly queue = new TaskQueue();
  private readonly preparedPayloads = new WeakSet<Payload>();
  private readonly registry: FontRegistry;

  constructor(
    private readonly fonts: FontsPort,
    private readonly resources: RenderResources,
  ) {
    this.registry = getFontRegistry(resources);
    this.registry.deviceFallbacks = fonts.fallbackFonts;
  }

  async loadFontsFor(layers: readonly PlannedLayer[]): Promise<void> {
    for (const {clip} of layers) {
      if (clip.kind === 'text' && !this.preparedPayloads.has(clip.payload)) {
        await this.loadTextFonts(clip.payload);
      }
    }
  }

  async loadTextFonts(payload: Payload): Promise<void> {
    for (const family of this.registry.listRequiredFamilies(
      resolveTextProps(payload),
    )) {
      if (!this.registry.hasFamily(family)) {
        await this.queue.runTask(() => this.registerFamily(family));
      }
    }
    this.preparedPayloads.add(payload);
  }

  private async registerFamily(family: string): Promise<void> {
    // An earlier task in the queue may have registered it.
    if (this.registry.hasFamily(family)) {
      return;
    }
    const data = await this.loadFontData(family);
    const typeface =
      data && this.resources.skia.Typeface.MakeFreeTypeFaceFromData(data);
    if (!typeface) {
      throw new Error(
        `font data of family "${family}" is not a valid typeface`,
      );
    }
    this.registry.registerTypeface(family, typeface);
  }

  private loadFontData(family: string): Promise<SkData> | undefined {
    const bundled = BUNDLED_FONTS.find(font => font.family === family);
    return bundled
      ? this.fonts.loadBundledFont(bundled.postScriptName)
      : this.fonts.fallbackFonts
          .find(font => font.family === family)
          ?.loadData();
  }
}
