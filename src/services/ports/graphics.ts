import type {SkData, SkSurface} from '@shopify/react-native-skia';
import type {ComponentType} from 'react';
import type {Size} from '@/engine/geometry/rect';
import type {SkiaApi} from '@/engine/render/types';

/** Shows opaque surfaces on screen. */
export interface Viewport {
  /** Fills its parent with the last presented surface, and ignores touches. */
  View: ComponentType;
  /** The caller leaves `surface` untouched until two later ones have been presented. */
  presentSurface(surface: SkSurface): Promise<void>;
  /** Resolves once no presented surface is in use. */
  dispose(): Promise<void>;
}

export interface GpuPort {
  readonly skia: SkiaApi;
  /** All surfaces and decoded frames share one GPU context. */
  createSurface(size: Size): SkSurface;
  createViewport(): Viewport;
}

export interface FallbackFont {
  family: string;
  /** Matches a text that needs this font. */
  pattern: RegExp;
  loadData(): Promise<SkData>;
}

export interface FontsPort {
  loadBundledFont(postScriptName: string): Promise<SkData>;
  /** System fonts that Skia cannot find by itself. Empty where it can. */
  readonly fallbackFonts: readonly FallbackFont[];
}
